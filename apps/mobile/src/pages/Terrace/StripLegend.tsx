import { memo } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Text } from '../../components/Text';
import { useStrings } from '../../contexts/LanguageContext';
import { useTheme } from '../../contexts/ThemeContext';
import { space } from '../../theme/tokens';

/** Names the two marks on the strip that do not explain themselves. */
export const StripLegend = memo(function StripLegend({
  hasCloud,
  closed,
}: {
  hasCloud: boolean;
  closed?: string;
}) {
  const strings = useStrings();
  const { colors } = useTheme();
  if (!hasCloud && !closed) return null;
  return (
    <View style={styles.legend}>
      {hasCloud && (
        <Entry label={strings.terrace.cloud} mark={{ height: 10, backgroundColor: colors.cloud }} />
      )}
      {closed && <Entry label={closed} mark={{ height: 3, backgroundColor: colors.warning }} />}
    </View>
  );
});

function Entry({ label, mark }: { label: string; mark: ViewStyle }) {
  return (
    <View style={styles.entry}>
      <View style={[styles.mark, mark]} />
      <Text variant="caption" tone="quietText" style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg, rowGap: space.xs },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  mark: { width: 14, borderRadius: 2 },
  label: { flexShrink: 1 },
});
