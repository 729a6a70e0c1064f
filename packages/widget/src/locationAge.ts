import type { Language } from '@sunny/terraces';
import { wording } from './wording';

/** Coarse steps, because each change of the text costs an entry of the timeline. */
const STEPS_HOURS = [12, 6, 2];

/** Null for the first two hours. */
export function locationAge(ageMs: number, language: Language): string | null {
  const ageHours = ageMs / 3_600_000;
  if (ageHours >= 24) return wording[language].locationDaysOld(Math.floor(ageHours / 24));
  const step = STEPS_HOURS.find((hours) => ageHours >= hours);
  return step === undefined ? null : wording[language].locationHoursOld(step);
}
