import { expect, test } from 'vitest';
import { safeWebsite } from '.';

test.each([
  ['https://cafe.example/menu?a=1#b', 'https://cafe.example/menu?a=1#b'],
  [' HTTP://café.example:8080\n', 'http://café.example:8080'],
  ['https://social.example/@cafe', 'https://social.example/@cafe'],
])('%j may be opened', (text, address) => {
  expect(safeWebsite(text)).toBe(address);
});

test.each([
  'javascript:alert(1)//https://x.example',
  'data:text/html,<p>',
  'intent://x#Intent;end',
  'file:///notes.txt',
  '//cafe.example',
  'cafe.example',
  'https://',
  'https://bank.example@other.example',
  'https://cafe.example\\@other.example',
  'https://cafe.example/\u0000',
  'https://cafe.example/a\nb',
  `https://cafe.example/${'x'.repeat(2000)}`,
  undefined,
])('an unsafe address is refused (%#)', (text) => {
  expect(safeWebsite(text)).toBeUndefined();
});
