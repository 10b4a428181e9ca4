import fc from 'fast-check';
import { updateManualRow } from '../../../src/database/manuals.js';
import { answerQuestion } from '../../../src/services/answers/answerQuestion.js';
import { deleteProduct } from '../../../src/services/products/products.js';
import {
  addProductWithManual,
  DRYER_PAGES,
  openLibraryWithManual,
  typesetPage,
} from '../../support/answerFixtures.js';
import { openTestLibrary } from '../../support/testLibrary.js';

describe('finding the section', () => {
  test.each([
    ['its own words', 'How do I clean the lint filter?', 'Cleaning the lint filter'],
    ['other word forms', 'how is the condenser tank emptied', 'Emptying the condenser tank'],
    ['synonyms', 'how do I get the fluff out of the sieve', 'Cleaning the lint filter'],
    ['typos', 'how to emtpy the condensor tank', 'Emptying the condenser tank'],
    ['a typo of a synonym', 'how long is the waranty', 'Guarantee'],
    ['a separated verb particle', 'turn the child lock off', 'Child lock'],
    ['the name of the product', 'Norvik tumble dryer child lock', 'Child lock'],
    ['a symptom in everyday words', 'it really stinks since Tuesday', 'Unpleasant odour'],
    ['a negated symptom', 'the drum won’t rotate', 'The drum does not turn'],
    ['a misspelled negation', 'drum deosnt turn', 'The drum does not turn'],
    ['a request for a figure', 'how heavy is it', 'Net weight'],
  ])('from %s', async (_, question, expectedHeading) => {
    const { ask } = await openLibraryWithManual();
    expect((await ask(question)).passages[0]?.heading).toBe(expectedHeading);
  });

  test('prefers a heading to a mention in the text', async () => {
    const { ask } = await openLibraryWithManual([
      typesetPage('# Unpacking', 'The box holds the drip tray. Keep the drip tray away from the heater.'),
      typesetPage('# Drip tray', 'Slide it out and rinse it in warm water once a week.'),
    ]);
    expect((await ask('drip tray')).passages[0].heading).toBe('Drip tray');
  });

  test('prefers the troubleshooting entry whose heading names the symptom', async () => {
    const { ask } = await openLibraryWithManual([
      typesetPage('# Troubleshooting', [
        ['Problem', 'Solution'],
        ['Slow drying', 'Fan noise is a sign of lint.'],
        ['Noise', 'Tighten the fan.'],
      ]),
    ]);
    expect((await ask('why is there fan noise')).passages[0].heading).toBe('Noise');
  });

  test('does not answer a procedure from a troubleshooting heading with only a related word', async () => {
    const { ask } = await openLibraryWithManual([
      typesetPage('# Troubleshooting', [
        ['Problem', 'Solution'],
        ['Drying time varies', 'Sort the load by fabric.'],
        ['Excessive vibration', 'Tighten the feet.'],
      ]),
    ]);
    expect((await ask('how do I use the clock')).kind).toBe('notFound');
  });

  test('takes a degree sign for a temperature', async () => {
    const { ask } = await openLibraryWithManual([
      typesetPage('# Keeping food warm', 'The drawer runs at 40 to 80 °C.'),
    ]);
    expect((await ask('what temperature is the drawer')).kind).toBe('passage');
  });

  test('cites the page and a box on it', async () => {
    const { ask, manualId } = await openLibraryWithManual();
    const [citation] = (await ask('child lock')).passages[0].citations;
    expect(citation).toMatchObject({
      manualId,
      pageNumber: 2,
      box: { x: expect.closeTo(0.08, 1), y: expect.closeTo(0.16, 1) },
    });
  });
});

describe('refusing', () => {
  test.each([
    ['another subject', 'how do I bake bread?'],
    ['a feature that the product lacks', 'how do I activate the steam function'],
    ['a known verb with an unknown object', 'how do I clean my bicycle'],
    ['a term whose words occur only apart', 'where is the water door'],
    ['a symptom of something else', 'my scooter does not turn'],
    ['the name of the product alone', 'tumble dryer'],
    ['function words alone', 'what is it?'],
    ['empty text', ' '],
  ])('%s', async (_, question) => {
    const { ask } = await openLibraryWithManual();
    expect(await ask(question)).toMatchObject({ kind: 'notFound', passages: [] });
  });

  test('still reports the chunks below the threshold', async () => {
    const { ask } = await openLibraryWithManual();
    expect((await ask('how do I clean my bicycle')).retrievedChunks[0].pageNumber).toBe(1);
  });

  test('finds nothing in an empty library', async () => {
    const answer = await answerQuestion(await openTestLibrary(), { text: 'child lock', productId: null });
    expect(answer).toEqual({ kind: 'notFound', passages: [], suggestedCodes: [], retrievedChunks: [] });
  });

  test('ignores a manual that is not ready', async () => {
    const { context, manualId, ask } = await openLibraryWithManual();
    await updateManualRow(context.database, manualId, { status: 'failed' });
    expect((await ask('child lock')).kind).toBe('notFound');
  });
});

describe('scope', () => {
  const FRIDGE_PAGES = [
    typesetPage('# Child lock', 'Touch the padlock symbol twice to lock the control panel of the appliance.'),
    typesetPage('# Ice maker', 'Lower the wire arm to start making ice, and raise it to stop.'),
  ];

  async function openTwoProducts() {
    const dryer = await openLibraryWithManual(DRYER_PAGES);
    const fridgeProduct = { name: 'Kitchen refrigerator', brand: 'Halden', model: 'RX-400' };
    return { ...dryer, fridge: await addProductWithManual(dryer.context, fridgeProduct, FRIDGE_PAGES) };
  }

  test('never answers from another product', async () => {
    const { ask } = await openTwoProducts();
    expect(await ask('ice maker')).toMatchObject({ kind: 'notFound', retrievedChunks: [] });
  });

  test('searches every product when none is chosen', async () => {
    const { context, fridge } = await openTwoProducts();
    const answer = await answerQuestion(context, { text: 'ice maker', productId: null });
    expect(answer.passages[0].productId).toBe(fridge.productId);
  });

  test.each(['kitchen refrigerator', 'refrigerator', 'fridge', 'Halden', 'rx400'])(
    'narrows to the product called "%s"',
    async (name) => {
      const { context, fridge } = await openTwoProducts();
      const answer = await answerQuestion(context, { text: `child lock on the ${name}`, productId: null });
      expect(answer.passages.map((passage) => passage.productId)).toEqual([fridge.productId]);
    },
  );

  test('does not answer about a named product from another manual', async () => {
    const { context } = await openTwoProducts();
    const answer = await answerQuestion(context, { text: 'lint filter of the fridge', productId: null });
    expect(answer.kind).toBe('notFound');
  });

  test('does not take a common part for the product whose name ends in it', async () => {
    const { context, productId } = await openLibraryWithManual();
    await addProductWithManual(context, { name: 'Water filter' }, FRIDGE_PAGES);
    const answer = await answerQuestion(context, { text: 'how do I clean the lint filter', productId: null });
    expect(answer.passages[0].productId).toBe(productId);
  });

  test('survives the deletion of the product during the search', async () => {
    const { context, productId, ask } = await openLibraryWithManual();
    const [answer] = await Promise.all([ask('child lock'), deleteProduct(context, productId)]);
    expect(['passage', 'notFound']).toContain(answer.kind);
  });
});

describe('any text is a safe query', () => {
  test.each(['"child lock', 'child* AND (lock', 'child:lock^', "child lock'; --", 'CHILD\u0000LOCK 🔒'])(
    'reads %j as words',
    async (question) => {
      const { ask } = await openLibraryWithManual();
      expect((await ask(question)).passages[0].heading).toBe('Child lock');
    },
  );

  test('answers or refuses arbitrary text', async () => {
    const { ask } = await openLibraryWithManual();
    const token = fc.oneof(
      fc.string({ unit: 'binary', maxLength: 12 }),
      fc.constantFrom(
        'NEAR(',
        'OR',
        'NOT',
        '"',
        '*',
        'filter',
        'off',
        'constructor',
        '__proto__',
        '\ud800',
        '清洗',
      ),
    );
    await fc.assert(
      fc.asyncProperty(fc.array(token, { maxLength: 12 }), async (tokens) => {
        expect(['passage', 'notFound']).toContain((await ask(tokens.join(' '))).kind);
      }),
      { seed: 4, numRuns: 200 },
    );
  });

  test('accepts 500 characters, counting an emoji as one', async () => {
    const { ask } = await openLibraryWithManual();
    expect((await ask('🔒'.repeat(500))).kind).toBe('notFound');
  });

  test('rejects 501 characters', async () => {
    const { ask } = await openLibraryWithManual();
    await expect(ask('a'.repeat(501))).rejects.toMatchObject({ code: 'QUESTION_TOO_LONG' });
  });
});
