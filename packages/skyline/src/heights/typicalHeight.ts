/**
 * Typical heights by footprint. The city's lie a little above the medians of central Rotterdam's
 * measured buildings, as cafés stand on the taller streets and false sun is the worse error.
 * The village's are the two storeys that most Dutch houses have.
 */
const TYPICAL = [
  { areaM2: 12, villageM: 2.6, cityM: 2.7 },
  { areaM2: 25, villageM: 3.2, cityM: 4.5 },
  { areaM2: 45, villageM: 7, cityM: 13 },
  { areaM2: 90, villageM: 7.5, cityM: 15 },
  { areaM2: 200, villageM: 7.5, cityM: 16 },
  { areaM2: 550, villageM: 8, cityM: 18 },
  { areaM2: 2000, villageM: 9, cityM: 26 },
] as const;

/** The share of the surrounding square kilometre that is built on. */
const VILLAGE_DENSITY = 0.05;
const CITY_DENSITY = 0.2;

const shareOf = (value: number, from: number, to: number) =>
  Math.max(0, Math.min(1, (value - from) / (to - from)));
const between = (from: number, to: number, share: number) => from + (to - from) * share;

/** The height to expect of a building when nothing is known of it or of its neighbours. */
export function typicalHeight(areaM2: number, density: number): number {
  let row = 1;
  while (row < TYPICAL.length - 1 && TYPICAL[row]!.areaM2 < areaM2) row++;
  const smaller = TYPICAL[row - 1]!;
  const larger = TYPICAL[row]!;
  const size = shareOf(areaM2, smaller.areaM2, larger.areaM2);
  return between(
    between(smaller.villageM, larger.villageM, size),
    between(smaller.cityM, larger.cityM, size),
    shareOf(density, VILLAGE_DENSITY, CITY_DENSITY),
  );
}
