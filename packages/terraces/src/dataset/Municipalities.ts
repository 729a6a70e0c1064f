import type { LatLon } from '@sunny/sun';
import { damaged } from '../DatasetError';
import { unescapeText } from '../format/text';

export interface Municipality {
  readonly name: string;
  /** Where its terraces are densest. */
  readonly centre: LatLon;
  readonly terraceCount: number;
}

const isNumber = (value: unknown): value is number => Number.isFinite(value);

function unpackMunicipality(packed: unknown): Municipality {
  const [name, terraceCount, lat, lon] = Array.isArray(packed) ? (packed as unknown[]) : [];
  if (typeof name !== 'string' || !isNumber(terraceCount) || !isNumber(lat) || !isNumber(lon)) {
    throw damaged('a municipality is unreadable');
  }
  return { name: unescapeText(name), centre: { lat, lon }, terraceCount };
}

/** A dataset's municipalities, each unpacked on first use. */
export class Municipalities {
  private readonly known: (Municipality | undefined)[] = [];

  constructor(private readonly packed: readonly unknown[]) {}

  at(index: number): Municipality {
    return (this.known[index] ??= unpackMunicipality(this.packed[index]));
  }

  all(): Municipality[] {
    return this.packed.map((_, index) => this.at(index));
  }
}
