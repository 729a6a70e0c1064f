import { addDays, formatTime, wallClock, type DateKey } from '@sunny/sun';
import type { Filters } from '@sunny/terraces';
import { useMemo } from 'react';
import { useNow } from '../../contexts/ClockContext';
import { useStrings } from '../../contexts/LanguageContext';
import { useMoment } from '../../hooks/useMoment';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { timeChosen } from '../../store/viewSlice';
import type { Action } from '../Button';
import { EmptyState } from '../EmptyState';

interface Props {
  /** The first moment of a date at which the list that shows this has a row. Keep it stable. */
  firstSunOn: (date: DateKey, filters: Filters) => number | null;
  remedy?: { hint: string; action: Action };
}

/** Says that the sun is down, and offers the first sun of the coming morning. */
export function SunDown({ firstSunOn, remedy }: Props) {
  const strings = useStrings();
  const dispatch = useAppDispatch();
  const filters = useAppSelector((state) => state.filters);
  const today = wallClock(useNow()).date;
  const moment = useMoment();
  const day = moment.day === 'today' && moment.minuteOfDay < 12 * 60 ? 'today' : 'tomorrow';
  const firstSunMs = useMemo(() => {
    const date = day === 'today' ? today : addDays(today, 1);
    return firstSunOn(date, { ...filters, mode: 'sun' });
  }, [firstSunOn, day, today, filters]);

  const actions = remedy ? [remedy.action] : [];
  if (firstSunMs !== null) {
    actions.unshift({
      icon: 'sunrise',
      label: strings.lists.firstSun(day, formatTime(firstSunMs)),
      onPress: () => dispatch(timeChosen({ day, minuteOfDay: wallClock(firstSunMs).minuteOfDay })),
    });
  }
  return <EmptyState icon="moon" title={strings.sun.down} hint={remedy?.hint} actions={actions} />;
}
