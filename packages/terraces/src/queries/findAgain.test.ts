import { expect, test } from 'vitest';
import { AMSTERDAM, findAgain } from '..';
import { makeDataset, makeTerrace } from '../testing';

const SAVED = { terraceId: 'old', name: "Café 't Smalle", ...AMSTERDAM };
const moved = (id, name, northM) =>
  makeTerrace({ id, name, lat: AMSTERDAM.lat + northM / 111_320 });
const foundAmong = (...terraces) => findAgain(makeDataset(terraces), SAVED)?.id;

test('the id wins, even after a new name and a move', () => {
  expect(foundAmong(moved('old', 'Brede', 900), moved('new', SAVED.name, 0))).toBe('old');
});

test('with a new id it is the nearest of that name, however spelled', () => {
  const terraces = [
    moved('a', 'Buren', 0),
    moved('b', SAVED.name, -90),
    moved('c', 'CAFE ’T SMALLE', 40),
  ];
  expect(foundAmong(...terraces)).toBe('c');
});

test('a namesake in another street and a neighbour are not it', () => {
  expect(foundAmong(moved('a', 'Buren', 0), moved('b', SAVED.name, 400))).toBeUndefined();
});
