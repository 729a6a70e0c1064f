import { availableParallelism } from 'node:os';
import { surveyTerrace, type Scene, type Survey, type SurveyRequest } from '@sunny/skyline';
import type { Progress } from '../Progress';

const BATCH_SIZE = 16;
/** Starting a thread and warming up its compiler costs about as much as this many surveys. */
const MIN_SURVEYS_PER_THREAD = 64;

/** One survey for each request, in order. Each depends on nothing else, so threads change nothing. */
export async function surveyAll(
  scene: Scene,
  requests: readonly SurveyRequest[],
  { workers, progress }: { workers?: number; progress: Progress },
): Promise<Survey[]> {
  progress.step('Casting skylines', requests.length);
  const threads = Math.min(
    workers ?? availableParallelism(),
    Math.floor(requests.length / MIN_SURVEYS_PER_THREAD),
  );
  if (threads < 2) {
    return requests.map((request) => {
      progress.advance();
      return surveyTerrace(scene, request);
    });
  }

  const { Piscina } = await import('piscina');
  const pool = new Piscina<SurveyRequest[], Survey[]>({
    filename: new URL('./worker.js', import.meta.url).href,
    workerData: scene.data,
    minThreads: threads,
    maxThreads: threads,
    // A second batch is always waiting, so no thread idles while the main one answers.
    concurrentTasksPerWorker: 2,
  });
  try {
    const batches = Array.from(
      { length: Math.ceil(requests.length / BATCH_SIZE) },
      async (_, i) => {
        const surveys = await pool.run(requests.slice(i * BATCH_SIZE, (i + 1) * BATCH_SIZE));
        progress.advance(surveys.length);
        return surveys;
      },
    );
    return (await Promise.all(batches)).flat();
  } finally {
    await pool.destroy();
  }
}
