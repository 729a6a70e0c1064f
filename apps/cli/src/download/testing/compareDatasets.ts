import { SAMPLE_MINUTES, instantOf, sunStateAt } from '@sunny/sun';
import { distanceBetween, groupBy, type Terrace } from '@sunny/terraces';
import { readDataset } from '../../datasetFile';

const DATES = ['2027-03-21', '2027-05-05', '2027-06-21', '2027-10-15'];
const SAME_VENUE_M = 60;

/** Pairs terraces by name and place, since an id can follow from a position, which a download rounds. */
export async function compareDatasets(directFile: string, downloadedFile: string) {
  const direct = (await readDataset(directFile)).dataset.all();
  const downloaded = (await readDataset(downloadedFile)).dataset.all();
  const byName = groupBy(downloaded, ({ name }) => name);

  const missing: string[] = [];
  const minutes: number[] = [];
  for (const terrace of direct) {
    const [twin] = (byName.get(terrace.name) ?? [])
      .filter((other) => distanceBetween(terrace, other) <= SAME_VENUE_M)
      .sort((a, b) => distanceBetween(terrace, a) - distanceBetween(terrace, b));
    if (twin) minutes.push(minutesApart(terrace, twin));
    else missing.push(terrace.name);
  }
  return {
    direct: direct.length,
    downloaded: downloaded.length,
    missing,
    meanMinutesApart: minutes.reduce((sum, each) => sum + each, 0) / minutes.length,
  };
}

/** The minutes a day in which one is sunny and the other is not. */
function minutesApart(a: Terrace, b: Terrace): number {
  let minutes = 0;
  for (const date of DATES) {
    for (let minute = 0; minute < 1440; minute += SAMPLE_MINUTES) {
      const atMs = instantOf(date, minute);
      if (sunStateAt(a, atMs) !== sunStateAt(b, atMs)) minutes += SAMPLE_MINUTES;
    }
  }
  return minutes / DATES.length;
}
