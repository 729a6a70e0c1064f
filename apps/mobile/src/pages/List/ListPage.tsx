import { Page } from '../../components/Page';
import { TerracesInView } from '../../components/TerraceList/TerracesInView';

export function ListPage() {
  return (
    <Page>
      <TerracesInView />
    </Page>
  );
}
