import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { askQuestion, HISTORY_PAGE_SIZE } from '../../../src/services/answers/questions.js';
import { deleteManual } from '../../../src/services/manuals/manuals.js';
import { addDishwasher, addDryer } from '../../support/askFixtures.js';
import { renderAsk, sendQuestion } from '../../support/askScreen.js';
import { fillField, pressControl } from '../../support/renderApp.js';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const FILTER_QUESTION = 'How do I clean the filter?';
const FILTER_STEP = 'Rinse the filter under running water.';
const DRAIN_REMEDY = 'Check that the drain hose is not kinked.';

async function addTwoProducts(context) {
  await addDishwasher(context);
  await addDryer(context);
}

async function addAnsweredQuestion(context) {
  const seeded = await addDishwasher(context);
  await askQuestion(context, { text: FILTER_QUESTION });
  return seeded;
}

function createGenerator(generateText) {
  return { getGeneratorStatus: async () => 'available', generateText };
}

describe('an answer', () => {
  test('opens the cited page with the answer outlined', async () => {
    await renderAsk({ seed: addDishwasher });
    await sendQuestion('E5');
    await pressControl('Open page 2 of User manual, Dishwasher');

    expect(await screen.findByLabelText('Page 2 of 2, with the answer outlined')).toBeOnTheScreen();
  });

  test('is copied with its source', async () => {
    await renderAsk({ seed: addDishwasher });
    await sendQuestion('E5');
    await pressControl('Copy answer');

    expect(Clipboard.setStringAsync).toHaveBeenCalledWith(
      `E5: Drain blocked\n${DRAIN_REMEDY}\nDishwasher · User manual · Page 2`,
    );
  });

  test('is labelled for each product that defines the code', async () => {
    await renderAsk({ seed: addTwoProducts });
    await sendQuestion('E5');

    const texts = await screen.findAllByText(/^(Dishwasher|Dryer|Drain blocked|Tank full)$/);
    expect(texts.map((text) => text.props.children)).toEqual([
      'Dishwasher',
      'Drain blocked',
      'Dryer',
      'Tank full',
    ]);
  });

  test('names its product if the question was about all products', async () => {
    await renderAsk({ seed: addTwoProducts });
    await sendQuestion(FILTER_QUESTION);
    await screen.findByText(FILTER_STEP);

    expect(screen.getByText('Dishwasher')).toBeOnTheScreen();
  });

  test('comes only from the product in scope', async () => {
    await renderAsk({ seed: addTwoProducts });
    await pressControl('Asking about: All products');
    await pressControl(/Dryer/, 'radio');
    await sendQuestion('E5');

    expect(await screen.findByText('Tank full')).toBeOnTheScreen();
    expect(screen.queryByText('Drain blocked')).not.toBeOnTheScreen();
  });

  test('follows a tap on a look-alike code', async () => {
    await renderAsk({ seed: addDishwasher });
    await sendQuestion('error ES');
    await screen.findByText('Did you mean E5?');
    await pressControl('Look up E5');

    expect(await screen.findByText(DRAIN_REMEDY)).toBeOnTheScreen();
  });

  test('follows a tap on a suggested question', async () => {
    await renderAsk({ seed: addDishwasher });
    await pressControl(/filter/);

    expect(await screen.findByText(FILTER_STEP)).toBeOnTheScreen();
  });

  test('shows the citation of a deleted manual as removed', async () => {
    await renderAsk({
      seed: async (context) => deleteManual(context, (await addAnsweredQuestion(context)).manual.id),
    });

    expect(await screen.findByText('This manual was removed')).toBeOnTheScreen();
  });
});

describe('the language model', () => {
  test("labels its wording, with the manual's words one tap away", async () => {
    const textGenerator = createGenerator(async () => 'Lift the filter out and rinse it. [p. 1]');
    await renderAsk({ seed: addDishwasher, textGenerator });
    await sendQuestion(FILTER_QUESTION);

    expect(await screen.findByText('Worded by this phone’s AI, from your manual')).toBeOnTheScreen();
    await pressControl('Manual’s words');
    expect(screen.getByText(FILTER_STEP)).toBeOnTheScreen();
  });

  test('shows the thinking state until it replies, and then the passage if the reply is empty', async () => {
    let resolveReply;
    const reply = new Promise((resolve) => (resolveReply = resolve));
    await renderAsk({ seed: addDishwasher, textGenerator: createGenerator(() => reply) });
    await sendQuestion(FILTER_QUESTION);

    expect(await screen.findByText('Looking through your manuals')).toBeOnTheScreen();
    await act(async () => resolveReply(''));
    expect(await screen.findByText('From your manual')).toBeOnTheScreen();
  });
});

describe('the composer', () => {
  test('keeps a question over 500 characters and does not send it', async () => {
    await renderAsk({ seed: addDishwasher });
    await fillField('Your question', 'a'.repeat(501));

    expect(screen.getByRole('alert')).toHaveTextContent(/501 of 500 characters/);
    expect(screen.getByRole('button', { name: 'Send question' })).toBeDisabled();
  });

  test('sends once on a double tap', async () => {
    const { selectRows } = await renderAsk({ seed: addDishwasher });
    await sendQuestion(FILTER_QUESTION);
    await userEvent.press(screen.getByRole('button', { name: 'Send question' }));
    await screen.findByText(FILTER_STEP);

    expect(await selectRows('SELECT text FROM questions')).toEqual([{ text: FILTER_QUESTION }]);
  });

  test('keeps a question that could not be saved, and retries it', async () => {
    const { adapters } = await renderAsk({ seed: addDishwasher });
    jest.spyOn(adapters.idGenerator, 'createId').mockImplementationOnce(() => {
      throw new Error('createId failed');
    });
    await sendQuestion(FILTER_QUESTION);
    await pressControl('Try again');

    expect(await screen.findByText(FILTER_STEP)).toBeOnTheScreen();
  });
});

describe('the history', () => {
  test('loads older questions when its top is reached', async () => {
    await renderAsk({
      async seed(context) {
        await addDishwasher(context);
        for (let index = 0; index <= HISTORY_PAGE_SIZE; index += 1)
          await askQuestion(context, { text: 'bread' });
      },
    });
    const [deleteButton] = await screen.findAllByRole('button', { name: 'Delete question: bread' });
    const countLoadedQuestions = () => screen.UNSAFE_getByProps({ inverted: true }).props.data.length;

    expect(countLoadedQuestions()).toBe(20);
    fireEvent(deleteButton, 'endReached');
    await waitFor(() => expect(countLoadedQuestions()).toBe(21));
  });

  test('deletes a question', async () => {
    await renderAsk({ seed: addAnsweredQuestion });
    await pressControl(`Delete question: ${FILTER_QUESTION}`);

    expect(await screen.findByText('What do you need to know?')).toBeOnTheScreen();
  });

  test('does not delete the next question on a double tap', async () => {
    const { selectRows } = await renderAsk({
      async seed(context) {
        await addAnsweredQuestion(context);
        await askQuestion(context, { text: 'E5' });
      },
    });
    const firstButton = await screen.findByRole('button', { name: 'Delete question: E5' });
    const frozenTime = jest.spyOn(performance, 'now').mockReturnValue(performance.now());
    fireEvent.press(firstButton);
    await screen.findByText('Question deleted');
    fireEvent.press(screen.getByRole('button', { name: `Delete question: ${FILTER_QUESTION}` }));
    frozenTime.mockRestore();
    await sendQuestion('E1');
    await screen.findByText('Door open');

    expect(await selectRows('SELECT text FROM questions WHERE text = ?', [FILTER_QUESTION])).toHaveLength(1);
  });

  test('restores a deleted question with Undo', async () => {
    await renderAsk({ seed: addAnsweredQuestion });
    await pressControl(`Delete question: ${FILTER_QUESTION}`);
    await screen.findByText('What do you need to know?');
    await pressControl('Undo');

    expect(await screen.findByText(FILTER_STEP)).toBeOnTheScreen();
  });
});
