import { findAgain, type Terrace } from '@sunny/terraces';
import { useMemo } from 'react';
import { useDataset } from '../contexts/DatasetContext';
import { useAppSelector } from '../store/hooks';
import type { FavouriteTerrace } from '../types/favourite';

/** The favourites, newest first, each with its terrace in this dataset. */
export function useFavouriteTerraces(): FavouriteTerrace[] {
  const dataset = useDataset();
  const items = useAppSelector(({ favourites }) => favourites.items);
  return useMemo(
    () => items.map((favourite) => ({ favourite, terrace: findAgain(dataset, favourite) })),
    [dataset, items],
  );
}

export function useIsFavourite({ id }: Terrace): boolean {
  return useAppSelector(({ favourites }) => favourites.items.some((f) => f.terraceId === id));
}
