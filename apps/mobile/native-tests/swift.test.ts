// No Swift compiler for iOS runs on Linux. This checks what can be checked without one.
import { SHARED_STATE_KEY, widgetColors } from '@sunny/widget';
import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { beforeAll, expect, it } from 'vitest';
import { Language, Parser } from 'web-tree-sitter';

const TARGET = new URL('../targets/widget/', import.meta.url);
const source = (name: string) => readFileSync(new URL(name, TARGET), 'utf8');
const swiftFiles = readdirSync(TARGET).filter((name) => name.endsWith('.swift'));

let parser: Parser;
beforeAll(async () => {
  await Parser.init();
  const grammar = createRequire(import.meta.url).resolve(
    '@repomix/tree-sitter-wasms/out/tree-sitter-swift.wasm',
  );
  parser = new Parser().setLanguage(await Language.load(grammar));
});

// This grammar does not know `if #available`, though swiftc does.
const hasError = (swift: string) =>
  parser.parse(swift.replace('#available(iOS 17.0, *)', 'true')).rootNode.hasError;

it.each(swiftFiles)('%s is well-formed, and would not be without its last brace', (name) => {
  expect(hasError(source(name))).toBe(false);
  expect(hasError(source(name).replace(/}\s*$/, ''))).toBe(true);
});

it('decodes exactly the fields that the script writes', () => {
  const types = source('../../../../packages/widget/src/types.ts');
  const written = [...types.matchAll(/^ {2}readonly (\w+): (.*);/gm)].map(
    ([, name, type]) => name + (type.endsWith('| null') ? '?' : ''),
  );
  const decoded = [...source('Model.swift').matchAll(/^ {2}let (\w+): .*?(\??)$/gm)].map(
    ([, name, optional]) => name + optional,
  );
  expect(decoded).toEqual(written);
  expect(decoded).toContain('mark?');
});

it('reads the key that the app writes, and has the preview’s colours', () => {
  expect(source('TimelineScript.swift')).toContain(`string(forKey: "${SHARED_STATE_KEY}")`);
  for (const [name, hex] of Object.entries(widgetColors)) {
    expect(source('Look.swift')).toContain(`let ${name} = color(0x${hex.slice(1)})`);
  }
});
