import { MultiBar, Presets, type SingleBar } from 'cli-progress';
import type { Progress } from './Progress';

const LOG_INTERVAL_MS = 10_000;

/** Runs a job with progress on standard error: a bar in a terminal, now and then a line in a log. */
export async function withProgress<Result>(
  job: (progress: Progress) => Promise<Result>,
): Promise<Result> {
  const stream = process.stderr;
  let running: { bars: MultiBar; bar: SingleBar } | undefined;

  const progress: Progress = {
    step(label, total) {
      progress.done();
      if (!total) return progress.note(label);
      const bars = new MultiBar(
        {
          stream,
          format: '{label} {bar} {percentage}%, {eta_formatted} left',
          barsize: 24,
          etaBuffer: 200,
          noTTYOutput: true,
          notTTYSchedule: LOG_INTERVAL_MS,
        },
        Presets.shades_classic,
      );
      running = { bars, bar: bars.create(total, 0, { label }) };
    },
    advance(amount = 1) {
      running?.bar.increment(amount);
    },
    note(text) {
      if (running && stream.isTTY) running.bars.log(`${text}\n`);
      else stream.write(`${text}\n`);
    },
    done() {
      running?.bars.stop();
      running = undefined;
    },
  };

  try {
    return await job(progress);
  } finally {
    progress.done();
  }
}
