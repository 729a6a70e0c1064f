import { checkOutput } from '../checkOutput';
import { namingFile, writeDataset } from '../datasetFile';
import { packContent } from '../packContent';
import { readPlainFile } from '../plain/readPlainFile';

export async function runPack(file: string, { out }: { out: string }): Promise<void> {
  await checkOutput(out, [file]);
  const content = await readPlainFile(file);
  const packed = namingFile(file, () => packContent(content));
  await writeDataset(out, packed);
  console.log(`Packed ${packed.terraceCount} terraces into ${out}`);
}
