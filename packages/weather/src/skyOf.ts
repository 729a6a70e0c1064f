type Sky = 'unknown' | 'clear' | 'partly' | 'cloudy';

const PARTLY_FROM_PCT = 30;
const CLOUDY_FROM_PCT = 70;

export function skyOf(cloudCoverPct: number | null | undefined): Sky {
  if (typeof cloudCoverPct !== 'number') return 'unknown';
  if (cloudCoverPct >= CLOUDY_FROM_PCT) return 'cloudy';
  return cloudCoverPct >= PARTLY_FROM_PCT ? 'partly' : 'clear';
}
