import { JSONParser, TokenizerError, TokenParserError, TokenType } from '@streamparser/json';
import { FileFault } from './faults';
import { MAX_NESTING } from './limits';
import { checkFeatureSize, type Parser } from './Parser';

/** For .geojson: FeatureCollections or bare features, in any layout, one feature in memory. */
export function documentParser(onFeature: (value: unknown) => void): Parser {
  const parser = new JSONParser({ separator: '' });
  let featureChars = 0;
  let depth = 0;

  parser.onToken = ({ token }) => {
    if (token === TokenType.RIGHT_BRACE || token === TokenType.RIGHT_BRACKET) depth--;
    if (token === TokenType.LEFT_BRACE || token === TokenType.LEFT_BRACKET) depth++;
    if (depth > MAX_NESTING) throw new FileFault(`nested more than ${MAX_NESTING} deep`);
  };

  parser.onValue = ({ value, key, parent, stack }) => {
    if (stack.length === 2 && stack[1]?.key === 'features' && Array.isArray(parent)) {
      parent.pop();
    } else if (key !== undefined || isCollection(value)) {
      return;
    }
    featureChars = 0;
    onFeature(value);
  };

  function write(text: string): void {
    checkFeatureSize((featureChars += text.length));
    try {
      parser.write(text);
    } catch (error) {
      if (!(error instanceof TokenizerError || error instanceof TokenParserError)) throw error;
      // The rest of the parser's message is about its own state.
      const cause = error.message.replace(/ (at chunk|at position|in state).*/s, '');
      throw new FileFault(`not valid JSON (${cause})`);
    }
  }

  function end(): void {
    try {
      parser.end();
    } catch {
      throw new FileFault('not valid JSON (the file ends too early)');
    }
  }

  return { write, endLine: () => write('\n'), end };
}

const isCollection = (value: unknown): boolean =>
  Array.isArray((value as { features?: unknown } | null)?.features);
