import { formatTime } from '@sunny/sun';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../contexts/LanguageContext';
import { joinFacts } from '../../i18n/joinFacts';
import { space } from '../../theme/tokens';
import type { Moment } from '../../types/view';
import { FilterChips } from '../FilterChips';
import { PageTitle } from '../PageTitle';
import { PlaceSearch } from '../PlaceSearch/PlaceSearch';
import { Segmented } from '../Segmented';
import { DisplacedControls } from './DisplacedControls';
import { MatchList } from './MatchList';
import { NothingInView } from './NothingInView';
import { SORTS, useTerracesInView, type Sort } from './useTerracesInView';

interface Props extends Pick<Moment, 'atMs' | 'day'> {
  isTab: boolean;
  onSearching: (isSearching: boolean) => void;
}

export const AreaList = memo(function AreaList({ atMs, day, isTab, onSearching }: Props) {
  const { lists, time } = useStrings();
  const [sort, setSort] = useState<Sort>('distance');
  const { result, isFromUser, mode, spansTowns } = useTerracesInView(atMs, sort);

  const subtitle = joinFacts(
    time.moment(day, formatTime(atMs)),
    result.state === 'ok' && lists.shown(result.matches.length, result.total),
    result.state === 'ok' && !isFromUser && lists.fromCentre,
  );
  const header = (
    <View style={styles.header}>
      <PageTitle title={lists.inViewTitle[mode]} subtitle={subtitle} isTab={isTab} />
      <PlaceSearch onSearching={onSearching}>
        <FilterChips />
      </PlaceSearch>
      <DisplacedControls />
      <Segmented
        label={lists.sortLabel}
        values={SORTS}
        value={sort}
        nameOf={(value) => (value === 'distance' ? lists.nearest : lists.longest[mode])}
        onChange={setSort}
      />
    </View>
  );
  return (
    <MatchList
      result={result}
      atMs={atMs}
      mode={mode}
      namesTown={!isFromUser || spansTowns}
      header={header}
      empty={<NothingInView result={result} mode={mode} />}
    />
  );
});

const styles = StyleSheet.create({ header: { gap: space.sm } });
