import type { Terrace } from '@sunny/terraces';

/** Ids can change between datasets, so the name and place are kept to find the terrace again. */
export interface Favourite {
  terraceId: string;
  /** ISO datetime. */
  addedAt: string;
  name: string;
  lat: number;
  lon: number;
}

export interface FavouriteTerrace {
  favourite: Favourite;
  /** Missing when the dataset no longer lists it. */
  terrace: Terrace | undefined;
}
