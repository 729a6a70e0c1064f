import { expect, test } from 'vitest';
import { openDataset } from '..';
import stored from '../../test/dataset-v1.json';
import { INFO, TERRACES } from '../../test/formatOneContent';

test('a file that release 1.0.0 wrote opens to the same terraces', () => {
  const dataset = openDataset(stored);
  expect(dataset.info).toEqual(INFO);
  expect(dataset.all()).toEqual(TERRACES);
});
