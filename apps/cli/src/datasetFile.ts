import { DatasetError, openDataset, type Dataset, type PackedDataset } from '@sunny/terraces';
import { readJsonFile } from './readJsonFile';
import { UserError } from './UserError';
import { writeWhole } from './writeWhole';

/** Runs work on a file's content, and puts the file's name before any DatasetError. */
export function namingFile<Result>(file: string, work: () => Result): Result {
  try {
    return work();
  } catch (error) {
    if (error instanceof DatasetError) throw new UserError(`${file}: ${error.message}`);
    throw error;
  }
}

/** Opens a dataset and asks it something. Only the cells that the query touches are decoded. */
export async function queryDataset<Result>(
  file: string,
  query: (dataset: Dataset, json: unknown) => Result,
): Promise<Result> {
  const json = await readJsonFile(file);
  return namingFile(file, () => query(openDataset(json), json));
}

/** Decodes every cell, so that damage shows before there is any output. */
export const readDataset = (file: string) =>
  queryDataset(file, (dataset, json) => {
    dataset.all();
    return { dataset, json };
  });

export const isDataset = (file: string) => readDataset(file).then(Boolean, () => false);

export function writeDataset(file: string, packed: PackedDataset): Promise<void> {
  return writeWhole(file, JSON.stringify(packed));
}
