import { StyleSheet, View } from 'react-native';
import { Icon } from '../Icon';
import { Spread } from '../Spread';
import { Text } from '../Text';
import { Tile } from './Tile';
import type { PreviewProps } from './types';

export function SmallWidget({ entry, place }: PreviewProps) {
  const [row] = entry.rows;
  const tone = row ? 'onSun' : 'onNight';
  return (
    <Tile label={`${place}: ${entry.label}`} isSunny={entry.state === 'ok'} style={styles.small}>
      {row && (
        <Spread>
          <Icon name="sun" tone={tone} />
          <Text variant="label" tone={tone}>
            {row.distance}
          </Text>
        </Spread>
      )}
      <View style={styles.bottom}>
        <Text variant="strong" tone={tone} numberOfLines={row ? 2 : undefined}>
          {row?.name ?? entry.headline}
        </Text>
        {row && (
          <Text variant="small" tone={tone}>
            {row.until}
          </Text>
        )}
        {row?.mark && (
          <Text variant="caption" tone={tone}>
            {row.mark}
          </Text>
        )}
        {entry.note && (
          <Text variant="caption" tone={tone}>
            {entry.note}
          </Text>
        )}
      </View>
    </Tile>
  );
}

const styles = StyleSheet.create({
  small: { flexBasis: 140, flexGrow: 1 },
  bottom: { marginTop: 'auto' },
});
