import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useStrings } from '../../contexts/LanguageContext';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { dayChosen, nowChosen } from '../../store/viewSlice';
import { Segmented } from '../Segmented';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const DAYS = ['today', 'tomorrow'] as const;

/** Today, Tomorrow and Now. */
export const DayButtons = memo(function DayButtons() {
  const { time } = useStrings();
  const dispatch = useAppDispatch();
  const day = useAppSelector((state) => state.view.day);
  const isNow = useAppSelector((state) => state.view.isNow);
  return (
    <>
      <Segmented
        label={time.dayLabel}
        values={DAYS}
        value={day}
        nameOf={(value) => time.days[value]}
        onChange={(value) => dispatch(dayChosen(value))}
      />
      <Touchable onPress={() => dispatch(nowChosen())} style={styles.now}>
        <Text variant="strong" tone={isNow ? 'quietText' : 'sunText'}>
          {time.now}
        </Text>
      </Touchable>
    </>
  );
});

const styles = StyleSheet.create({ now: { alignItems: 'flex-end', justifyContent: 'center' } });
