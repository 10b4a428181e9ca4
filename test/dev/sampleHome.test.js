import { loadSampleHome } from '../../dev/sample/loadSampleHome.js';
import { withNodeLibrary } from '../../scripts/adapters/nodeLibrary.js';
import { answerQuestion } from '../../src/services/answers/answerQuestion.js';
import { listUnreadyManuals } from '../../src/services/manuals/manuals.js';

function querySampleHome(query) {
  return withNodeLibrary(async (context) => {
    await loadSampleHome(context);
    return query(context);
  });
}

test('reads every sample manual', async () => {
  expect(await querySampleHome(listUnreadyManuals)).toEqual([]);
});

test('answers error E5 from page 12 of the dishwasher manual', async () => {
  const answer = await querySampleHome((context) => answerQuestion(context, { text: 'E5', productId: null }));
  expect(answer.passages).toMatchObject([{ heading: 'Drain blocked', citations: [{ pageNumber: 12 }] }]);
});
