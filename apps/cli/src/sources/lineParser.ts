import { FileFault } from './faults';
import { checkFeatureSize, type Parser } from './Parser';

const RECORD_SEPARATOR = '\x1e';

/** For .geojsonl and .geojsonseq: a feature a line, with or without RFC 8142's separator. */
export function lineParser(onFeature: (value: unknown) => void): Parser {
  let line = '';

  function endLine(): void {
    const text = (line.startsWith(RECORD_SEPARATOR) ? line.slice(1) : line).trim();
    line = '';
    if (!text) return;
    let value: { features?: unknown } | null;
    try {
      value = JSON.parse(text);
    } catch (error) {
      throw new FileFault(`not valid JSON (${(error as Error).message})`);
    }
    if (Array.isArray(value?.features)) value.features.forEach((feature) => onFeature(feature));
    else onFeature(value);
  }

  return {
    write(text) {
      line += text;
      checkFeatureSize(line.length);
    },
    endLine,
    end: endLine,
  };
}
