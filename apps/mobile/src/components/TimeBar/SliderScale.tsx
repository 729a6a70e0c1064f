import { formatClock } from '@sunny/sun';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useNow } from '../../contexts/ClockContext';
import { useStrings } from '../../contexts/LanguageContext';
import { isDeviceInAmsterdamTime } from '../../services/clock';
import { SLIDER } from '../../store/viewSlice';
import { Spread } from '../Spread';
import { Text } from '../Text';

export const SliderScale = memo(function SliderScale() {
  const namesZone = !isDeviceInAmsterdamTime(useNow());
  const { time } = useStrings();
  const labels = [
    formatClock(SLIDER.firstMinute),
    ...(namesZone ? [time.amsterdam] : []),
    formatClock(SLIDER.lastMinute),
  ];
  return (
    <Spread style={styles.scale}>
      {labels.map((label) => (
        <Text key={label} variant="caption" tone="quietText">
          {label}
        </Text>
      ))}
    </Spread>
  );
});

const styles = StyleSheet.create({ scale: { marginTop: -6, pointerEvents: 'none' } });
