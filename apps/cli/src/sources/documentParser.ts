import { JSONParser, TokenizerError, TokenParserError } from '@streamparser/json';
import { FileFault } from './faults';
import { MAX_NESTING } from './limits';
import { checkFeatureSize, type Parser } from './Parser';

/** For .geojson: FeatureCollections or bare features, in any layout, one feature in memory. */
export function documentParser(onFeature: (value: unknown) => void): Parser {
  const parser = new JSONParser({ separator: '' });
  let featureChars = 0;

  parser.onValue = ({ value, key, parent, stack }) => {
    if (stack.length > MAX_NESTING) throw new FileFault(`nested over ${MAX_NESTING} deep`);
    if (stack.length === 2 && stack[1]?.key === 'features' && Array.isArray(parent)) {
      parent.pop();
    } else if (key !== undefined || isCollection(value)) {
      return;
    }
    featureChars = 0;
    onFeature(value);
  };

  function wording(problem: (message: string) => string, parse: () => void): void {
    try {
      parse();
    } catch (error) {
      if (!(error instanceof TokenizerError || error instanceof TokenParserError)) throw error;
      throw new FileFault(`not valid JSON (${problem(error.message)})`);
    }
  }

  function write(text: string): void {
    checkFeatureSize((featureChars += text.length));
    // The rest of the parser's message is about its own state.
    wording(
      (message) => message.replace(/ (at chunk|at position|in state).*/s, ''),
      () => parser.write(text),
    );
  }

  return {
    write,
    endLine: () => write('\n'),
    end: () =>
      wording(
        () => 'the file ends too early',
        () => parser.end(),
      ),
  };
}

const isCollection = (value: unknown): boolean =>
  Array.isArray((value as { features?: unknown } | null)?.features);
