import type { DownloadReport } from './types';

export function formatDownloadReport({ area, out, counts, traffic }: DownloadReport): string {
  const row = (label: string, count: number) =>
    `  ${label.padEnd(28)}${count.toLocaleString('en').padStart(10)}`;
  return [
    `Downloaded ${area} to ${out}`,
    'Features',
    ...[...counts].map(([layer, count]) => row(layer, count)),
    traffic.size > 0 ? 'Requests' : 'Everything came from the cache. Use --refresh to ask again.',
    ...[...traffic].map(
      ([name, { requests, bytes }]) => `${row(name, requests)}  ${(bytes / 1e6).toFixed(1)} MB`,
    ),
  ].join('\n');
}
