import { StyleSheet } from 'react-native';
import { Text } from './Text';

/** Names a page for screen readers where the eye needs no title. */
export function HiddenHeading({ children }: { children: string }) {
  return (
    <Text role="heading" aria-level={1} style={styles.hidden}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  hidden: { position: 'absolute', top: 0, width: 1, height: 1, overflow: 'hidden' },
});
