// Imports a directory of manuals through the app's services, asks each question in its manual's scope,
// and writes one JSON line for each question. Progress goes to standard error.

import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join, parse } from 'node:path';
import { parseArgs } from 'node:util';
import { answerQuestion } from '../src/services/answers/answerQuestion.js';
import { formatAnswerText } from '../src/services/answers/formatAnswerText.js';
import { AppError } from '../src/services/errors.js';
import { importManualFile } from '../src/services/manuals/importManualFile.js';
import { getManual } from '../src/services/manuals/manuals.js';
import { addProduct } from '../src/services/products/products.js';
import { describeFile, withNodeLibrary } from './adapters/nodeLibrary.js';

const USAGE = 'Usage: npm run evaluate -- --manuals DIRECTORY --questions FILE.jsonl --output FILE.jsonl';
const MAX_PRODUCT_NAME_LENGTH = 80;
const NO_ANSWER = { found: false, answer: '', citedPages: [], retrievedPages: [] };

function parseOptions() {
  const option = { type: 'string' };
  const { values } = parseArgs({ options: { manuals: option, questions: option, output: option } });
  if (!values.manuals || !values.questions || !values.output) throw new Error(USAGE);
  return values;
}

function parseQuestion(line, location) {
  try {
    const { manual, question } = JSON.parse(line);
    if (typeof manual === 'string' && typeof question === 'string') return { manual, question };
  } catch (error) {
    throw new Error(`${location} is not a JSON object: ${error.message}`, { cause: error });
  }
  throw new Error(`${location} needs the strings "manual" and "question"`);
}

function readQuestions(path) {
  const lines = new TextDecoder().decode(readFileSync(path)).split(/\r\n|\r|\n/);
  return lines.flatMap((line, index) =>
    line.trim() ? [parseQuestion(line, `${path} line ${index + 1}`)] : [],
  );
}

function listFileNames(directory) {
  return readdirSync(directory)
    .filter((name) => !name.startsWith('.') && statSync(join(directory, name)).isFile())
    .sort();
}

async function importManual(context, path) {
  const product = await addProduct(context, { name: parse(path).name.slice(0, MAX_PRODUCT_NAME_LENGTH) });
  try {
    const { id } = await importManualFile(context, { productId: product.id, file: describeFile(path) });
    await context.manualQueue.waitUntilIdle();
    return await getManual(context, id);
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    return { status: 'failed', errorCode: error.code, errorMessage: error.message };
  }
}

async function askQuestion(context, manual, text) {
  try {
    const answer = await answerQuestion(context, { text, productId: manual.productId });
    const citations = answer.passages.flatMap((passage) => passage.citations);
    return {
      found: answer.kind === 'passage' || answer.kind === 'errorCode',
      answer: formatAnswerText(answer),
      citedPages: citations.map((citation) => citation.pageNumber),
      retrievedPages: answer.retrievedChunks.map((chunk) => chunk.pageNumber),
    };
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    console.error(`Question refused: ${error.code} (${error.message})`);
    return NO_ANSWER;
  }
}

async function evaluateQuestions(context, manualDirectory, questions) {
  const manuals = new Map();
  for (const fileName of listFileNames(manualDirectory)) {
    const manual = await importManual(context, join(manualDirectory, fileName));
    const detail = manual.errorCode
      ? `${manual.errorCode}: ${manual.errorMessage}`
      : `${manual.pageCount} pages`;
    console.error(`${fileName}: ${manual.status} (${detail})`);
    manuals.set(fileName, manual);
  }

  const results = [];
  for (const { manual: fileName, question } of questions) {
    if (!manuals.has(fileName)) {
      console.error(`${fileName}: failed (not in ${manualDirectory})`);
      manuals.set(fileName, { status: 'failed' });
    }
    const manual = manuals.get(fileName);
    const result = manual.status === 'ready' ? await askQuestion(context, manual, question) : NO_ANSWER;
    results.push({ manualStatus: manual.status, ...result });
  }
  return results;
}

try {
  const options = parseOptions();
  const questions = readQuestions(options.questions);
  // An unwritable output path fails now, not after minutes of OCR.
  writeFileSync(options.output, '');
  const results = await withNodeLibrary((context) => evaluateQuestions(context, options.manuals, questions));
  writeFileSync(options.output, results.map((result) => `${JSON.stringify(result)}\n`).join(''));
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
