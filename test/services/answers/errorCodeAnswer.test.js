import fc from 'fast-check';
import { answerErrorCodeQuestion, listErrorCodes } from '../../../src/services/answers/errorCodeAnswer.js';
import { deleteManual } from '../../../src/services/manuals/manuals.js';
import { addProduct } from '../../../src/services/products/products.js';
import { createLayout, placeTable, placeTitle } from '../../support/pageLayouts.js';
import { openTestLibrary } from '../../support/testLibrary.js';
import { addReadyManual } from '../../support/testManuals.js';

const CODES = [
  'E5',
  'E51',
  '4C',
  '4C2',
  'E:61-03',
  'F8 E1',
  'F.28',
  'OE',
  'dE',
  'LE',
  'Err 3',
  '161',
  'i20',
  'End',
];

function createCodePage(codes) {
  const rows = codes.map((code) => [code, 'A part has stopped working.', 'Switch off and call the dealer.']);
  const table = placeTable([['Error code', 'Cause', 'Remedy'], ...rows], { widths: [90, 170, 200] });
  return createLayout(placeTitle('Troubleshooting'), table);
}

async function addProductWithManual(context, name, pages) {
  const product = await addProduct(context, { name });
  return addReadyManual(context, { productId: product.id, pages });
}

async function openLibraryWithPages(...pages) {
  const context = await openTestLibrary();
  const manual = await addProductWithManual(context, 'Washer', pages);
  const askQuestion = (text) => answerErrorCodeQuestion(context, { text, productIds: [manual.productId] });
  return { context, manual, askQuestion };
}

/** Returns, for each question, the answered code, or the answer's kind, or null. */
async function askQuestions(questions) {
  const { askQuestion } = await openLibraryWithPages(
    createCodePage(CODES),
    'Power levels\nChoose P80 for soup and ECO for small loads.\nPress F1 to open the menu.',
  );
  const outcomes = {};
  for (const question of questions) {
    const answer = await askQuestion(question);
    outcomes[question] = answer && (answer.passages[0]?.code ?? answer.kind);
  }
  return outcomes;
}

function mapToOutcome(questions, outcome) {
  return Object.fromEntries(questions.map((question) => [question, outcome]));
}

test.each([
  [
    'E5',
    [
      'e5',
      'E-05',
      'E:5',
      'showing E 5',
      'e05?',
      'What does E5 mean?',
      'errorE5',
      'Ｅ５',
      'ما معنى E٥',
      'E5是什么',
      'error 5',
      'Fehler E5',
      "qu'est-ce que l'erreur e5",
      'e5 and it will not drain',
      'E5 2 times today',
      'I get an E5 error on my WX200',
      'it shows e - 5',
      'E5-error',
      'Err5',
    ],
  ],
  ['E51', ['E51', 'e 51', 'e-051']],
  ['4C', ['4c', 'error 4-C', 'shows 4 C', 'it says 4C and will not fill']],
  ['4C2', ['4C2', 'code 4c-2']],
  ['E:61-03', ['E:61-03', 'e61-03', 'E61 03', 'e:61-3', 'E6103', 'E:61 / -03', 'shows E61 -03', 'E61/03']],
  ['F8 E1', ['F8 E1', 'f8e1', 'F08 E01', 'F8-E1', 'E1 F8']],
  ['F.28', ['f28', 'F.28', 'F 28 an der Therme', 'Störung F.28', 'fault 28']],
  [
    'OE',
    [
      'OE',
      'oe',
      'oe on the display',
      'what does oe mean',
      'my washer stopped with OE',
      'washer says oe and is full of water',
    ],
  ],
  ['dE', ['de', 'dE error', 'erreur de', 'what does de mean', 'le code dE']],
  ['LE', ['le', 'it shows LE', 'le error']],
  ['Err 3', ['err3', 'Er 03', 'error 3', 'E3']],
  [
    '161',
    [
      '161',
      'error 161',
      'Error no. 161',
      'code #0161',
      'E161',
      'what does 161 mean',
      'it shows 161 when I brew',
    ],
  ],
  ['i20', ['I20', 'i 20', 'i20 beeping']],
  ['End', ['what does End mean', 'display shows end']],
])('finds %s however it is asked for', async (code, questions) => {
  expect(await askQuestions(questions)).toEqual(mapToOutcome(questions, code));
});

test('does not find a code that the manual does not define', async () => {
  const questions = [
    'E9',
    'E55',
    '4C5',
    'error 4C3',
    'F5',
    'E:61-04',
    'error 162',
    'what does U4 mean',
    'error XY',
    'what does UE mean',
    'error F1',
    'F8 E2',
    'le code erreur E9',
    'E99 and it will not spin',
    'code erreur de E7',
  ];
  expect(await askQuestions(questions)).toEqual(mapToOutcome(questions, 'notFound'));
});

test('leaves other questions to the search', async () => {
  const questions = [
    'can I wash wool at 40C',
    'set the fridge to 4C',
    'how do I descale the WX200',
    'what does P80 mean',
    'what does ECO mean',
    'what does the F1 button do',
    'is 161 minutes normal for cottons',
    'the light flashes 3 times',
    'the display shows 88:88',
    'is it 230V or 110V',
    'where is the QR code',
    'what are the error codes',
    'how do I clear an error',
    'what does the beep at the end mean',
    'le voyant de porte clignote',
    'erreur de vidange',
    'comment nettoyer le filtre',
    'the error LED is on',
    'does it take an E14 bulb',
    'WHY IS MY DISPLAY OFF',
    'what is the PIN code',
    'red error light',
    '',
  ];
  expect(await askQuestions(questions)).toEqual(mapToOutcome(questions, null));
});

test.each([
  ['ES', ['E5']],
  ['error 0E', ['OE']],
  ['showing 120', ['i20']],
])('suggests a look-alike for %j', async (question, suggestedCodes) => {
  const { askQuestion } = await openLibraryWithPages(createCodePage(CODES));
  expect(await askQuestion(question)).toEqual({
    kind: 'codeSuggestion',
    suggestedCodes,
    passages: [],
    retrievedChunks: [],
  });
});

test.each(['E12 40', 'error E:12/-40', 'e12 -40'])(
  'tells %j from other codes with that first part',
  async (question) => {
    const { askQuestion } = await openLibraryWithPages(createCodePage(['E:12 / -30', 'E:12 / -40']));
    expect((await askQuestion(question)).passages.map(({ code }) => code)).toEqual(['E:12-40']);
  },
);

test('suggests the two-part codes that start with the asked code', async () => {
  const { askQuestion } = await openLibraryWithPages(createCodePage(['E:12-30', 'E:12-40', 'E:120-10']));
  expect((await askQuestion('E12')).suggestedCodes).toEqual(['E:12-30', 'E:12-40']);
});

test('leaves to the search a fault that a page names but no rule could read', async () => {
  const { askQuestion } = await openLibraryWithPages(
    'Call the dealer about fault Q, quoting the serial number.',
  );
  expect(await askQuestion('fault Q')).toBeNull();
});

test('prefers an exact match to a look-alike', async () => {
  const { askQuestion } = await openLibraryWithPages(createCodePage(['5E', 'SE']));
  expect((await askQuestion('SE')).passages.map(({ code }) => code)).toEqual(['SE']);
});

test('answers with the meaning, the remedy and the page', async () => {
  const { askQuestion, manual } = await openLibraryWithPages(
    'Welcome to your new washer.',
    createCodePage(['E5', 'E6']),
  );
  expect((await askQuestion('E5')).passages).toMatchObject([
    {
      productId: manual.productId,
      heading: 'A part has stopped working.',
      blocks: [{ type: 'paragraph', text: 'Switch off and call the dealer.' }],
      citations: [{ manualId: manual.id, pageNumber: 2 }],
    },
  ]);
});

test('gives one passage for each product that defines the code', async () => {
  const { context } = await openLibraryWithPages('E5: drain blocked');
  await addProductWithManual(context, 'Oven', ['E5: probe fault']);
  await addProductWithManual(context, 'Dryer', ['E6: fan fault']);
  const answer = await answerErrorCodeQuestion(context, { text: 'E5', productIds: null });
  expect(answer.passages.map(({ heading }) => heading)).toEqual(['drain blocked', 'probe fault']);
});

test("ignores another product's code", async () => {
  const { context, askQuestion } = await openLibraryWithPages('E5: drain blocked');
  await addProductWithManual(context, 'Dryer', ['E6: fan fault']);
  expect((await askQuestion('E6')).kind).toBe('notFound');
});

test("answers from a multilingual manual in the question's language", async () => {
  const { askQuestion } = await openLibraryWithPages(
    'E5: The drain is blocked. Clean the filter and the hose, and then start the programme again.',
    'E5: Der Ablauf ist verstopft. Reinigen Sie das Sieb und den Schlauch und starten Sie das Programm neu.',
  );
  expect((await askQuestion('Was bedeutet E5?')).passages[0].heading).toBe('Der Ablauf ist verstopft.');
});

test('accepts any text as a question', async () => {
  const { askQuestion } = await openLibraryWithPages(createCodePage(CODES));
  const parts = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom('E5', 'error', '*', '[', "'", '-', 'constructor', ' '),
  );
  const property = fc.asyncProperty(fc.array(parts), async (texts) => {
    const answer = await askQuestion(texts.join(''));
    expect([undefined, 'errorCode', 'codeSuggestion', 'notFound']).toContain(answer?.kind);
  });
  await fc.assert(property, { seed: 4, numRuns: 200 });
});

test("lists a product's defined codes in the manual's order", async () => {
  const { context, manual } = await openLibraryWithPages(
    'The display shows “CL” while the keys are locked.',
    createCodePage(['F2', 'E1']),
  );
  expect((await listErrorCodes(context, manual.productId)).map(({ code }) => code)).toEqual(['F2', 'E1']);
});

test('forgets the codes of a deleted manual', async () => {
  const { context, manual } = await openLibraryWithPages('E5: drain blocked');
  await deleteManual(context, manual.id);
  expect(await context.database.selectRows('SELECT * FROM errorCodes')).toEqual([]);
});
