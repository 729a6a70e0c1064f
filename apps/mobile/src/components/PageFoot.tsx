import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme/tokens';

/** Holds a page's main button under its scrolling part. */
export function PageFoot({ children }: { children: ReactNode }) {
  return <View style={styles.foot}>{children}</View>;
}

const styles = StyleSheet.create({
  foot: { paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: space.md },
});
