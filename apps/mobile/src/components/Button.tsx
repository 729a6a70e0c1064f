import { StyleSheet } from 'react-native';
import { useLayout } from '../contexts/LayoutContext';
import { useTheme } from '../contexts/ThemeContext';
import { radius, shadow, space } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Action {
  label: string;
  onPress: () => void;
  icon?: IconName;
}

interface Props extends Action {
  kind?: 'main' | 'other';
  isFloating?: boolean;
}

export function Button({ label, onPress, icon, kind = 'main', isFloating = false }: Props) {
  const { colors } = useTheme();
  const { isNarrow } = useLayout();
  const tone = kind === 'main' ? 'onSun' : 'text';
  const ground =
    kind === 'main'
      ? { backgroundColor: colors.sun, borderColor: colors.sun }
      : { backgroundColor: colors.card, borderColor: colors.line };
  return (
    <Touchable
      onPress={onPress}
      style={[styles.button, ground, isNarrow && styles.narrow, isFloating && styles.floating]}
    >
      {icon && <Icon name={icon} tone={tone} size={20} />}
      <Text variant="strong" tone={tone} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: 50,
    paddingHorizontal: 20,
    paddingVertical: space.sm,
    borderRadius: 25,
    borderWidth: 1,
  },
  narrow: { paddingHorizontal: space.md },
  floating: { flexShrink: 1, borderRadius: radius.pill, boxShadow: shadow.floating },
  label: { flexShrink: 1, textAlign: 'center' },
});
