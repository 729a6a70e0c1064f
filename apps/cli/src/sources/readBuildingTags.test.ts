import { expect, it } from 'vitest';
import { readBuildingTags } from './readBuildingTags';

it.each([
  [12.5, 12.5],
  ['12.5', 12.5],
  [' 12,5 M ', 12.5],
  ['12.5m', 12.5],
  ['100 ft', 30.48],
  ['9;12.5', 12.5],
  ['', undefined],
  ['hoog', undefined],
  ['12 verdiepingen', undefined],
  [-3, undefined],
  [1250, undefined],
  [null, undefined],
  [[12], undefined],
])('reads the height %j as %j', (height, heightM) => {
  expect(readBuildingTags({ height }).heightM).toBe(heightM);
});

it('reads storeys, and ground below sea level but not a "no data" value', () => {
  expect(readBuildingTags({ 'building:levels': '4', ground: '-4,2' })).toEqual({
    storeys: 4,
    groundM: -4.2,
  });
  expect(readBuildingTags({ ground: -9999 }).groundM).toBeUndefined();
});

it.each([{ building: 'No' }, { building: 'parking', location: 'underground' }])(
  'leaves out %j',
  (tags) => {
    expect(readBuildingTags(tags)).toBeUndefined();
  },
);
