import { fireEvent, screen } from '@testing-library/react-native';
import { fillField, pressControl, pressTab } from '../../support/renderApp.js';
import { addReadyManual } from '../../support/testManuals.js';
import { openManualViewer, pressMenuAction } from '../../support/viewerSteps.js';

const PAGES = [
  'Read these instructions before you use the dishwasher.',
  'Hook the drain hose above the floor.\nCheck that the drain hose is not kinked.',
  'Load cups and glasses into the upper basket, facing down.',
  'E5: drain blocked',
];

function openPdf(pages = PAGES) {
  return openManualViewer((context, productId) => addReadyManual(context, { productId, pages }));
}

async function searchFor(text, expectedStatus) {
  await fillField('Search manual', text);
  await screen.findByText(expectedStatus);
}

describe('pages', () => {
  test('opens a PDF in the system view at its first page', async () => {
    await openPdf();
    expect(await screen.findByText('PDF page 1')).toBeOnTheScreen();
  });

  test('shows the page of a tapped thumbnail', async () => {
    await openPdf();
    await pressControl('Page 3');
    expect(await screen.findByText('PDF page 3')).toBeOnTheScreen();
  });

  test('selects the thumbnail of a page that was swiped to', async () => {
    await openPdf();
    fireEvent(await screen.findByLabelText('Pages of User manual'), 'pageChange', 2);
    expect(screen.getByRole('button', { name: 'Page 2' })).toBeSelected();
  });

  test('reopens at the last page viewed', async () => {
    await openPdf();
    await pressControl('Page 3');
    await pressControl('Back');
    await pressControl(/^User manual/);
    expect(await screen.findByText('PDF page 3')).toBeOnTheScreen();
  });

  test('goes to a typed page', async () => {
    await openPdf();
    await pressControl('All pages');
    await fillField('Go to page', '4');
    await pressControl('Go');
    expect(await screen.findByText('PDF page 4')).toBeOnTheScreen();
  });

  test('names the range when a typed page does not exist', async () => {
    await openPdf();
    await pressControl('All pages');
    await fillField('Go to page', '40');
    await pressControl('Go');
    expect(await screen.findByText('Enter a page from 1 to 4.')).toBeOnTheScreen();
  });

  test('mounts few of the thumbnails of a long manual', async () => {
    await openPdf(Array(300).fill(PAGES[0]));
    await pressControl('All pages');
    expect(screen.getAllByRole('button', { name: /^Page \d+$/ }).length).toBeLessThan(60);
  });

  test('shows the text of a page as selectable text', async () => {
    await openPdf();
    await pressControl('Show as text');
    expect(await screen.findByText(PAGES[0])).toHaveProp('selectable', true);
  });
});

describe('search', () => {
  test('shows the first hit from the current page on', async () => {
    await openPdf();
    await pressControl('Page 3');
    await searchFor('DRAIN', '3 of 3');
    expect(await screen.findByRole('img', { name: 'Page 4 of 4' })).toBeOnTheScreen();
  });

  test('highlights the current hit differently from the others on its page', async () => {
    await openPdf();
    await searchFor('drain', '1 of 3');
    expect(await screen.findAllByTestId('current-hit')).toHaveLength(1);
    expect(screen.getAllByTestId('hit')).toHaveLength(1);
  });

  test('steps to the next hit on the same page', async () => {
    await openPdf();
    await searchFor('drain', '1 of 3');
    await pressControl('Next match');
    expect(await screen.findByText('2 of 3')).toBeOnTheScreen();
  });

  test('wraps from the first hit back to the last', async () => {
    await openPdf();
    await searchFor('drain', '1 of 3');
    await pressControl('Previous match');
    expect(await screen.findByText('3 of 3')).toBeOnTheScreen();
  });

  test('says when nothing matches', async () => {
    await openPdf();
    await fillField('Search manual', 'sourdough');
    expect(await screen.findByText('No matches')).toBeOnTheScreen();
  });

  test('returns to the system view at the same page when the search is cleared', async () => {
    await openPdf();
    await searchFor('basket', '1 of 1');
    await pressControl('Clear search');
    expect(await screen.findByText('PDF page 3')).toBeOnTheScreen();
  });
});

describe('citation', () => {
  async function openCitation() {
    await openPdf();
    await pressControl('Back');
    await pressControl('Back');
    await pressTab('Ask');
    await fillField('Your question', 'E5');
    await pressControl('Send question');
    await pressControl(/^Open page 4/);
  }

  test('opens the cited page with its passage outlined', async () => {
    await openCitation();
    expect(
      await screen.findByRole('img', { name: 'Page 4 of 4, with the answer outlined' }),
    ).toBeOnTheScreen();
  });

  test('returns to the system view when the outline is hidden', async () => {
    await openCitation();
    await pressMenuAction('Hide the outline');
    expect(await screen.findByText('PDF page 4')).toBeOnTheScreen();
  });
});

describe('translation', () => {
  const GERMAN_PAGES = [
    'Füllen Sie den Wassertank mit kaltem Wasser und schalten Sie das Gerät ein.',
    'Spülen Sie die Brühgruppe einmal pro Woche unter lauwarmem Wasser ab.',
  ];

  test('follows to the next page', async () => {
    await openPdf(GERMAN_PAGES);
    await pressControl('Translate');
    await pressControl('Page 2');
    expect(await screen.findByText(/Brühgruppe/)).toBeOnTheScreen();
  });

  test('returns to the original with one tap', async () => {
    await openPdf(GERMAN_PAGES);
    await pressControl('Translate');
    await pressControl('Show the original page');
    expect(await screen.findByText('PDF page 1')).toBeOnTheScreen();
  });
});
