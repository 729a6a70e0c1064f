import { makeDataset } from '@sunny/terraces/testing';
import { fakeStorage } from '../../test/fakes/fakeStorage';
import { favouriteIds, flush, star, startStore } from '../../test/startStore';
import { setClock } from '../../test/time';
import { PARK, QUAY, SQUARE } from '../../test/town';
import { keepFavouritesLinked } from './keepFavouritesLinked';

const RENUMBERED = { ...SQUARE, id: 'node/7', lat: 52.37414 };

async function startWith(terraces) {
  const store = await startStore();
  keepFavouritesLinked(store, makeDataset(terraces));
  await flush();
  return store;
}

beforeEach(async () => {
  setClock('2027-06-21 13:00');
  await star(await startStore(), SQUARE, QUAY);
});

test('a terrace with a new id, a few metres on, keeps its star and its place in the list', async () => {
  await startWith([RENUMBERED, QUAY]);
  expect((await startStore()).getState().favourites.items).toMatchObject([
    { terraceId: 'quay' },
    { terraceId: 'node/7', lat: 52.37414 },
  ]);
});

test('a terrace that is dropped stays stored, and is found when it returns', async () => {
  expect(favouriteIds(await startWith([PARK]))).toEqual(['quay', 'square']);
  expect(favouriteIds(await startWith([RENUMBERED]))).toEqual(['quay', 'node/7']);
});

test('two favourites that turn out to be one terrace become one', async () => {
  await star(await startStore(), RENUMBERED);
  expect(favouriteIds(await startWith([RENUMBERED, QUAY]))).toEqual(['node/7', 'quay']);
});

test.each([0, 1, 2])('a restart after %i writes of the move loses nothing', async (writes) => {
  fakeStorage.writesLeft = writes;
  await startWith([RENUMBERED, QUAY]);
  fakeStorage.writesLeft = Infinity;
  expect(favouriteIds(await startWith([RENUMBERED, QUAY]))).toEqual(['quay', 'node/7']);
});

test('full storage keeps the old record until the new one is written', async () => {
  fakeStorage.fault = 'full';
  await startWith([RENUMBERED, QUAY]);
  expect(favouriteIds(await startStore())).toEqual(['quay', 'square']);
});
