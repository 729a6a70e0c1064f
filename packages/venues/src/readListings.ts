import { groupBy } from '@sunny/terraces';
import type { Geometry } from 'geojson';
import { Likeness, likenessOf } from './likenessOf';
import type { Listing, SourceFeature } from './model';
import { categoryOf, isAloft, isSeating, readOsmVenue } from './readOsmVenue';
import { readPermit, type Permit } from './readPermit';

interface Listings {
  /** The best informed first, in an order that does not depend on the order of the features. */
  readonly listings: Listing[];
  /** Mapped seating that is not itself a venue. */
  readonly seatings: Geometry[];
  readonly unplaced: Permit[];
}

export function readListings(
  venues: readonly SourceFeature[],
  permitFeatures: readonly SourceFeature[],
): Listings {
  const listings: Listing[] = [];
  const seatings: Geometry[] = [];
  for (const feature of venues) {
    const { geometry, properties } = feature;
    if (!geometry) continue;
    if (categoryOf(properties) || !isSeating(properties)) {
      listings.push(readOsmVenue(feature, geometry));
    } else if (!isAloft(properties)) {
      seatings.push(geometry);
    }
  }

  const permits = permitFeatures.map(readPermit);
  for (const { place, ...permit } of permits) if (place) listings.push({ ...permit, ...place });

  const addressed = listings.filter(({ address }) => address?.key);
  const byAddress = groupBy(inOrder(addressed, richnessOf), ({ address }) => address?.key);
  const unplaced: Permit[] = [];
  for (const permit of permits.filter(({ place }) => !place)) {
    // Street names repeat from town to town, so an OSM address counts only with a like name.
    const housemate = byAddress
      .get(permit.address?.key)
      ?.find((it) => it.source === 'permit' || likenessOf(it.name, permit.name) < Likeness.unlike);
    if (housemate) listings.push({ ...permit, lat: housemate.lat, lon: housemate.lon });
    else unplaced.push(permit);
  }
  return {
    listings: inOrder(listings, richnessOf),
    seatings: inOrder(seatings, () => 0),
    unplaced,
  };
}

function richnessOf(listing: Listing): number {
  const { osmId, seating, confirmed, address, openingHours, website } = listing;
  const facts = [osmId, seating, confirmed, address, openingHours, website].filter(Boolean).length;
  return 2 * facts + Number(!listing.name.isCompany);
}

function inOrder<Item>(items: readonly Item[], rankOf: (item: Item) => number): Item[] {
  return items
    .map((item) => ({ item, rank: rankOf(item), text: JSON.stringify(item) }))
    .sort((a, b) => b.rank - a.rank || Number(a.text > b.text) - Number(a.text < b.text))
    .map(({ item }) => item);
}
