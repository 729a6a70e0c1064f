import { boxHolds, listInView } from '@sunny/terraces';
import { useMemo } from 'react';
import { useDataset } from '../../contexts/DatasetContext';
import { useLocation } from '../../contexts/LocationContext';
import { useAppSelector } from '../../store/hooks';

export const SORTS = ['distance', 'longest'] as const;
export type Sort = (typeof SORTS)[number];

const MOST_ROWS = 100;

/** The matches in the map's view. Distances are from the user when they are in it, else from its middle. */
export function useTerracesInView(atMs: number, sort: Sort) {
  const dataset = useDataset();
  const { position } = useLocation();
  const filters = useAppSelector((state) => state.filters);
  const bounds = useAppSelector((state) => state.view.bounds);
  const mapCenter = useAppSelector((state) => state.view.mapCenter);
  const from = position && boxHolds(bounds, position) ? position : mapCenter;
  const result = useMemo(
    () => listInView(dataset, { bounds, from, atMs, filters, sort, limit: MOST_ROWS }),
    [dataset, bounds, from, atMs, filters, sort],
  );
  const towns = result.state === 'ok' ? result.matches.map((m) => m.terrace.municipality) : [];
  const spansTowns = new Set(towns).size > 1;
  return { result, isFromUser: from === position, mode: filters.mode, spansTowns };
}
