import type { FilterName } from '@sunny/terraces';
import { useStrings } from '../../contexts/LanguageContext';
import { useMoment } from '../../hooks/useMoment';
import { nameFilter } from '../../i18n/nameFilter';
import { filtersCleared } from '../../store/filtersSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { hourStepped, SLIDER } from '../../store/viewSlice';
import type { Action } from '../Button';
import { EmptyState } from '../EmptyState';

interface Props {
  title: string;
  emptiedBy: readonly FilterName[];
  /** Further ways out, offered last. */
  more?: readonly Action[];
}

/** An empty list by day: names the filters that emptied it, and offers the next hour. */
export function NoMatches({ title, emptiedBy, more = [] }: Props) {
  const strings = useStrings();
  const dispatch = useAppDispatch();
  const filters = useAppSelector((state) => state.filters);
  const { minuteOfDay } = useMoment();
  const nameOf = (name: FilterName) => nameFilter(name, filters, strings);
  const actions = emptiedBy.map((name): Action => ({
    label: strings.filters.turnOff(nameOf(name)),
    onPress: () => dispatch(filtersCleared([name])),
  }));
  if (minuteOfDay < SLIDER.lastMinute) {
    actions.push({
      icon: 'clock',
      label: strings.lists.hourLater,
      onPress: () => dispatch(hourStepped()),
    });
  }
  const hint = emptiedBy.length > 0 ? strings.filters.emptiedBy(emptiedBy.map(nameOf)) : undefined;
  return <EmptyState icon="search" title={title} hint={hint} actions={[...actions, ...more]} />;
}
