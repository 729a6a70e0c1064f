import { floorToSample, horizonAt, sunPosition, sunStateAt } from '@sunny/sun';
import type { Terrace } from '@sunny/terraces';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Polygon, Polyline } from 'react-native-svg';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useStrings } from '../../contexts/LanguageContext';
import { useTheme } from '../../contexts/ThemeContext';
import { useMoment } from '../../hooks/useMoment';
import { describeSunPosition } from '../../i18n/describeSunPosition';
import { radius } from '../../theme/tokens';
import { skylinePoints, sunPathPoints, VIEW, xOf, yOf } from './skyView';

/** The skyline, the sun's path over it, and the sun at the chosen time. */
export function ViewCard({ terrace }: { terrace: Terrace }) {
  const strings = useStrings();
  const { colors } = useTheme();
  const { atMs, date } = useMoment();
  const skyline = useMemo(() => skylinePoints(terrace), [terrace]);
  const path = useMemo(() => sunPathPoints(terrace, date), [terrace, date]);
  const sun = sunPosition(floorToSample(atMs), terrace);
  const state = sunStateAt(terrace, atMs);
  const label = [describeSunPosition(sun, strings)];
  if (state !== 'night') {
    label.push(
      strings.terrace.skylineThere(Math.round(horizonAt(terrace.horizon, sun.azimuthDeg))),
    );
  }
  return (
    <Section title={strings.terrace.view}>
      <View
        accessible
        role="img"
        aria-label={label.join('. ')}
        style={[styles.picture, { backgroundColor: state === 'night' ? colors.night : colors.sky }]}
      >
        <Svg width="100%" height="100%" viewBox={`0 0 ${VIEW.width} ${VIEW.height}`}>
          <Polyline points={path} fill="none" stroke={colors.sunPath} strokeWidth={2.5} />
          <Polygon points={skyline} fill={colors.skyline} fillOpacity={0.88} />
          {state !== 'night' && (
            <Circle
              cx={xOf(sun.azimuthDeg)}
              cy={yOf(sun.elevationDeg)}
              r={9}
              fill={state === 'sunny' ? colors.sun : 'none'}
              stroke={state === 'sunny' ? colors.sunEdge : colors.onNight}
              strokeWidth={state === 'sunny' ? 1 : 2}
              strokeDasharray={state === 'sunny' ? undefined : '4 3'}
            />
          )}
        </Svg>
      </View>
      <View aria-hidden style={styles.axis}>
        {Object.values(strings.terrace.viewAxis).map((direction) => (
          <Text key={direction} variant="caption" tone="quietText" style={styles.direction}>
            {direction}
          </Text>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  picture: { aspectRatio: VIEW.width / VIEW.height, borderRadius: radius.sm, overflow: 'hidden' },
  // East, south and west lie at the middles of the picture's thirds.
  axis: { flexDirection: 'row' },
  direction: { flex: 1, textAlign: 'center' },
});
