import { StyleSheet } from 'react-native';
import { useTheme } from '../contexts/ThemeContext';
import { radius, shadow, type Colors } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  tone?: keyof Colors;
  fill?: keyof Colors;
  /** On a round card, for use over the map. */
  isFloating?: boolean;
}

export function IconButton({ icon, label, onPress, tone, fill, isFloating = false }: Props) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, isFloating && [styles.floating, { backgroundColor: colors.card }]]}
    >
      <Icon name={icon} tone={tone} fill={fill} size={isFloating ? 22 : 24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  floating: { width: 48, height: 48, boxShadow: shadow.floating },
});
