import { wallClock } from '@sunny/sun';
import type { Terrace } from '@sunny/terraces';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { radius } from '../../theme/tokens';
import { percentOfDay } from './stretchOf';
import { SunBands } from './SunBands';

interface Props {
  terrace: Terrace;
  /** The strip shows this moment's day, and marks the moment. */
  atMs: number;
  height?: number;
  /** Without a label the strip is decoration for the words beside it. */
  label?: string;
  /** Layers to draw over the sun. */
  children?: ReactNode;
}

/** A terrace's 24 hours on the wall clock: night, shade and sun. */
export function DayStrip({ terrace, atMs, height = 10, label, children }: Props) {
  const { colors } = useTheme();
  const { date } = wallClock(atMs);
  const speech = label
    ? ({ accessible: true, role: 'img', 'aria-label': label } as const)
    : { 'aria-hidden': true };
  return (
    <View {...speech} style={styles.frame}>
      <View style={[styles.strip, { height, backgroundColor: colors.night }]}>
        <SunBands terrace={terrace} date={date} />
        {children}
      </View>
      <View
        style={[
          styles.marker,
          {
            left: `${percentOfDay(atMs, date)}%`,
            backgroundColor: colors.text,
            borderColor: colors.card,
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { paddingVertical: 3 },
  strip: { borderRadius: radius.sm, overflow: 'hidden' },
  // The edge keeps the marker visible on night and sun alike.
  marker: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 4,
    marginLeft: -2,
    borderRadius: 2,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
});
