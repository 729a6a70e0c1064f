import { DAY_MS, sunPosition } from '@sunny/sun';

/** Any year would do: the sun's paths repeat to well within a table's step. */
const YEAR_START_MS = Date.UTC(2027, 0, 1);
const DAY_STEP = 2;
const MINUTE_STEP = 6;
/** March to October, as days of the year. The other months count for less. */
const SEASON = { firstDay: 59, lastDay: 303, weightOutside: 0.15 };
/** Within a band of latitude, noon's elevation differs by at most a quarter of a degree. */
const BAND_DEG = 0.5;

const STEPS_PER_DEG = 8;
const STEPS = 90 * STEPS_PER_DEG + 1;

const tables = new Map<string, SunPaths>();

/** How long the sun stands on each ray below each elevation, on an average terrace day. */
export class SunPaths {
  private readonly minutes: Float32Array;

  static at(lat: number, rayCount: number): SunPaths {
    const bandLat = Math.round(lat / BAND_DEG) * BAND_DEG;
    const key = `${bandLat} ${rayCount}`;
    const paths = tables.get(key) ?? new SunPaths(bandLat, rayCount);
    tables.set(key, paths);
    return paths;
  }

  private constructor(
    lat: number,
    readonly rayCount: number,
  ) {
    this.minutes = new Float32Array(rayCount * STEPS);
    const days = Array.from({ length: Math.ceil(365 / DAY_STEP) }, (_, i) => i * DAY_STEP);
    const totalWeight = days.reduce((sum, day) => sum + weightOf(day), 0);
    for (const day of days) this.addDay(lat, day, weightOf(day) / totalWeight);
    for (let i = 0; i < this.minutes.length; i++) {
      if (i % STEPS > 0) this.minutes[i]! += this.minutes[i - 1]!;
    }
  }

  /** Minutes a day of shade that a skyline of this elevation causes on one ray. */
  minutesBelow(ray: number, elevationDeg: number): number {
    return this.minutes[ray * STEPS + ((elevationDeg * STEPS_PER_DEG + 0.5) | 0)]!;
  }

  /** Shares each stretch of the day's path among the rays that it crosses. */
  private addDay(lat: number, day: number, weight: number): void {
    const sunAt = (minute: number) =>
      sunPosition(YEAR_START_MS + day * DAY_MS + minute * 60_000, { lat, lon: 0 });
    const rayAt = (azimuthDeg: number) => (azimuthDeg / 360) * this.rayCount - 0.5;

    let from = sunAt(0);
    for (let minute = MINUTE_STEP; minute <= 1440; minute += MINUTE_STEP) {
      const to = sunAt(minute);
      const [first, last] = [rayAt(from.azimuthDeg), rayAt(to.azimuthDeg)];
      for (let ray = Math.max(0, Math.ceil(first)); ray < last; ray++) {
        const along = (ray - first) / (last - first);
        const elevationDeg = from.elevationDeg + along * (to.elevationDeg - from.elevationDeg);
        if (elevationDeg <= 0) continue;
        const step = Math.ceil(elevationDeg * STEPS_PER_DEG);
        this.minutes[ray * STEPS + step]! += (weight * MINUTE_STEP) / (last - first);
      }
      from = to;
    }
  }
}

function weightOf(day: number): number {
  return day >= SEASON.firstDay && day <= SEASON.lastDay ? 1 : SEASON.weightOutside;
}
