import type { DataSource } from '@sunny/terraces';
import { View } from 'react-native';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { OPEN_METEO_URL } from '../../components/WeatherLine';
import { useDataset } from '../../contexts/DatasetContext';
import { useStrings } from '../../contexts/LanguageContext';
import { CreditRow } from './CreditRow';

/** The credits that the licences of the dataset's sources, the map and the forecast ask for. */
export function Credits() {
  const { settings, weather } = useStrings();
  const services: DataSource[] = [
    {
      name: 'OpenStreetMap',
      credit: settings.osmCredit,
      licence: 'ODbL',
      url: 'https://www.openstreetmap.org/copyright',
    },
    { name: 'OpenMapTiles', credit: settings.mapCredit, url: 'https://www.openmaptiles.org/' },
    { name: 'Open-Meteo', credit: weather.credit, licence: 'CC BY 4.0', url: OPEN_METEO_URL },
  ];
  return (
    <Section title={settings.credits}>
      <Text variant="small">{settings.changedData}</Text>
      <View>
        {[...useDataset().info.sources, ...services].map((source, index) => (
          <CreditRow key={index} {...source} />
        ))}
      </View>
    </Section>
  );
}
