import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../theme/tokens';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Tile } from './Tile';
import type { PreviewProps } from './types';

/** The rectangular lock screen widget, under the screen's name where the clock would be. */
export function LockScreen({ entry, place }: PreviewProps) {
  const [row] = entry.rows;
  const lines = [row && `${row.until} · ${row.distance}`, row?.mark, entry.note];
  return (
    <Tile label={`${place}: ${entry.label}`} isSunny={false} style={styles.screen}>
      <Text variant="caption" tone="onNight" style={styles.name}>
        {place}
      </Text>
      <View style={styles.widget}>
        <View style={styles.title}>
          {row && <Icon name="sun" size={14} tone="onNight" />}
          <Text
            variant="label"
            tone="onNight"
            numberOfLines={row ? 2 : undefined}
            style={styles.rest}
          >
            {row?.name ?? entry.headline}
          </Text>
        </View>
        {lines.filter(Boolean).map((line) => (
          <Text key={line} variant="caption" tone="onNight">
            {line}
          </Text>
        ))}
      </View>
    </Tile>
  );
}

const styles = StyleSheet.create({
  screen: { flexBasis: 140, flexGrow: 1, justifyContent: 'center', gap: space.sm },
  name: { textAlign: 'center' },
  widget: {
    padding: space.sm,
    borderRadius: radius.sm,
    backgroundColor: 'rgba(255, 255, 255, 0.12)',
  },
  title: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  rest: { flex: 1 },
});
