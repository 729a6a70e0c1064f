import { DAY_MS } from '@sunny/sun';
import { z } from 'zod';

const RESUME_WITHIN_MS = 14 * DAY_MS;
const REUSE_FINISHED_WITHIN_MS = DAY_MS;

/** Raise it when cached values change shape. */
const CACHE_FORMAT = 1;

/** The download that the cache belongs to. It may take several commands to finish. */
export const runSchema = z.object({
  format: z.literal(CACHE_FORMAT),
  area: z.string(),
  isRefresh: z.boolean(),
  startedMs: z.number(),
  finishedMs: z.number().optional(),
});
type Run = z.infer<typeof runSchema>;

export interface Wish {
  area: string;
  refresh: boolean;
}

/** Goes on with the last run or starts anew. A cache expires whole, so its parts belong together. */
export function nextRun(
  last: Run | undefined,
  { area, refresh }: Wish,
  nowMs: number,
): { run: Run; keepsCache: boolean } {
  const isUnfinishedRefresh = last?.isRefresh && last.finishedMs === undefined;
  const keepsCache =
    last !== undefined &&
    (!refresh || isUnfinishedRefresh) &&
    nowMs < last.startedMs + RESUME_WITHIN_MS &&
    nowMs < (last.finishedMs ?? Infinity) + REUSE_FINISHED_WITHIN_MS;
  if (!keepsCache) {
    const run: Run = { format: CACHE_FORMAT, area, isRefresh: refresh, startedMs: nowMs };
    return { run, keepsCache: false };
  }
  const run =
    area === last.area ? last : { ...last, area, isRefresh: refresh, finishedMs: undefined };
  return { run, keepsCache };
}
