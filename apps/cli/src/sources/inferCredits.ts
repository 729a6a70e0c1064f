import path from 'node:path';
import type { DataSource } from '@sunny/terraces';
import type { Layer, SourceFile } from './listSourceFiles';

type Publisher = Omit<DataSource, 'date'>;

const OSM: Publisher = {
  name: 'OpenStreetMap',
  credit: '© OpenStreetMap contributors',
  licence: 'ODbL',
  url: 'https://www.openstreetmap.org/copyright',
};

const BY_FILE_NAME: readonly (readonly [RegExp, Publisher])[] = [
  [/\bosm\b|openstreetmap/i, OSM],
  [
    /3d-?bag/i,
    {
      name: '3DBAG',
      credit: '© 3DBAG by tudelft3d and 3DGI (changed)',
      licence: 'CC BY 4.0',
      url: 'https://docs.3dbag.nl/en/copyright',
    },
  ],
  [/\bcbs\b/i, { name: 'Municipal boundaries', credit: 'CBS' }],
  [/pdok|kadaster/i, { name: 'Municipal boundaries', credit: 'Kadaster', licence: 'CC BY 4.0' }],
];

/** These layers are defined by one publisher's fields. */
const BY_LAYER: Partial<Record<Layer, Publisher>> = {
  venues: OSM,
  streets: OSM,
  water: OSM,
  permits: {
    name: 'Amsterdam terrace permits',
    credit: 'Gemeente Amsterdam',
    licence: 'CC BY 4.0',
  },
};

const DATE = /(?<!\d)20\d\d(-[01]\d(-[0-3]\d)?)?(?!\d)/;

/** One source for each publisher and date in the file names. An unknown publisher is not guessed. */
export function inferCredits(files: readonly SourceFile[]): DataSource[] {
  const sources = new Map<string, DataSource>();
  for (const { layer, path: file } of files) {
    if (layer === 'coverage') continue;
    const name = path.basename(file);
    const publisher = BY_LAYER[layer] ??
      BY_FILE_NAME.find(([pattern]) => pattern.test(name))?.[1] ?? {
        name: `Other ${layer}`,
        credit: 'Publisher not stated',
      };
    const date = DATE.exec(name)?.[0];
    sources.set(`${publisher.name} ${date}`, { ...publisher, ...(date && { date }) });
  }
  return [...sources.values()];
}
