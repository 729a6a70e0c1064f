import { StackActions, useNavigation } from '@react-navigation/native';
import { safeWebsite, type Terrace } from '@sunny/terraces';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { useDataset } from '../../contexts/DatasetContext';
import { useStrings } from '../../contexts/LanguageContext';
import { useLayout } from '../../contexts/LayoutContext';
import { useOpenWebsite } from '../../hooks/useOpenWebsite';
import { osmCorrectionUrl } from '../../services/osmCorrectionUrl';
import { useAppDispatch } from '../../store/hooks';
import { mapSentTo } from '../../store/viewSlice';
import { space } from '../../theme/tokens';
import { ZOOM } from '../../theme/zoom';

export function MoreCard({ terrace }: { terrace: Terrace }) {
  const { terrace: words } = useStrings();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const open = useOpenWebsite();
  const { map } = useLayout();
  const isReal = useDataset().info.demo === undefined;
  const website = terrace.website && safeWebsite(terrace.website);

  function showOnMap() {
    dispatch(mapSentTo({ center: { lat: terrace.lat, lon: terrace.lon }, zoom: ZOOM.terrace }));
    if (map !== 'beside') navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Map' }));
  }

  return (
    <Card style={styles.card}>
      <Row icon="map" label={words.showOnMap} onPress={showOnMap} />
      {!!website && (
        <Row role="link" icon="website" label={words.website} onPress={() => open(website)} />
      )}
      {isReal && (
        <Row
          role="link"
          icon="edit"
          label={words.correct}
          onPress={() => open(osmCorrectionUrl(terrace))}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingVertical: space.sm } });
