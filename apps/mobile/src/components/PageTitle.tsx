import { StyleSheet, View } from 'react-native';
import { space } from '../theme/tokens';
import { Text } from './Text';

interface Props {
  title: string;
  subtitle?: string;
  /** A tab has no top bar, so its title needs the room. */
  isTab?: boolean;
}

export function PageTitle({ title, subtitle, isTab = false }: Props) {
  return (
    <View style={[styles.block, isTab && styles.tab]}>
      <Text variant="title" role="heading" aria-level={1}>
        {title}
      </Text>
      {!!subtitle && (
        <Text variant="small" tone="quietText">
          {subtitle}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ block: { gap: 2 }, tab: { paddingTop: space.xl } });
