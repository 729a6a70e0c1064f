export const HORIZON_BINS = 72;
export const BIN_WIDTH_DEG = 360 / HORIZON_BINS;

/** Gives a bin's skyline elevation in degrees. */
export type BinReader = (bin: number) => number;

/** The two bins whose centres enclose an azimuth, and how far it lies from the first to the next. */
export function binsAround(azimuthDeg: number): { bin: number; nextBin: number; share: number } {
  const position = azimuthDeg / BIN_WIDTH_DEG - 0.5;
  const whole = Math.floor(position);
  const bin = ((whole % HORIZON_BINS) + HORIZON_BINS) % HORIZON_BINS;
  return { bin, nextBin: (bin + 1) % HORIZON_BINS, share: position - whole };
}

/** A missing bin is a wall, because false sun is the worse error. */
export function binsOf(horizon: ArrayLike<number>): BinReader {
  return (bin) => horizon[bin] ?? 90;
}

export function interpolateBins(readBin: BinReader, azimuthDeg: number): number {
  const { bin, nextBin, share } = binsAround(azimuthDeg);
  const fromDeg = readBin(bin);
  return fromDeg + (readBin(nextBin) - fromDeg) * share;
}

/** The skyline's elevation. A value stands at its bin's centre, and the ring wraps at north. */
export function horizonAt(horizon: ArrayLike<number>, azimuthDeg: number): number {
  return interpolateBins(binsOf(horizon), azimuthDeg);
}
