import type { DateKey, Span } from '@sunny/sun';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { stretchOf } from '../../components/DayStrip/stretchOf';
import { Spread } from '../../components/Spread';
import { Text } from '../../components/Text';
import { useTheme } from '../../contexts/ThemeContext';
import { space } from '../../theme/tokens';

const HOURS = ['00', '06', '12', '18', '24'];

/** Under the strip: a line where the venue is closed, and the hours. */
export const StripAxis = memo(function StripAxis({
  date,
  closed,
}: {
  date: DateKey;
  closed: readonly Span[];
}) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.axis}>
      {closed.length > 0 && (
        <View style={styles.closed}>
          {closed.map((span) => (
            <View
              key={span.startMs}
              testID="strip-closed"
              style={[stretchOf(span, date), styles.line, { backgroundColor: colors.warning }]}
            />
          ))}
        </View>
      )}
      <Spread>
        {HOURS.map((hour) => (
          <Text key={hour} variant="caption" tone="quietText">
            {hour}
          </Text>
        ))}
      </Spread>
    </View>
  );
});

const styles = StyleSheet.create({
  axis: { gap: space.xs, paddingTop: 2 },
  closed: { height: 3 },
  line: { borderRadius: 2 },
});
