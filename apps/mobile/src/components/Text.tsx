import { Text as NativeText, type TextProps } from 'react-native';
import { useTheme } from '../contexts/ThemeContext';
import type { Colors } from '../theme/tokens';
import { typography } from '../theme/typography';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  tone?: keyof Colors;
}

export function Text({ variant = 'body', tone = 'text', style, ...rest }: Props) {
  const { colors } = useTheme();
  return (
    <NativeText
      {...rest}
      style={[typography[variant], { color: colors[tone], minWidth: 0 }, style]}
    />
  );
}
