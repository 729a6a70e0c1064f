import { LocalFrame } from '../geometry/LocalFrame';
import type { ShapeData } from '../store/shapeFormat';
import { ShapeLayer } from '../store/ShapeLayer';
import { Districts, type District } from './Districts';
import { typicalHeight } from './typicalHeight';

/** A shed's height says nothing about the houses around it, nor theirs about the shed. */
const SMALLEST_HOUSE_M2 = 30;
/** As a log ratio. One tower is no reason to raise the street that it stands in. */
const LARGEST_EXCESS = 0.7;
/** How many known houses it takes to move an estimate halfway to theirs. */
const DISTRICT_DOUBT = 10;
const NEIGHBOUR_DOUBT = 0.3;
const NEIGHBOUR_REACH_M = 20;

/**
 * Replaces each NaN among the buildings' heights by what is typical of its footprint and density,
 * corrected by how far the known heights in its district, and then next door, exceed the typical.
 */
export function estimateHeights(shapes: ShapeData, heightsM: Float32Array): void {
  if (!heightsM.some(Number.isNaN)) return;
  const buildings = new ShapeLayer(shapes, 'areas');
  const districts = new Districts();
  const districtOf = (building: number) => districts.at(buildings.centreOf(building));

  const areasM2 = new Float32Array(shapes.count).map((_, building) => {
    const district = districtOf(building);
    const areaM2 = buildings.outlineOf(building, district.frame).area();
    district.builtM2 += areaM2;
    return areaM2;
  });
  districts.measureDensities();

  const excesses = areasM2.map((areaM2, building) => {
    if (areaM2 < SMALLEST_HOUSE_M2 || Number.isNaN(heightsM[building])) return NaN;
    const district = districtOf(building);
    const ratio = heightsM[building]! / typicalHeight(areaM2, district.density);
    const excess = Math.max(-LARGEST_EXCESS, Math.min(LARGEST_EXCESS, Math.log(ratio)));
    district.knownCount++;
    district.excessSum += excess;
    return excess;
  });

  const excessOf = (building: number, district: District) => {
    const knownCount = districts.sumAround(district, 1, 'knownCount');
    const inDistrict =
      districts.sumAround(district, 1, 'excessSum') / (knownCount + DISTRICT_DOUBT);
    if (district.knownCount === 0) return inDistrict;

    const frame = new LocalFrame(buildings.centreOf(building));
    let [sum, totalWeight] = [inDistrict * NEIGHBOUR_DOUBT, NEIGHBOUR_DOUBT];
    for (const other of buildings.near(frame, NEIGHBOUR_REACH_M)) {
      if (Number.isNaN(excesses[other])) continue;
      const { lat, lon } = buildings.centreOf(other);
      const closeness = 1 / (1 + (frame.xOf(lon) ** 2 + frame.yOf(lat) ** 2) / areasM2[building]!);
      const likeness = Math.min(
        areasM2[other]! / areasM2[building]!,
        areasM2[building]! / areasM2[other]!,
      );
      sum += closeness * likeness * excesses[other]!;
      totalWeight += closeness * likeness;
    }
    return sum / totalWeight;
  };

  areasM2.forEach((areaM2, building) => {
    if (!Number.isNaN(heightsM[building])) return;
    const district = districtOf(building);
    const excess = areaM2 < SMALLEST_HOUSE_M2 ? 0 : excessOf(building, district);
    heightsM[building] = typicalHeight(areaM2, district.density) * Math.exp(excess);
  });
}
