import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT_DIRECTORY } from './expoCommands.js';

const DEVELOPMENT_DIRECTORIES = ['dev', 'test', 'scripts'];
// The entry and pdf.js's worker, whose presence shows that the app's and the DOM component's maps were both read.
const REQUIRED_SOURCES = ['/index.js', '/node_modules/pdfjs-dist/legacy/build/pdf.worker.mjs'];
const PDF_DATA_DIRECTORIES = ['cmaps', 'standard_fonts', 'wasm'];
const PDF_DATA_FILE_PATTERN = /\.(bcmap|pfb|ttf|wasm)$/;

const readJson = (path) => JSON.parse(readFileSync(path, 'utf8'));

/** Returns the path of every bundled module, relative to the project and with a leading slash. */
function listSources(exportDirectory) {
  return readdirSync(exportDirectory, { recursive: true })
    .filter((path) => path.endsWith('.map'))
    .flatMap((path) => readJson(join(exportDirectory, path)).sources);
}

export function checkSources(sources, developmentPackages) {
  const forbiddenPrefixes = [
    ...DEVELOPMENT_DIRECTORIES.map((directory) => `/${directory}/`),
    ...developmentPackages.map((name) => `/node_modules/${name}/`),
  ];
  return [
    ...sources
      .filter((source) => forbiddenPrefixes.some((prefix) => source.startsWith(prefix)))
      .map((source) => `development code is bundled: ${source}`),
    ...REQUIRED_SOURCES.filter((source) => !sources.includes(source)).map(
      (source) => `not bundled: ${source}`,
    ),
  ];
}

// An exported asset is named after the MD5 hash of its content.
function checkPdfDataFiles(exportDirectory) {
  const isExported = (path) =>
    existsSync(join(exportDirectory, 'assets', createHash('md5').update(readFileSync(path)).digest('hex')));
  return PDF_DATA_DIRECTORIES.map((name) => join(ROOT_DIRECTORY, 'node_modules/pdfjs-dist', name))
    .flatMap((directory) => readdirSync(directory).map((fileName) => join(directory, fileName)))
    .filter((path) => PDF_DATA_FILE_PATTERN.test(path) && !isExported(path))
    .map((path) => `pdf.js data file is not packaged: ${path}`);
}

export function checkBundle(exportDirectory) {
  const { devDependencies } = readJson(join(ROOT_DIRECTORY, 'package.json'));
  return [
    ...checkSources(listSources(exportDirectory), Object.keys(devDependencies)),
    ...checkPdfDataFiles(exportDirectory),
  ];
}
