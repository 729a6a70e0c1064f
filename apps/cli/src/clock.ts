/** Epoch milliseconds. The only place where the command line reads the clock. */
export function currentTime(): number {
  return Date.now();
}
