import { formatClock, type LatLon } from '@sunny/sun';
import type { Forecast } from '@sunny/weather';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../contexts/LanguageContext';
import { useLayout } from '../../contexts/LayoutContext';
import { selectMoment, useMoment } from '../../hooks/useMoment';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

import { minuteChosen } from '../../store/viewSlice';
import { Spread } from '../Spread';
import { Text } from '../Text';
import { DayButtons } from './DayButtons';
import { SliderInput } from './SliderInput';
import { SliderScale } from './SliderScale';
import { SliderTrack } from './SliderTrack';
import { THUMB_SIZE } from './types';

/** Chooses the day and the time for the whole app. A step redraws only its clock and its thumb. */
export function TimeControl({ place, forecast }: { place: LatLon; forecast: Forecast | null }) {
  const date = useAppSelector((state) => selectMoment(state).date);
  return (
    <View>
      <Spread style={styles.head}>
        <Clock />
        <DayButtons />
      </Spread>
      <View style={styles.slider}>
        <SliderTrack date={date} place={place} forecast={forecast} />
        <Thumb />
      </View>
      <SliderScale />
    </View>
  );
}

function Clock() {
  const { isNarrow } = useLayout();
  return (
    <Text variant={isNarrow ? 'smallClock' : 'clock'} testID="chosen-time">
      {formatClock(useMoment().minuteOfDay)}
    </Text>
  );
}

function Thumb() {
  const { time } = useStrings();
  const dispatch = useAppDispatch();
  const { day, minuteOfDay, sliderMinute } = useMoment();
  return (
    <SliderInput
      minute={sliderMinute}
      label={time.slider}
      spokenValue={time.moment(day, formatClock(minuteOfDay))}
      onChange={(minute) => dispatch(minuteChosen(minute))}
    />
  );
}

const styles = StyleSheet.create({
  head: { columnGap: 0 },
  slider: { marginHorizontal: -THUMB_SIZE / 2 + 4 },
});
