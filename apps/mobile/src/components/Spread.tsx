import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../theme/tokens';

/** A row with its parts pushed to both ends, which wraps when large text needs the room. */
export function Spread({ style, ...rest }: ViewProps) {
  return <View {...rest} style={[styles.row, style]} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
});
