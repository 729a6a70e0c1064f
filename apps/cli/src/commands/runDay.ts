import { isDateKey, sunIntervals, type DateKey } from '@sunny/sun';
import type { Terrace } from '@sunny/terraces';
import { readDataset } from '../datasetFile';
import { printLines } from '../printLines';
import { UserError } from '../UserError';

export async function runDay(file: string, { date, id }: { date: string; id?: string }) {
  if (!isDateKey(date)) {
    throw new UserError(`--date must be a real date in the form YYYY-MM-DD, not "${date}".`);
  }
  const { dataset } = await readDataset(file);
  if (id === undefined) return printLines(dayLines(dataset.all(), date));

  const terrace = dataset.byId(id);
  if (!terrace) throw new UserError(`${file} has no terrace with the id "${id}".`);
  return printLines(dayLines([terrace], date));
}

function* dayLines(terraces: readonly Terrace[], date: DateKey) {
  for (const terrace of terraces) {
    const intervals = sunIntervals(terrace, date).map(({ start, end, minutes }) => ({
      start,
      end,
      minutes,
    }));
    yield JSON.stringify({ id: terrace.id, name: terrace.name, intervals });
  }
}
