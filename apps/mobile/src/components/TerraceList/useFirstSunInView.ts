import { daylight, firstSampleWhere, type DateKey } from '@sunny/sun';
import { listInView, type Filters } from '@sunny/terraces';
import { useCallback } from 'react';
import { useDataset } from '../../contexts/DatasetContext';
import { useAppSelector } from '../../store/hooks';

/** Finds the first moment of a date at which the list of the map's view has a row. */
export function useFirstSunInView() {
  const dataset = useDataset();
  const bounds = useAppSelector((state) => state.view.bounds);
  const from = useAppSelector((state) => state.view.mapCenter);
  return useCallback(
    (date: DateKey, filters: Filters) => {
      const day = daylight(from, date);
      const query = { bounds, from, filters, sort: 'distance', limit: 1 } as const;
      const firstMs = firstSampleWhere(
        day,
        (atMs) => listInView(dataset, { ...query, atMs }).total > 0,
      );
      return firstMs < day.endMs ? firstMs : null;
    },
    [dataset, bounds, from],
  );
}
