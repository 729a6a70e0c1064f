import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import type { RootState } from '../store/createStore';
import { useAppSelector } from '../store/hooks';
import { dateOf, instantOfChoice, snapToSlider } from '../store/timeChoice';
import type { Moment } from '../types/view';

export const selectMoment = createSelector(
  (state: RootState) => state.view,
  (view): Moment => ({
    atMs: instantOfChoice(view),
    date: dateOf(view),
    day: view.day,
    minuteOfDay: view.minuteOfDay,
    sliderMinute: snapToSlider(view.minuteOfDay),
    isNow: view.isNow,
  }),
  // The same object for as long as the moment is the same, whatever the map and the clock do.
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

/** The time that the map, the lists and the detail page show. */
export function useMoment(): Moment {
  return useAppSelector(selectMoment);
}
