// Decrypts a Dogear backup into JSON and the original files. It needs only Node: no module here imports a package.
import crypto from 'node:crypto';
import fs from 'node:fs';
import { basename, dirname, join, resolve } from 'node:path';
import { createInterface } from 'node:readline';
import { createCipher } from '../src/adapters/cipher.js';
import { openArchive } from '../src/services/backup/format/archiveReader.js';
import { derivePassphraseKey, readHeader } from '../src/services/backup/format/header.js';
import { createYieldControl } from '../src/services/yieldControl.js';
import { createNodeFileStore } from './adapters/fileStore.js';

const USAGE = `Usage: node scripts/decrypt-backup.js BACKUP_FILE OUTPUT_DIRECTORY
Reads the passphrase from standard input. OUTPUT_DIRECTORY must be new or empty.`;

const ERROR_SUMMARIES = {
  BACKUP_WRONG_PASSPHRASE: 'Cannot decrypt backup: wrong passphrase',
  BACKUP_EMPTY: 'The backup file is empty',
  BACKUP_FOREIGN: 'The file is not a Dogear backup',
  BACKUP_DAMAGED: 'The backup is damaged',
  BACKUP_TOO_NEW: 'The backup needs a newer version of this script',
  BACKUP_UNSAFE_PATH: 'The backup contains an unsafe path',
  DISK_FULL: 'The disk is full',
};

function validatePaths(backupPath, outputDirectory) {
  if (!fs.statSync(backupPath, { throwIfNoEntry: false })?.isFile()) {
    throw new Error(`BACKUP_FILE ${backupPath} is not a file`);
  }
  if (!fs.existsSync(dirname(outputDirectory))) {
    throw new Error(`the parent of OUTPUT_DIRECTORY ${outputDirectory} does not exist`);
  }
  if (fs.existsSync(outputDirectory) && fs.readdirSync(outputDirectory).length > 0) {
    throw new Error(`OUTPUT_DIRECTORY ${outputDirectory} is not empty`);
  }
}

/** Returns the first line of standard input. With no `output` stream, a terminal does not echo it. */
async function readPassphrase() {
  const terminal = Boolean(process.stdin.isTTY);
  if (terminal) process.stderr.write('Passphrase (hidden), then Enter:\n');
  const lines = createInterface({ input: process.stdin, terminal });
  const { value: line } = await lines[Symbol.asyncIterator]().next();
  lines.close();
  if (!line) throw new Error('standard input holds no passphrase');
  return line;
}

/** Writes manifest.json, a JSON array for each table in tables/, and the original files in files/. */
async function extractArchive({ manifest, readEntries }, directory) {
  const outputStore = createNodeFileStore(directory);
  const appendText = (path, text) => outputStore.appendBytes(path, Buffer.from(text));
  const tableNames = Object.keys(manifest.rowCounts);
  const startedTables = new Set();

  await appendText('manifest.json', `${JSON.stringify(manifest, null, 2)}\n`);
  for (const table of tableNames) await appendText(`tables/${table}.json`, '[');
  await readEntries({
    async onRows(table, rows) {
      for (const row of rows) {
        const separator = startedTables.has(table) ? ',' : '';
        startedTables.add(table);
        await appendText(`tables/${table}.json`, `${separator}\n${JSON.stringify(row, null, 2)}`);
      }
    },
    onFileBytes: outputStore.appendBytes,
    // Signal handlers run only when the event loop does.
    onProgress: createYieldControl(),
  });
  for (const table of tableNames) await appendText(`tables/${table}.json`, '\n]\n');
}

async function decryptBackup(backupPath, outputDirectory) {
  validatePaths(backupPath, outputDirectory);
  const adapters = { cipher: createCipher(crypto), fileStore: createNodeFileStore(dirname(backupPath)) };
  const header = await readHeader(adapters, basename(backupPath));
  const passphraseKey = await derivePassphraseKey(adapters.cipher, await readPassphrase(), header);
  const archive = await openArchive(adapters, basename(backupPath), passphraseKey);

  // The output appears by one rename after the last chunk is authenticated, so a failure leaves none.
  const stagingDirectory = fs.mkdtempSync(join(dirname(outputDirectory), '.dogear-decrypt-'));
  process.on('exit', () => fs.rmSync(stagingDirectory, { recursive: true, force: true }));
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit(1));
  await extractArchive(archive, stagingDirectory);
  if (fs.existsSync(outputDirectory)) fs.rmdirSync(outputDirectory);
  fs.renameSync(stagingDirectory, outputDirectory);
  console.log(`Decrypted the backup of ${archive.manifest.createdAt} into ${outputDirectory}`);
}

const commandArguments = process.argv.slice(2);
if (commandArguments.includes('--help')) {
  console.log(USAGE);
} else if (commandArguments.length !== 2) {
  console.error(USAGE);
  process.exitCode = 2;
} else {
  await decryptBackup(...commandArguments.map((path) => resolve(path))).catch((error) => {
    const summary = ERROR_SUMMARIES[error.code];
    console.error(summary ? `${summary} (${error.message})` : `Error: ${error.message}`);
    process.exitCode = 1;
  });
}
