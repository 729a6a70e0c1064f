import type { DataSource } from '@sunny/terraces';

interface Downloaded {
  /** The day on which the download began. Only Overpass dates its own data. */
  date: string;
  osmDate: string;
  hasPermits: boolean;
}

/** The credit that each licence asks for. CC BY also asks to say that the data was changed. */
export function creditsFor({ date, osmDate, hasPermits }: Downloaded): DataSource[] {
  const permits = {
    name: 'Amsterdam terrace permits',
    credit: 'Gemeente Amsterdam, adapted',
    licence: 'CC BY 4.0',
    url: 'https://api.data.amsterdam.nl/v1/horeca/exploitatievergunning/',
    date,
  };
  return [
    {
      name: 'OpenStreetMap',
      credit: '© OpenStreetMap contributors',
      licence: 'ODbL',
      url: 'https://www.openstreetmap.org/copyright',
      date: osmDate,
    },
    {
      name: '3DBAG',
      credit: '© 3DBAG by tudelft3d and 3DGI, adapted',
      licence: 'CC BY 4.0',
      url: 'https://docs.3dbag.nl/en/copyright',
      date,
    },
    ...(hasPermits ? [permits] : []),
    {
      name: 'Municipal boundaries',
      credit: 'Kadaster, through PDOK',
      licence: 'CC BY 4.0',
      url: 'https://www.pdok.nl',
      date,
    },
  ];
}
