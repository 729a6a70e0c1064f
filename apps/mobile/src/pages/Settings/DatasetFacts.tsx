import { coverageOf } from '@sunny/terraces';
import { useMemo } from 'react';
import { Section } from '../../components/Section';
import { Spread } from '../../components/Spread';
import { Text } from '../../components/Text';
import { useDataset } from '../../contexts/DatasetContext';
import { useStrings } from '../../contexts/LanguageContext';
import { formatDate } from '../../i18n/formatDate';

export function DatasetFacts() {
  const strings = useStrings();
  const { settings } = strings;
  const dataset = useDataset();
  const { version, builtAt, terraceCount } = dataset.info;
  const { municipalities, estimatedHeightsShare } = useMemo(() => coverageOf(dataset), [dataset]);
  const facts = [
    [settings.version, version],
    [settings.date, formatDate(builtAt, 'long', strings)],
    [settings.coverage, settings.coverageOf(terraceCount, municipalities)],
    [settings.estimatedHeights, settings.shareOfTerraces(Math.round(100 * estimatedHeightsShare))],
  ];
  return (
    <Section title={settings.data}>
      {facts.map(([name, value]) => (
        <Spread key={name}>
          <Text variant="small" tone="quietText">
            {name}
          </Text>
          <Text variant="small">{value}</Text>
        </Spread>
      ))}
    </Section>
  );
}
