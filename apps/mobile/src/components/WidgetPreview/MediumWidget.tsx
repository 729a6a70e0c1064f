import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/tokens';
import { Icon } from '../Icon';
import { Spread } from '../Spread';
import { Text } from '../Text';
import { Tile } from './Tile';
import type { PreviewProps } from './types';

export function MediumWidget({ entry, place }: PreviewProps) {
  const heading = entry.note ?? entry.headline;
  const label = [`${place}: ${heading}`, ...entry.rows.map((row) => row.label)].join('. ');
  return (
    <Tile label={label} isSunny style={styles.medium}>
      <View style={styles.line}>
        <Icon name="sun" size={16} tone="onSun" />
        <Text variant="caption" tone="onSun" style={styles.rest}>
          {heading}
        </Text>
      </View>
      {entry.rows.map((row) => (
        <View key={row.url}>
          <View style={styles.line}>
            <Text variant="label" tone="onSun" numberOfLines={1} style={styles.rest}>
              {row.name}
            </Text>
            <Text variant="label" tone="onSun">
              {row.distance}
            </Text>
          </View>
          <Spread>
            <Text variant="caption" tone="onSun">
              {row.until}
            </Text>
            {row.mark && (
              <Text variant="caption" tone="onSun">
                {row.mark}
              </Text>
            )}
          </Spread>
        </View>
      ))}
    </Tile>
  );
}

const styles = StyleSheet.create({
  medium: { flexBasis: '100%', gap: space.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  rest: { flex: 1 },
});
