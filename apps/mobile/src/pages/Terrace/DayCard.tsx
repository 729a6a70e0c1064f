import { intervalsWhere, sunIntervals, sunStateAt } from '@sunny/sun';
import { closedSpans, openState, type Terrace } from '@sunny/terraces';
import { bestHours, hourAt, type Forecast } from '@sunny/weather';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { DayStrip } from '../../components/DayStrip/DayStrip';
import { IconLine } from '../../components/IconLine';
import { Text } from '../../components/Text';
import { useStrings } from '../../contexts/LanguageContext';
import { useMoment } from '../../hooks/useMoment';
import { describeIntervals } from '../../i18n/describeIntervals';
import { formatSpan } from '../../i18n/formatSpan';
import { space } from '../../theme/tokens';
import { CloudLayer } from './CloudLayer';
import { StripAxis } from './StripAxis';
import { StripLegend } from './StripLegend';

/** The chosen day on this terrace: its strip, every interval, and the best hours. */
export function DayCard({ terrace, forecast }: { terrace: Terrace; forecast: Forecast | null }) {
  const strings = useStrings();
  const { atMs, date } = useMoment();
  const { lines, closed, best } = useMemo(() => {
    const canSitInSun = (sampleMs: number) =>
      sunStateAt(terrace, sampleMs) === 'sunny' && openState(terrace, sampleMs) !== 'closed';
    return {
      lines: describeIntervals(sunIntervals(terrace, date), strings),
      closed: closedSpans(terrace, date),
      best: bestHours(intervalsWhere(date, canSitInSun), forecast),
    };
  }, [terrace, date, forecast, strings]);
  const closedLine =
    closed.length > 0 ? [strings.terrace.closedDuring(closed.map(formatSpan).join(', '))] : [];
  return (
    <Card>
      <View>
        <DayStrip
          terrace={terrace}
          atMs={atMs}
          height={40}
          label={[...lines, ...closedLine].join('. ')}
        >
          {forecast && <CloudLayer forecast={forecast} date={date} />}
        </DayStrip>
        <StripAxis date={date} closed={closed} />
      </View>
      <View style={styles.lines}>
        {lines.map((line) => (
          <Text key={line} variant="strong">
            {line}
          </Text>
        ))}
      </View>
      {best.length > 0 && (
        <IconLine icon="sparkles" iconSize={16} variant="label" tone="sunText">
          {strings.terrace.bestHours(best.map(formatSpan).join(', '))}
        </IconLine>
      )}
      <StripLegend hasCloud={hourAt(forecast, atMs) !== null} closed={closedLine[0]} />
    </Card>
  );
}

const styles = StyleSheet.create({ lines: { gap: space.xs } });
