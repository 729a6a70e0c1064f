import { FileFault } from './faults';
import { checkFeatureSize, type Parser } from './Parser';

const RECORD_SEPARATOR = '\x1e';

/**
 * For .geojsonl and .geojsonseq: a feature a line, with or without RFC 8142's separator. A feature
 * may also be indented over several lines, as jq prints it.
 */
export function lineParser(onFeature: (value: unknown) => void): Parser {
  let line = '';
  /** The earlier lines of an indented feature. */
  let opening = '';

  function endLine(): void {
    const text = line.startsWith(RECORD_SEPARATOR) ? line.slice(1) : line;
    line = '';
    const continues = opening ? !text.startsWith('}') : text.trim() === '{';
    if (continues) opening += `${text}\n`;
    else parse(text);
  }

  function parse(lastLine: string): void {
    const text = (opening + lastLine).trim();
    opening = '';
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
      checkFeatureSize(opening.length + line.length);
    },
    endLine,
    end() {
      endLine();
      parse('');
    },
  };
}
