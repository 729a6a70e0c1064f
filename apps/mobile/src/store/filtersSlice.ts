import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DEFAULT_FILTERS, type FilterName, type Filters } from '@sunny/terraces';

const OFF: Pick<Filters, FilterName> = {
  minStayMinutes: 0,
  categories: [],
  openOnly: false,
  confirmedOnly: false,
};

/** Not stored: a filter left on from last week would hide terraces from a one-tap search. */
export const filtersSlice = createSlice({
  name: 'filters',
  initialState: DEFAULT_FILTERS,
  reducers: {
    filtersChanged(filters, { payload }: PayloadAction<Partial<Filters>>) {
      Object.assign(filters, payload);
    },
    /** Switches off the named filters, or all of them. Sun or shade stays as it is. */
    filtersCleared(filters, { payload: names }: PayloadAction<readonly FilterName[] | undefined>) {
      Object.assign(filters, names ? Object.fromEntries(names.map((n) => [n, OFF[n]])) : OFF);
    },
    filtersReset: () => DEFAULT_FILTERS,
  },
});

export const { filtersChanged, filtersCleared, filtersReset } = filtersSlice.actions;
