import { FileFault } from './faults';
import { MAX_FEATURE_CHARS } from './limits';

/** Takes a file's text piece by piece, and hands on each feature as soon as it is whole. */
export interface Parser {
  /** A piece of one line, without the line feed. */
  write(text: string): void;
  endLine(): void;
  end(): void;
}

export function checkFeatureSize(chars: number): void {
  if (chars > MAX_FEATURE_CHARS) {
    throw new FileFault(`a feature is larger than ${MAX_FEATURE_CHARS / 1e6} MB`);
  }
}
