import { sunStateAt } from '@sunny/sun';
import type { FeatureCollection } from 'geojson';
import { useMemo } from 'react';
import { useDataset } from '../../contexts/DatasetContext';
import { collectionOf, pointAt } from './style/sources';
import type { TerraceMapProps } from './types';

/** The user's position and the selected terrace, which shows whatever the filters and the zoom. */
export function useHighlights(props: TerraceMapProps): FeatureCollection {
  const { userPosition, selectedId, atMs } = props;
  const dataset = useDataset();
  const selected = selectedId === undefined ? undefined : dataset.byId(selectedId);
  const state = selected && sunStateAt(selected, atMs);

  return useMemo(
    () =>
      collectionOf([
        ...(userPosition ? [pointAt(userPosition, { kind: 'user' })] : []),
        ...(selected ? [pointAt(selected, { kind: 'selected', state })] : []),
      ]),
    [userPosition, selected, state],
  );
}
