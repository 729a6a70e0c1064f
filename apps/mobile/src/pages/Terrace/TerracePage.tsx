import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { EmptyState } from '../../components/EmptyState';
import { Page } from '../../components/Page';
import { WholeScreen } from '../../components/WholeScreen';
import { useDataset } from '../../contexts/DatasetContext';
import { useStrings } from '../../contexts/LanguageContext';
import type { StackRoutes } from '../../types/routes';
import { TerraceDetail } from './TerraceDetail';
import { useLinkedMoment } from './useLinkedMoment';

export function TerracePage({ route, navigation }: NativeStackScreenProps<StackRoutes, 'Terrace'>) {
  const strings = useStrings();
  const { terraceId, atMs } = route.params;
  const terrace = useDataset().byId(terraceId);
  useLinkedMoment(terrace && atMs);
  if (terrace)
    return <TerraceDetail key={terrace.id} terrace={terrace} isShared={atMs !== undefined} />;
  const toMap = {
    label: strings.actions.toMap,
    onPress: () => navigation.popTo('Tabs', { screen: 'Map' }),
  };
  return (
    <Page>
      <WholeScreen>
        <EmptyState
          icon="noPlace"
          title={strings.terrace.unknown}
          hint={strings.terrace.unknownHint}
          actions={[toMap]}
        />
      </WholeScreen>
    </Page>
  );
}
