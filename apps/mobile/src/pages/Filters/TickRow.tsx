import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../contexts/ThemeContext';
import { space } from '../../theme/tokens';

interface Props {
  label: string;
  hint?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A tick box whose whole row can be tapped. */
export function TickRow({ label, hint, isOn, onChange }: Props) {
  const { colors } = useTheme();
  const box = isOn
    ? { backgroundColor: colors.text, borderColor: colors.text }
    : { borderColor: colors.quietText };
  return (
    <Touchable
      role="checkbox"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <View style={styles.words}>
        <Text>{label}</Text>
        {hint && (
          <Text variant="small" tone="quietText">
            {hint}
          </Text>
        )}
      </View>
      <View style={[styles.box, box]}>{isOn && <Icon name="check" size={16} tone="page" />}</View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  words: { flex: 1 },
  box: {
    width: 24,
    height: 24,
    borderRadius: 7,
    borderWidth: 1.5,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
