import type { DataSource } from '@sunny/terraces';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useOpenWebsite } from '../../hooks/useOpenWebsite';
import { joinFacts } from '../../i18n/joinFacts';
import { space } from '../../theme/tokens';

/** A source and its credit, which opens its website where it has one. */
export function CreditRow({ name, credit, licence, date, url }: DataSource) {
  const open = useOpenWebsite();
  const words = (
    <View style={styles.words}>
      <Text variant="label">{name}</Text>
      <Text variant="small" tone="quietText">
        {joinFacts(credit, licence, date)}
      </Text>
    </View>
  );
  if (!url) return <View style={styles.row}>{words}</View>;
  return (
    <Touchable role="link" onPress={() => open(url)} style={styles.row}>
      {words}
      <Icon name="website" size={18} tone="quietText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: 6 },
  words: { flex: 1 },
});
