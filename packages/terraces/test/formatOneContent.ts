/** What dataset-v1.json holds: every field, in two cells. Change neither of them. */
export const INFO = {
  version: 'één',
  builtAt: '2027-01-01',
  terraceCount: 2,
  bbox: [3.3, 50.7, 7.3, 53.6],
  sources: [
    {
      name: 'Verzonnen',
      credit: '© Niemand',
      licence: 'CC0',
      url: 'https://example.org/',
      date: '2026',
    },
  ],
  demo: {
    blocks: [
      [
        [4.88, 52.37],
        [4.89, 52.37],
        [4.89, 52.38],
        [4.88, 52.37],
      ],
    ],
    canals: [],
  },
};

export const TERRACES = [
  {
    id: 'p0',
    name: 'Kaal',
    category: 'restaurant',
    lat: 52.090737,
    lon: 5.12142,
    municipality: "'s-Proefstad",
    horizon: Array.from({ length: 72 }, (_, bin) => 90 - bin / 2),
  },
  {
    id: 'n1',
    name: "Café 't Smalle & Zn #2 (achter) ~100%! ☀️",
    category: 'bar',
    lat: 52.3731,
    lon: 4.8897,
    municipality: 'Amsterdam',
    horizon: Array.from({ length: 72 }, (_, bin) => bin + (bin % 3) / 2),
    address: 'Proefkade 3-H',
    website: 'https://example.org/menu?a=1',
    hours: [
      [0, 60],
      [6720, 7320],
    ],
    permitHours: [[420, 10080]],
    confirmed: false,
    position: 'estimated',
    heights: 'measured',
  },
];
