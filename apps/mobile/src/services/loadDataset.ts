/** The phone app bundles its dataset. It is required here so that the first screen comes first. */
export async function loadDataset(): Promise<unknown> {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require('../../generated/dataset.json');
}
