import { formatTime } from '@sunny/sun';
import { memo, useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../contexts/LanguageContext';
import { useLayout } from '../../contexts/LayoutContext';
import { useMoment } from '../../hooks/useMoment';
import { joinFacts } from '../../i18n/joinFacts';
import { space } from '../../theme/tokens';
import { EmptyState } from '../EmptyState';
import { FilterChips } from '../FilterChips';
import { NearMeButton } from '../NearMeButton';
import { Notice } from '../Notice';
import { PageTitle } from '../PageTitle';
import { PlaceSearch } from '../PlaceSearch/PlaceSearch';
import { Segmented } from '../Segmented';
import { TimeBar } from '../TimeBar/TimeBar';
import { MatchList } from './MatchList';
import { NoMatches } from './NoMatches';
import { SunDown } from './SunDown';
import { SORTS, useTerracesInView, type Sort } from './useTerracesInView';

/** The map's view as a list, with search, filters and time: the whole app without the map. */
export function TerracesInView({ isTab = false }: { isTab?: boolean }) {
  const { map } = useLayout();
  // The thumb moves first, and the list follows when there is time.
  const { atMs, day } = useDeferredValue(useMoment());
  return (
    <>
      <Rows atMs={atMs} day={day} isTab={isTab} />
      {map !== 'beside' && (
        <View style={styles.dock}>
          <TimeBar />
        </View>
      )}
    </>
  );
}

type RowsProps = Pick<ReturnType<typeof useMoment>, 'atMs' | 'day'> & { isTab: boolean };

const Rows = memo(function Rows({ atMs, day, isTab }: RowsProps) {
  const { lists, time, map: mapStrings } = useStrings();
  const { map } = useLayout();
  const [sort, setSort] = useState<Sort>('distance');
  const { result, from, isFromUser, mode } = useTerracesInView(atMs, sort);

  const subtitle = joinFacts(
    time.moment(day, formatTime(atMs)),
    result.state === 'ok' && lists.shown(result.matches.length, result.total),
    result.state === 'ok' && !isFromUser && lists.fromCentre,
  );
  const header = (
    <View style={styles.header}>
      <PageTitle title={lists.inViewTitle[mode]} subtitle={subtitle} isTab={isTab} />
      {map === 'unavailable' && <Notice text={mapStrings.noWebGl} />}
      <PlaceSearch>
        <FilterChips />
      </PlaceSearch>
      {map === 'unavailable' && <NearMeButton />}
      <Segmented
        label={lists.sortLabel}
        values={SORTS}
        value={sort}
        nameOf={(value) => (value === 'distance' ? lists.nearest : lists.longest[mode])}
        onChange={setSort}
      />
    </View>
  );
  const empty =
    result.state === 'sunDown' ? (
      <SunDown place={from} />
    ) : result.state === 'none' ? (
      <NoMatches title={lists.noneInView[mode]} emptiedBy={result.emptiedBy} />
    ) : (
      <EmptyState icon="noPlace" title={lists.noData} hint={lists.noDataHint} />
    );
  return <MatchList result={result} atMs={atMs} mode={mode} header={header} empty={empty} />;
});

const styles = StyleSheet.create({
  header: { gap: space.sm },
  dock: { maxHeight: '40%', padding: space.sm, paddingTop: 0 },
});
