import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import { join } from 'node:path';
import {
  createArchiveBytes,
  FIXTURE_PASSPHRASE,
  FIXTURE_PATH,
  flipBit,
  PASSPHRASE,
} from '../support/backupFixtures.js';
import { createTemporaryDirectory } from '../support/teardown.js';

const LARGE_FILES = [{ path: 'files/large.pdf', bytes: new Uint8Array(1_000_000).fill(5) }];

/** Runs the script in a new directory that holds `bytes` as backup.dogear. */
function runScript(
  bytes,
  input,
  { projectDirectory = process.cwd(), directory = createTemporaryDirectory() } = {},
) {
  fs.writeFileSync(join(directory, 'backup.dogear'), bytes);
  const commandArguments = [join(projectDirectory, 'scripts/decrypt-backup.js'), 'backup.dogear', 'output'];
  const result = spawnSync(process.execPath, commandArguments, { cwd: directory, input, encoding: 'utf8' });
  const readOutput = (path) => fs.readFileSync(join(directory, 'output', path));
  return { ...result, readOutput, entryNames: fs.readdirSync(directory) };
}

test('decrypts the fixture from a copy of the project without node_modules', () => {
  const projectDirectory = createTemporaryDirectory();
  for (const name of ['scripts', 'src']) fs.cpSync(name, join(projectDirectory, name), { recursive: true });

  const { readOutput } = runScript(fs.readFileSync(FIXTURE_PATH), FIXTURE_PASSPHRASE, { projectDirectory });

  expect(JSON.parse(readOutput('tables/products.json'))).toMatchObject([
    { name: 'Dishwasher' },
    { name: 'Washing machine' },
  ]);
});

test('writes the original files', async () => {
  const { readOutput } = runScript(await createArchiveBytes({ files: LARGE_FILES }), PASSPHRASE);

  expect(readOutput('files/large.pdf').equals(LARGE_FILES[0].bytes)).toBe(true);
});

test('writes an empty table as an empty array', async () => {
  const { readOutput } = runScript(await createArchiveBytes({ tables: { products: [] } }), PASSPHRASE);

  expect(JSON.parse(readOutput('tables/products.json'))).toEqual([]);
});

test.each(['\n', '\r\n'])('accepts a passphrase that ends in %j', async (lineEnding) => {
  expect(runScript(await createArchiveBytes(), PASSPHRASE + lineEnding).status).toBe(0);
});

test.each([
  ['Cannot decrypt backup', 'wrong passphrase', () => createArchiveBytes()],
  ['no passphrase', '', () => createArchiveBytes()],
  ['is empty', PASSPHRASE, () => ''],
  ['not a Dogear backup', PASSPHRASE, () => '%PDF-1.7'],
  ['is damaged', PASSPHRASE, async () => flipBit(await createArchiveBytes({ files: LARGE_FILES }), 999_000)],
  [
    'unsafe path',
    PASSPHRASE,
    () => createArchiveBytes({ files: [{ path: '../other.txt', bytes: new Uint8Array(1) }] }),
  ],
  ['unsafe path', PASSPHRASE, () => createArchiveBytes({ tables: { '../../other': [] } })],
])('reports %j, exits with 1 and leaves no output', async (expectedMessage, input, createBytes) => {
  expect(runScript(await createBytes(), input)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(expectedMessage),
    entryNames: ['backup.dogear'],
  });
});

test('refuses an output directory that holds files', async () => {
  const directory = createTemporaryDirectory();
  fs.mkdirSync(join(directory, 'output'));
  fs.writeFileSync(join(directory, 'output/notes.txt'), 'keep');

  const { status, readOutput } = runScript(await createArchiveBytes(), PASSPHRASE, { directory });

  expect([status, String(readOutput('notes.txt'))]).toEqual([1, 'keep']);
});

test('prints the usage when an argument is missing', () => {
  expect(spawnSync(process.execPath, ['scripts/decrypt-backup.js'], { encoding: 'utf8' })).toMatchObject({
    status: 2,
    stderr: expect.stringContaining('BACKUP_FILE OUTPUT_DIRECTORY'),
  });
});
