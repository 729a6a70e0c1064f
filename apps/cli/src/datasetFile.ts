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

/** Cells are decoded on first use, so this decodes them all: damage shows before any output. */
export async function readDataset(file: string): Promise<{ dataset: Dataset; json: unknown }> {
  const json = await readJsonFile(file);
  return namingFile(file, () => {
    const dataset = openDataset(json);
    dataset.all();
    return { dataset, json };
  });
}

export const isDataset = (file: string) => readDataset(file).then(Boolean, () => false);

export function writeDataset(file: string, packed: PackedDataset): Promise<void> {
  return writeWhole(file, JSON.stringify(packed));
}
