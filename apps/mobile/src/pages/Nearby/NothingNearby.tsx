import { useNavigation } from '@react-navigation/native';
import type { DateKey } from '@sunny/sun';
import { AMSTERDAM, firstSunNear, type Filters, type ListResult } from '@sunny/terraces';
import { useCallback } from 'react';
import type { Action } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { NoMatches } from '../../components/TerraceList/NoMatches';
import { SunDown } from '../../components/TerraceList/SunDown';
import { useDataset } from '../../contexts/DatasetContext';
import { useStrings } from '../../contexts/LanguageContext';
import { useLocation } from '../../contexts/LocationContext';
import { useLocationRemedy } from '../../hooks/useLocationRemedy';

/** Why Nearby is empty, and what to do about it. */
export function NothingNearby({ result, mode }: { result: ListResult; mode: Filters['mode'] }) {
  const { lists, location, actions } = useStrings();
  const navigation = useNavigation();
  const { status, position, locate } = useLocation();
  const dataset = useDataset();
  const firstSunOn = useCallback(
    (date: DateKey, filters: Filters) =>
      firstSunNear(dataset, position ?? AMSTERDAM, date, filters),
    [dataset, position],
  );
  const remedy = useLocationRemedy();
  const browse: Action = {
    icon: 'list',
    label: location.browse,
    onPress: () => navigation.navigate('List', undefined, { pop: true }),
  };

  if (result.state === 'sunDown') {
    const denied = { ...remedy, hint: `${location.denied}. ${remedy.hint}` };
    return <SunDown firstSunOn={firstSunOn} remedy={status === 'denied' ? denied : undefined} />;
  }
  if (result.state === 'none')
    return <NoMatches title={lists.noneNearby[mode]} emptiedBy={result.emptiedBy} />;
  if (result.state === 'noData') {
    return (
      <EmptyState icon="noPlace" title={lists.noData} hint={lists.noDataHint} actions={[browse]} />
    );
  }
  switch (status) {
    case 'denied':
      return (
        <EmptyState
          icon="noPlace"
          title={location.denied}
          hint={remedy.hint}
          actions={[remedy.action, browse]}
        />
      );
    case 'failed': {
      const retry = { label: actions.retry, onPress: locate };
      return <EmptyState icon="noPlace" title={location.failed} actions={[retry, browse]} />;
    }
    case 'undecided': {
      const allow = { label: location.allow, onPress: locate };
      return (
        <EmptyState
          icon="navigate"
          title={location.ask}
          hint={location.why}
          actions={[allow, browse]}
        />
      );
    }
    default:
      return <EmptyState icon="busy" title={location.locating} />;
  }
}
