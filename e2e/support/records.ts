import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { TEST_DATABASE_NAME } from './settings';
import { ROOT_DIRECTORY } from '../../dev/scripts/environment';

/** Returns what one of the server's recording stand-ins has written, oldest first. */
export async function readRecords<Item>(fileName: string): Promise<Item[]> {
  const file = path.join(ROOT_DIRECTORY, 'dev', '.data', TEST_DATABASE_NAME, fileName);
  const text = existsSync(file) ? await readFile(file, 'utf8') : '';
  // The last part is empty, or a line that the server is still writing.
  const lines = text.split('\n').slice(0, -1);
  return lines.map((line) => JSON.parse(line));
}
