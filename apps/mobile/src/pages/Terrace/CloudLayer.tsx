import { daySpan, HOUR_MS, type DateKey } from '@sunny/sun';
import { hourAt, type Forecast } from '@sunny/weather';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { stretchOf } from '../../components/DayStrip/stretchOf';
import { useTheme } from '../../contexts/ThemeContext';

/** A full cover still lets the colour underneath show. */
const FULL_OPACITY = 0.9;

/** Each hour's cloud cover as a veil over the top of the day strip. */
export const CloudLayer = memo(function CloudLayer({
  forecast,
  date,
}: {
  forecast: Forecast;
  date: DateKey;
}) {
  const { colors } = useTheme();
  const day = daySpan(date);
  const veils = [];
  for (let startMs = day.startMs; startMs < day.endMs; startMs += HOUR_MS) {
    const cover = hourAt(forecast, startMs)?.cloudCoverPct;
    if (!cover) continue;
    const look = { backgroundColor: colors.cloud, opacity: (FULL_OPACITY * cover) / 100 };
    const stretch = stretchOf({ startMs, endMs: startMs + HOUR_MS }, date);
    veils.push(<View key={startMs} testID="strip-cloud" style={[stretch, look]} />);
  }
  return <View style={styles.layer}>{veils}</View>;
});

const styles = StyleSheet.create({ layer: { height: '40%' } });
