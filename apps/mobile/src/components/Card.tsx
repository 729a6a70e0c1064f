import { StyleSheet, View, type ViewProps } from 'react-native';
import { useTheme } from '../contexts/ThemeContext';
import { radius, shadow, space, type Colors } from '../theme/tokens';

export function Card({ ground = 'card', style, ...rest }: ViewProps & { ground?: keyof Colors }) {
  const { colors } = useTheme();
  return <View {...rest} style={[styles.card, { backgroundColor: colors[ground] }, style]} />;
}

const styles = StyleSheet.create({
  card: { padding: space.lg, gap: space.sm, borderRadius: radius.card, boxShadow: shadow.card },
});
