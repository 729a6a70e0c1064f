import { makeDataset, makeTerrace } from '@sunny/terraces/testing';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  formatSharedState,
  isAlreadyShared,
  parseSharedState,
  takeSnapshot,
  timelineFromShared,
} from '.';
import version1 from '../test/shared-state-v1.json';
import { NOON, sharedStateOf } from '../test/sharedStateOf';

const dataset = makeDataset([makeTerrace({ name: '"<b>☀️</b>\\' })]);
const state = sharedStateOf(dataset);
const text = formatSharedState(state);

test('shared state comes back as it was written', () => {
  expect(parseSharedState(text)).toEqual(state);
});

test('what version 1.0 of the app wrote can be read', () => {
  const { version, ...fields } = version1;
  expect(parseSharedState(JSON.stringify(version1))).toEqual(fields);
});

test('a later snapshot of the same answer is no change, and anything else is', () => {
  const later = takeSnapshot(dataset, state.location, NOON + 60_000);
  expect(isAlreadyShared(text, { ...state, snapshot: later })).toBe(true);
  expect(isAlreadyShared(text, { ...state, language: 'nl' })).toBe(false);
  expect(isAlreadyShared(text, { ...state, snapshot: { ...later, sunUntil: '13:00' } })).toBe(
    false,
  );
  expect(isAlreadyShared(text, sharedStateOf(dataset, { location: null }))).toBe(false);
  expect(isAlreadyShared(null, state)).toBe(false);
  expect(isAlreadyShared('{"version":2}', state)).toBe(false);
});

test('tomorrow’s snapshot is a change, even with the same terrace and time', () => {
  const tomorrow = { ...state.snapshot, computedAt: '2027-06-22T10:00:00.000Z' };
  expect(isAlreadyShared(text, { ...state, snapshot: tomorrow })).toBe(false);
});

test('whatever is stored, with or without terraces, the widget has something to draw', () => {
  const spliced = fc
    .tuple(fc.nat(text.length), fc.nat(6), fc.string({ maxLength: 3 }))
    .map(([at, count, put]) => text.slice(0, at) + put + text.slice(at + count));
  const withField = fc
    .tuple(
      fc.constantFrom('location', 'snapshot'),
      fc.nat(),
      fc.oneof(fc.jsonValue(), fc.double(), fc.constant('99:99')),
    )
    .map(([part, at, value]) => {
      const keys = Object.keys(state[part]);
      return formatSharedState({
        ...state,
        [part]: { ...state[part], [keys[at % keys.length]]: value },
      });
    });
  const lost = () => {
    throw new Error('A cell is missing');
  };
  fc.assert(
    fc.property(
      fc.oneof(spliced, withField, fc.json()),
      fc.constantFrom(() => dataset, lost),
      (shared, open) => {
        const request = {
          shared,
          nowMs: NOON,
          rowCount: 3,
          language: 'en',
          isPresentOnly: true,
        } as const;
        const { entries, reloadAtMs } = timelineFromShared(request, open);
        expect(entries[0]).toMatchObject({ atMs: NOON, headline: expect.stringMatching(/\w/) });
        expect(entries.at(-1).rows).toEqual([]);
        expect(entries.at(-1).atMs).toBeLessThanOrEqual(NOON + 12 * 3_600_000);
        expect(reloadAtMs).toBeGreaterThanOrEqual(NOON + 15 * 60_000);
      },
    ),
    { seed: 1, numRuns: 2000 },
  );
});
