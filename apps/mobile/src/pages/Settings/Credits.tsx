import { View } from 'react-native';
import { ExternalLink } from '../../components/ExternalLink';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { OPEN_METEO_URL } from '../../components/WeatherLine';
import { useDataset } from '../../contexts/DatasetContext';
import { useStrings } from '../../contexts/LanguageContext';
import { joinFacts } from '../../i18n/joinFacts';

/** The credits that the licences of the dataset's sources, the map and the forecast ask for. */
export function Credits() {
  const { settings, weather } = useStrings();
  const { sources } = useDataset().info;
  const credits = [
    ...sources.map(({ credit, licence, date, url }) => ({
      text: joinFacts(credit, licence, date),
      url,
    })),
    { text: joinFacts(settings.osmCredit, 'ODbL'), url: 'https://www.openstreetmap.org/copyright' },
    { text: settings.mapCredit, url: 'https://www.openmaptiles.org/' },
    { text: joinFacts(weather.credit, 'CC BY 4.0'), url: OPEN_METEO_URL },
  ];
  return (
    <Section title={settings.credits}>
      <Text variant="small">{settings.changedData}</Text>
      <View>
        {credits.map(({ text, url }, index) =>
          url ? (
            <ExternalLink key={index} url={url} variant="small">
              {text}
            </ExternalLink>
          ) : (
            <Text key={index} variant="small" tone="quietText">
              {text}
            </Text>
          ),
        )}
      </View>
    </Section>
  );
}
