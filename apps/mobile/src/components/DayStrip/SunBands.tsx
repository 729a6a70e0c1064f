import { daylight, sunIntervals, type DateKey } from '@sunny/sun';
import type { Terrace } from '@sunny/terraces';
import { memo } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { stretchOf } from './stretchOf';

/** Daylight in grey, with the terrace's sun on it in yellow. */
export const SunBands = memo(function SunBands({
  terrace,
  date,
}: {
  terrace: Terrace;
  date: DateKey;
}) {
  const { colors } = useTheme();
  return (
    <>
      <View
        style={[stretchOf(daylight(terrace, date), date), { backgroundColor: colors.dayShade }]}
      />
      {sunIntervals(terrace, date).map((interval) => (
        <View
          key={interval.startMs}
          testID="strip-sun"
          style={[stretchOf(interval, date), { backgroundColor: colors.sun }]}
        />
      ))}
    </>
  );
});
