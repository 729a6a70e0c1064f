import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/tokens';
import { Cell } from './Cell';
import { useRowsInOrder } from './useRowsInOrder';

const Gap = () => <View style={styles.gap} />;

// The rows are replaced as the time changes, so there is no row to hold in place.
const UNANCHORED = { disabled: true };

/**
 * A page's scrolling list of cards. Rows are keyed by position: FlashList moves a keyed row only
 * on screen, which leaves the keyboard and screen readers with the old order.
 */
export function CardList<Item>(props: Omit<FlashListProps<Item>, 'keyExtractor'>) {
  return (
    <FlashList
      {...props}
      {...useRowsInOrder(props.data)}
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      maintainVisibleContentPosition={UNANCHORED}
      CellRendererComponent={Cell}
      ItemSeparatorComponent={Gap}
      ListHeaderComponentStyle={styles.header}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  gap: { height: space.md },
  header: { paddingBottom: space.md },
  content: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});
