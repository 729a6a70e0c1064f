import { formatTime } from '@sunny/sun';
import { findNearby } from '@sunny/terraces';
import { useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { FilterChips } from '../../components/FilterChips';
import { FiltersButton } from '../../components/FiltersButton';
import { Page } from '../../components/Page';
import { PageTitle } from '../../components/PageTitle';
import { MatchList } from '../../components/TerraceList/MatchList';
import { useDataset } from '../../contexts/DatasetContext';
import { useStrings } from '../../contexts/LanguageContext';
import { useLocation } from '../../contexts/LocationContext';
import { useMoment } from '../../hooks/useMoment';
import { joinFacts } from '../../i18n/joinFacts';
import { isDeviceInAmsterdamTime } from '../../services/clock';
import { useAppSelector } from '../../store/hooks';
import { space } from '../../theme/tokens';
import { NothingNearby } from './NothingNearby';

export function NearbyPage() {
  const { lists, time, location } = useStrings();
  const dataset = useDataset();
  const { position, isApproximate, locate } = useLocation();
  const { atMs, day } = useMoment();
  const filters = useAppSelector((state) => state.filters);
  const result = useMemo(
    () => findNearby(dataset, { from: position, atMs, filters }),
    [dataset, position, atMs, filters],
  );

  useEffect(() => void locate(), [locate]);

  const subtitle = joinFacts(
    time.moment(day, formatTime(atMs)),
    !isDeviceInAmsterdamTime(atMs) && time.amsterdam,
    lists.within,
    position && isApproximate && location.approximate,
  );
  const header = (
    <View style={styles.header}>
      <PageTitle title={lists.nearbyTitle[filters.mode]} subtitle={subtitle} />
      <FilterChips />
    </View>
  );
  const empty = <NothingNearby result={result} mode={filters.mode} />;
  return (
    <Page actions={<FiltersButton />}>
      <MatchList result={result} atMs={atMs} mode={filters.mode} header={header} empty={empty} />
    </Page>
  );
}

const styles = StyleSheet.create({ header: { gap: space.sm, marginBottom: -space.xs } });
