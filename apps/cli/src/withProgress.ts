import { Presets, SingleBar } from 'cli-progress';
import type { Progress } from './Progress';

const CLEAR_LINE = '\r\x1b[K';

const BAR = {
  format: '{label} {bar} {percentage}%, {eta_formatted} left',
  barsize: 24,
  etaBuffer: 200,
  // The default switches wrapping off in the terminal, which then stays off after Ctrl-C.
  linewrap: true,
  forceRedraw: true,
  noTTYOutput: true,
  notTTYSchedule: 10_000,
};

/** Runs a job with progress on standard error: a bar in a terminal, now and then a line in a log. */
export async function withProgress<Result>(
  job: (progress: Progress) => Promise<Result>,
): Promise<Result> {
  let bar: SingleBar | undefined;

  const progress: Progress = {
    step(label, total) {
      progress.done();
      if (!total) return progress.note(label);
      bar = new SingleBar(BAR, Presets.shades_classic);
      bar.start(total, 0, { label });
    },
    advance(amount = 1) {
      bar?.increment(amount);
    },
    note(text) {
      console.error(bar && process.stderr.isTTY ? `${CLEAR_LINE}${text}` : text);
    },
    done() {
      bar?.stop();
      bar = undefined;
    },
  };

  try {
    return await job(progress);
  } finally {
    progress.done();
  }
}
