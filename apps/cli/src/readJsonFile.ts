import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { text } from 'node:stream/consumers';
import { fileError } from './fileError';
import { UserError } from './UserError';

/** Over ten times the national dataset in its plain form, and below V8's longest string. */
const MAX_FILE_MB = 400;

/** Reads UTF-8 JSON, with or without a byte order mark. */
export async function readJsonFile(file: string): Promise<unknown> {
  let content: string;
  try {
    if ((await stat(file)).size > MAX_FILE_MB * 1e6) {
      throw new Error(`it is larger than ${MAX_FILE_MB} MB`);
    }
    content = await text(createReadStream(file));
  } catch (error) {
    throw fileError('read', file, error);
  }
  try {
    return JSON.parse(content);
  } catch (error) {
    throw new UserError(`${file} is not valid JSON: ${(error as Error).message}`);
  }
}
