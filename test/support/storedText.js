import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

/** Returns the names of the files under `directory` whose bytes contain `text`, ignoring case. */
export function findFilesContaining(directory, text) {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .filter((entry) =>
      readFileSync(join(entry.parentPath, entry.name), 'latin1').toLowerCase().includes(text),
    )
    .map((entry) => entry.name);
}
