import type { Terrace } from '@sunny/terraces';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { useStrings } from '../../contexts/LanguageContext';
import { space } from '../../theme/tokens';

/** What the shade leaves out, and how sure we are of this terrace. */
export function Footnote({ terrace: { confirmed, position, heights } }: { terrace: Terrace }) {
  const { terrace: words, lists } = useStrings();
  const certainty = [
    confirmed === false && `${lists.notConfirmed}.`,
    position && words.position[position],
    heights && words.heights[heights],
  ];
  return (
    <View style={styles.note}>
      {[words.footnote, certainty.filter(Boolean).join(' ')].filter(Boolean).map((line) => (
        <Text key={line} variant="small" tone="quietText">
          {line}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: space.xs } });
