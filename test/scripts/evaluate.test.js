import { spawnSync } from 'node:child_process';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { ENGLISH_PAGE } from '../fixtures/pageTexts.js';
import { createPdf } from '../fixtures/pdfFiles.js';
import { createTemporaryDirectory } from '../support/teardown.js';

async function runEvaluation(questionLines) {
  const directory = createTemporaryDirectory();
  const [manuals, questions, output] = ['manuals', 'questions.jsonl', 'results.jsonl'].map((name) =>
    join(directory, name),
  );
  mkdirSync(manuals);
  writeFileSync(
    join(manuals, 'washer.pdf'),
    await createPdf([{ text: ENGLISH_PAGE }, { text: 'E5: drain blocked' }]),
  );
  writeFileSync(join(manuals, 'empty.pdf'), '');
  writeFileSync(questions, questionLines.join('\n'));
  const options = ['--manuals', manuals, '--questions', questions, '--output', output];
  const { status, stderr } = spawnSync(process.execPath, ['scripts/evaluate.js', ...options], {
    encoding: 'utf8',
  });
  const readResults = () =>
    readFileSync(output, 'utf8')
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line));
  return { status, stderr, readResults };
}

test('writes one complete line for each question, in order, even where the import failed', async () => {
  const questions = ['empty.pdf', 'washer.pdf', 'absent.pdf'].map((manual) =>
    JSON.stringify({ manual, question: 'What does E5 mean?' }),
  );
  const failedResult = {
    manualStatus: 'failed',
    found: false,
    answer: '',
    citedPages: [],
    retrievedPages: [],
  };

  const { readResults } = await runEvaluation(questions);

  expect(readResults()).toEqual([
    failedResult,
    {
      manualStatus: 'ready',
      found: true,
      answer: expect.stringContaining('drain blocked'),
      citedPages: [2],
      retrievedPages: [2],
    },
    failedResult,
  ]);
});

test('names the line of a malformed question', async () => {
  expect(await runEvaluation(['', '{"manual":"washer.pdf"}'])).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('line 2'),
  });
});
