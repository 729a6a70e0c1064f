export interface HeightTags {
  /** Height above the ground. */
  heightM?: number | undefined;
  storeys?: number | undefined;
}

/** Lower values are slips, such as a number of storeys typed into the height field. */
const LOWEST_MEASURED_M = 2;
const STOREY_M = 3;
/** A taller ground floor, plus the part of a roof that casts shade. */
const PLINTH_AND_ROOF_M = 2;

/** The height that a building's own tags give; NaN where they give none. */
export function heightFromTags({ heightM = NaN, storeys = NaN }: HeightTags) {
  if (Number.isFinite(heightM) && heightM > LOWEST_MEASURED_M) return { heightM, isMeasured: true };
  const hasStoreys = Number.isFinite(storeys) && storeys > 0;
  return { heightM: hasStoreys ? storeys * STOREY_M + PLINTH_AND_ROOF_M : NaN, isMeasured: false };
}
