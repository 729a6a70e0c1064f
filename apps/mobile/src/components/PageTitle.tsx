import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { space } from '../theme/tokens';
import { Text } from './Text';

interface Props {
  title: string;
  subtitle?: string;
  isTab?: boolean;
}

export function PageTitle({ title, subtitle, isTab = false }: Props) {
  const block = useRef<View>(null);
  // Phones move the screen reader to a new page themselves; a browser leaves focus on the old one.
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS === 'web' && !isTab) block.current?.focus();
    }, [isTab]),
  );
  return (
    <View ref={block} tabIndex={-1} style={[styles.block, isTab && styles.tab]}>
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

const styles = StyleSheet.create({
  block: { gap: 2, outlineWidth: 0, outlineStyle: 'solid' },
  tab: { paddingTop: space.xl },
});
