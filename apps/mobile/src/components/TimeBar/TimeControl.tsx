import { formatClock, type LatLon } from '@sunny/sun';
import type { Forecast } from '@sunny/weather';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../contexts/LanguageContext';
import { useLayout } from '../../contexts/LayoutContext';
import { useMoment } from '../../hooks/useMoment';
import { isDeviceInAmsterdamTime } from '../../services/clock';
import { useAppDispatch } from '../../store/hooks';
import { minuteChosen } from '../../store/viewSlice';
import { Spread } from '../Spread';
import { Text } from '../Text';
import { DayButtons } from './DayButtons';
import { SliderInput } from './SliderInput';
import { SliderScale } from './SliderScale';
import { SliderTrack } from './SliderTrack';
import { THUMB_SIZE } from './types';

/** Chooses the day and the time for the whole app. */
export function TimeControl({ place, forecast }: { place: LatLon; forecast: Forecast | null }) {
  const { time } = useStrings();
  const dispatch = useAppDispatch();
  const { atMs, date, day, minuteOfDay, sliderMinute } = useMoment();
  const { isNarrow } = useLayout();
  const clock = formatClock(minuteOfDay);
  return (
    <View>
      <Spread style={styles.head}>
        <Text variant={isNarrow ? 'smallClock' : 'clock'} testID="chosen-time">
          {clock}
        </Text>
        <DayButtons />
      </Spread>
      <View style={styles.slider}>
        <SliderTrack date={date} place={place} forecast={forecast} />
        <SliderInput
          minute={sliderMinute}
          label={time.slider}
          spokenValue={time.moment(day, clock)}
          onChange={(minute) => dispatch(minuteChosen(minute))}
        />
      </View>
      <SliderScale namesZone={!isDeviceInAmsterdamTime(atMs)} />
    </View>
  );
}

const styles = StyleSheet.create({
  head: { columnGap: 0 },
  slider: { marginHorizontal: -THUMB_SIZE / 2 + 4 },
});
