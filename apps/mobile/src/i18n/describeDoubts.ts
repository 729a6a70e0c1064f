import type { Terrace } from '@sunny/terraces';
import type { Strings } from './en';
import { joinFacts } from './joinFacts';

/** A row's quiet mark for a terrace that is not confirmed or whose position is estimated. */
export const describeDoubts = (terrace: Terrace, { lists }: Strings) =>
  joinFacts(
    terrace.confirmed === false && lists.notConfirmed,
    terrace.position === 'estimated' && lists.estimated,
  );
