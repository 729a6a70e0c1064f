import type { TimelineRequest, WidgetTimeline } from '@sunny/widget';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

interface Options {
  /** The phone's time zone. */
  readonly timeZone?: string;
  /** Called each millisecond with the engine's process id, and once more when it has answered. */
  readonly watch?: (pid: number) => void;
}

/** Runs the files that writeWidgetFiles wrote in JavaScriptCore, without JIT as on a phone. */
export async function runInJsc(folder: string, request: TimelineRequest, options: Options = {}) {
  const host = fileURLToPath(new URL('./jscHost.js', import.meta.url));
  // The shell reads its arguments as Latin-1.
  const encoded = encodeURIComponent(JSON.stringify(request));
  const jsc = spawn('jsc', ['--useJIT=false', host, '--', folder, encoded], {
    env: { ...process.env, TZ: options.timeZone ?? 'Europe/Amsterdam' },
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  await once(jsc, 'spawn').catch((cause: unknown) => {
    throw new Error('Cannot start jsc. Debian has it in libjavascriptcoregtk-4.0-bin.', { cause });
  });

  const watch = () => jsc.exitCode === null && jsc.pid && options.watch?.(jsc.pid);
  const timer = setInterval(watch, 1);
  const lines: string[] = [];
  for await (const line of createInterface(jsc.stdout)) {
    if (lines.push(line) === 2) break;
  }
  clearInterval(timer);
  watch();
  jsc.stdin.end();

  const [timeline = '', filesRead = ''] = lines;
  if (!timeline.startsWith('{')) throw new Error(`The widget's script failed: ${timeline}`);
  return {
    timeline: JSON.parse(timeline) as WidgetTimeline,
    filesRead: JSON.parse(filesRead) as string[],
  };
}
