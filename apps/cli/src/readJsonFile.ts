import { readFile, stat } from 'node:fs/promises';
import { fileError } from './fileError';
import { UserError } from './UserError';

/** Over ten times the national dataset in its plain form, and below V8's longest string. */
const MAX_FILE_MB = 400;

/** Reads UTF-8 JSON, with or without a byte order mark. Another encoding is refused, not garbled. */
export async function readJsonFile(file: string): Promise<unknown> {
  let content: string;
  try {
    if ((await stat(file)).size > MAX_FILE_MB * 1e6) {
      throw new Error(`it is larger than ${MAX_FILE_MB} MB`);
    }
    content = new TextDecoder('utf-8', { fatal: true }).decode(await readFile(file));
  } catch (error) {
    throw fileError('read', file, error);
  }
  try {
    return JSON.parse(content);
  } catch (error) {
    throw new UserError(`${file} is not valid JSON: ${(error as Error).message}`);
  }
}
