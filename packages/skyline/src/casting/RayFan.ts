/** Fine enough that no slot holds two rays, even where they crowd at the diagonals. */
const SLOTS_PER_RAY = 2;

/** Grows from 0 to 4 with the azimuth of (x, y), for one division instead of an arctangent. */
function turnOf(x: number, y: number): number {
  const eastward = x / (Math.abs(x) + Math.abs(y));
  if (y < 0) return 2 - eastward;
  return x < 0 ? 4 + eastward : eastward;
}

/** Evenly spaced directions: ray `r` points at azimuth `(r + 0.5) * 360 / count`. */
export class RayFan {
  readonly east: Float64Array;
  readonly north: Float64Array;
  private readonly turns: Float64Array;
  private readonly rayBySlot: Uint16Array;
  private readonly slotsPerTurn: number;

  constructor(readonly count: number) {
    const azimuthsRad = Float64Array.from(
      { length: count },
      (_, ray) => ((ray + 0.5) / count) * 2 * Math.PI,
    );
    this.east = azimuthsRad.map(Math.sin);
    this.north = azimuthsRad.map(Math.cos);
    this.turns = Float64Array.from({ length: count + 1 }, (_, ray) =>
      ray < count ? turnOf(this.east[ray]!, this.north[ray]!) : Infinity,
    );
    this.slotsPerTurn = (count * SLOTS_PER_RAY) / 4;
    this.rayBySlot = Uint16Array.from({ length: count * SLOTS_PER_RAY + 1 }, (_, slot) =>
      this.turns.findIndex((turn) => turn >= slot / this.slotsPerTurn),
    );
  }

  /** The first ray at or clockwise of the direction (x, y). */
  rayFrom(x: number, y: number): number {
    const turn = turnOf(x, y);
    let ray = this.rayBySlot[(turn * this.slotsPerTurn) | 0]!;
    if (this.turns[ray]! < turn) ray++;
    return ray === this.count ? 0 : ray;
  }
}
