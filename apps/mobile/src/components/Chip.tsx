import { StyleSheet, View } from 'react-native';
import { useTheme } from '../contexts/ThemeContext';
import { radius, shadow, space } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  isOn: boolean;
  onPress: () => void;
  role?: 'checkbox' | 'radio';
}

export function Chip({ label, isOn, onPress, role = 'checkbox' }: Props) {
  const { colors } = useTheme();
  const isChosenMode = isOn && role === 'radio';
  return (
    <Touchable role={role} aria-checked={isOn} onPress={onPress} style={styles.target}>
      <View style={[styles.chip, { backgroundColor: isOn ? colors.text : colors.card }]}>
        {isOn && !isChosenMode && <Icon name="check" size={14} tone="page" />}
        <Text variant="label" tone={isOn ? 'page' : 'text'} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%', paddingVertical: space.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: 36,
    minWidth: 48,
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderRadius: radius.pill,
    boxShadow: shadow.floating,
  },
  label: { flexShrink: 1 },
});
