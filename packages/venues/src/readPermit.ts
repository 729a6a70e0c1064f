import type { LatLon } from '@sunny/sun';
import type { Category } from '@sunny/terraces';
import { centreOf, polygonsOf } from './geometry';
import type { Exclusion, Listing, SourceFeature, Tags } from './model';
import { permitName } from './Name';
import { readAddress } from './readAddress';
import { hasPermitHours, readPermitHours } from './readPermitHours';
import { tagOf, textOf } from './tags';
import { wordsOf } from './wordsOf';

/** By first word, so that "Café met zaalverhuur" is a Café. In Dutch that is a bar. */
const CATEGORIES = new Map<string, Category>([
  ['cafe', 'bar'],
  ['nachtzaak', 'bar'],
  ['alcoholvrij', 'cafe'],
  ['restaurant', 'restaurant'],
  ['eethuis', 'restaurant'],
  ['fastfood', 'restaurant'],
  ['hotel', 'restaurant'],
]);

/** The register files sports clubs' bars as Kantine or Clubgebouw. */
const MEMBERS_CLUBS = ['societeit', 'clubgebouw', 'kantine'];
const REFUSED = ['geweigerd', 'ingetrokken'];

/** Some permits have neither premises nor a terrace on the map. */
export type Permit = Omit<Listing, keyof LatLon> & { readonly place?: LatLon };

export function readPermit({ properties: tags, geometry, premises }: SourceFeature): Permit {
  const seating = geometry && polygonsOf(geometry).length ? geometry : undefined;
  const located = premises ?? geometry;
  return {
    source: 'permit',
    place: located ? centreOf(located) : undefined,
    name: permitName(textOf(tags, 'zaaknaam') ?? ''),
    category: CATEGORIES.get(keywordOf(tags, 'zaakCategorie')),
    exclusion: exclusionOf(tags),
    confirmed: seating !== undefined || hasPermitHours(tags),
    address: readAddress(textOf(tags, 'adres')),
    town: 'Amsterdam',
    permitHours: readPermitHours(tags),
    seating,
  };
}

const keywordOf = (tags: Tags, key: string): string => wordsOf(textOf(tags, key) ?? '')[0] ?? '';

function exclusionOf(tags: Tags): Exclusion | undefined {
  const kinds = [keywordOf(tags, 'zaakCategorie'), keywordOf(tags, 'zaakSpecificatie')];
  if (kinds.includes('coffeeshop')) return 'coffeeshop';
  if (kinds.some((kind) => MEMBERS_CLUBS.includes(kind))) return 'membersClub';
  // A café can be run by a society. A sports hall or an "unknown" that is run by one is its club.
  const isSociety = tagOf(tags, 'zaaknaam')?.includes('vereniging');
  if (isSociety && !CATEGORIES.has(keywordOf(tags, 'zaakCategorie'))) return 'membersClub';
  if (REFUSED.includes(keywordOf(tags, 'statusVergunning'))) return 'permitRefused';
}
