import { ScrollView, StyleSheet, View } from 'react-native';
import { useStrings } from '../../contexts/LanguageContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { shadow, space } from '../../theme/tokens';
import { Card } from '../Card';
import { Row } from '../Row';
import { Text } from '../Text';
import type { SearchResult, useSearchResults } from './useSearchResults';

interface Props extends ReturnType<typeof useSearchResults> {
  onChoose: (result: SearchResult) => void;
}

export function SearchResults({ results, isSearching, hasPlaces, onChoose }: Props) {
  const { search } = useStrings();
  const status = isSearching ? search.searching : results.length === 0 && search.nothing;
  useAnnouncement(!isSearching && status);
  return (
    <Card role="group" aria-label={search.results} style={styles.card}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"

        contentContainerStyle={styles.content}
      >
        {results.map((result) => (
          <Row
            key={result.key}
            icon={result.icon}
            label={result.label}
            detail={result.detail}
            onPress={() => onChoose(result)}
          />
        ))}
        <View role="status" aria-live="polite">
          {status && (
            <Text tone="quietText" style={styles.note}>
              {status}
            </Text>
          )}
        </View>
        {hasPlaces && (
          <Text variant="caption" tone="quietText" style={styles.note}>
            {search.credit}
          </Text>
        )}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1, padding: 0, marginTop: space.xs, boxShadow: shadow.floating },
  content: { paddingHorizontal: space.lg, paddingVertical: space.xs },
  note: { paddingVertical: space.md },
});
