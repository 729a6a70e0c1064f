import { sunPosition } from '@sunny/sun';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../contexts/LanguageContext';
import { useTheme } from '../../contexts/ThemeContext';
import { useMoment } from '../../hooks/useMoment';
import { describeSunPosition } from '../../i18n/describeSunPosition';
import { useAppSelector } from '../../store/hooks';
import { radius, shadow } from '../../theme/tokens';
import { Icon } from '../Icon';

const SIZE = 48;
const SUN_SIZE = 20;

/** Where the sun stands, with north up as on the map: the sun on the rim and a shadow opposite. */
export function SunDial() {
  const strings = useStrings();
  const { colors } = useTheme();
  const place = useAppSelector((state) => state.view.mapCenter);
  const sun = sunPosition(useMoment().atMs, place);
  const isUp = sun.elevationDeg > 0;
  return (
    <View
      accessible
      role="img"
      testID="sun-dial"
      aria-label={describeSunPosition(sun, strings)}
      style={[
        styles.dial,
        isUp
          ? { backgroundColor: colors.card, transform: [{ rotate: `${sun.azimuthDeg}deg` }] }
          : { backgroundColor: colors.night },
      ]}
    >
      {isUp ? <DialFace /> : <Icon name="moon" size={20} tone="onNight" />}
    </View>
  );
}

/** The sun at the top. It is the same at every step of the slider, which only turns it. */
const DialFace = memo(function DialFace() {
  const { colors } = useTheme();
  return (
    <>
      <View style={[styles.ring, { borderColor: colors.line }]} />
      <View style={[styles.shadow, { backgroundColor: colors.shade }]} />
      <View style={[styles.post, { backgroundColor: colors.text }]} />
      <View style={[styles.sun, { backgroundColor: colors.card }]}>
        <Icon name="sun" size={SUN_SIZE} tone="sunEdge" fill="sun" />
      </View>
    </>
  );
});

const round = { position: 'absolute', borderRadius: radius.pill } as const;

const styles = StyleSheet.create({
  dial: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: 'auto',
    borderRadius: radius.pill,
    boxShadow: shadow.floating,
  },

  ring: { ...round, width: 30, height: 30, borderWidth: 1.5 },
  shadow: { ...round, top: SIZE / 2 - 2, width: 5, height: 15 },
  post: { ...round, width: 7, height: 7 },
  sun: { ...round, top: 1 },
});
