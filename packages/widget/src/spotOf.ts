import { formatTime } from '@sunny/sun';
import type { Match, Terrace } from '@sunny/terraces';
import type { WidgetSnapshot } from './sharedState';

/** A terrace in the sun, before it is put into words. */
export interface Spot extends Pick<WidgetSnapshot, 'name' | 'distanceM' | 'doubt'> {
  readonly terraceId: string;
  /** HH:MM in Amsterdam. */
  readonly sunUntil: string;
}

function doubtOf({ confirmed, position }: Terrace): Spot['doubt'] {
  if (confirmed === false) return 'unconfirmed';
  return position === 'estimated' ? 'estimated' : null;
}

export function spotOf({ terrace, distanceM, untilMs }: Match): Spot {
  return {
    terraceId: terrace.id,
    name: terrace.name,
    distanceM,
    sunUntil: formatTime(untilMs),
    doubt: doubtOf(terrace),
  };
}
