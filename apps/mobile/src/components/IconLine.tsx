import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type Props = ComponentProps<typeof Text> & { icon: IconName; iconSize?: number };

/** A line of text behind an icon of the same colour. */
export function IconLine({ icon, iconSize = 18, ...text }: Props) {
  return (
    <View style={styles.line}>
      <Icon name={icon} size={iconSize} tone={text.tone} />
      <Text {...text} style={styles.text} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm, flexShrink: 1 },
  text: { flexShrink: 1 },
});
