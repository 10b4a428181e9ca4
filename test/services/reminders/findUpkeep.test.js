import { findUpkeep } from '../../../src/services/reminders/upkeep/findUpkeep.js';

const BOX = { x: 0.1, y: 0.2, width: 0.8, height: 0.05 };

const createParagraph = (text) => ({ type: 'paragraph', text, box: BOX });
const createHeading = (text) => ({ type: 'heading', text, box: BOX });
const createRow = (...cells) => ({ type: 'tableRow', text: cells.join(' '), cells, box: BOX });
const createPage = (pageNumber, ...blocks) => ({ pageNumber, isNavigationPage: false, blocks });

function listTasks(...blocks) {
  return findUpkeep([createPage(1, ...blocks)]).map(({ title, intervalDays }) => [title, intervalDays]);
}

test.each([
  ['Clean the filter once a month.', 'Clean the filter', 30],
  ['Every 3 months, descale the boiler with citric acid.', 'Descale the boiler', 90],
  ['The carbon filter should be replaced every six months.', 'Replace the carbon filter', 180],
  ['We recommend changing the water filter every 4–6 weeks.', 'Replace the water filter', 28],
  ['Vacuum the condenser coils twice a year.', 'Vacuum the condenser coils', 182],
  ['Remove the lint trap and rinse it weekly.', 'Rinse the lint trap', 7],
  ['Have the burner serviced annually by an engineer.', 'Service the burner', 365],
  ['Replace the anode every 24 months.', 'Replace the anode', 730],
  ['Wash the mesh every other week in warm water.', 'Wash the mesh', 14],
  ['Run the Drum Clean cycle once every 2 months.', 'Run a drum clean cycle', 60],
  ['Run a steam clean every 2 months.', 'Run a steam clean', 60],
  ['Descale at least 4 times per year.', 'Descale', 91],
  ['Check the hoses monthly and replace them if they are cracked.', 'Check the hoses', 30],
  ['Clean the grille weekly, or daily in summer.', 'Clean the grille', 7],
  ['If the kettle is used every day, descale it every 3 months.', 'Descale', 90],
  ['Change the HEPA filter every 6 to 12 months depending on use.', 'Replace the HEPA filter', 180],
  ['Run an empty cycle once a month to keep the drum clean.', 'Run an empty cycle', 30],
  ['Once a year, have the flue inspected by a technician.', 'Check the flue', 365],
  ['Rinse the sieve monthly, or when the water does not drain.', 'Rinse the sieve', 30],
  ['Gerät alle 3 Monate entkalken.', 'Gerät entkalken', 90],
  ['Alle 3 Monate entkalken.', 'Entkalken', 90],
  ['Reinigen Sie das Flusensieb mindestens einmal im Monat.', 'Flusensieb reinigen', 30],
  ['Der Kohlefilter muss alle vier bis sechs Monate ausgetauscht werden.', 'Kohlefilter wechseln', 120],
  ['Wir empfehlen eine wöchentliche Reinigung des Filters.', 'Filter reinigen', 7],
  ['Prüfen Sie 2x jährlich mit einer Lampe die Dichtung.', 'Dichtung prüfen', 182],
  ['Nettoyez le filtre à peluches une fois par semaine.', 'Nettoyer le filtre à peluches', 7],
  ['La cartouche doit être remplacée tous les 2 mois.', 'Remplacer la cartouche', 60],
  ['Détartrez l’appareil tous les trois mois avec du vinaigre.', 'Détartrer l’appareil', 90],
  ['Nous conseillons un nettoyage annuel du condenseur.', 'Nettoyer le condenseur', 365],
])('reads "%s"', (sentence, title, intervalDays) => {
  expect(listTasks(createParagraph(sentence))).toEqual([[title, intervalDays]]);
});

test.each([
  ['no interval', 'Clean the filter regularly.'],
  ['no upkeep', 'The timer starts the heating every day.'],
  ['a negation', 'Do not descale the tank every week.'],
  ['something automatic', 'The drum is cleaned automatically once a month.'],
  ['an adjective', 'Clean the pots after daily use.'],
  ['a condition', 'If you use the machine daily, clean the tray after each use.'],
  ['an option', 'You can set the robot to clean every day.'],
  ['a deadline', 'Replace the filter within one week.'],
  ['an interval over 730 days', 'Replace the hoses every 5 years.'],
  ['an interval under a day', 'Empty the tray three times a day.'],
  ['no named part', 'Clean it once a month.'],
  ['a verb used as a noun', 'Use this mode at a change of season or every 3 months.'],
  ['"clean" as an adjective', 'To keep the seal clean, open the door every week.'],
  ['upkeep in place of a part', 'Cleaning routine (weekly)'],
  ['a cross-reference', 'See daily cleaning of the nozzle.'],
  ['a German adjective before a noun for upkeep', 'Gründliche Reinigung (monatlich)'],
  ['the French idiom for "everyday"', 'Lavez le linge de tous les jours.'],
  ['a German negation', 'Den Filter nicht täglich reinigen.'],
  ['a French negation', 'Ne nettoyez pas le filtre tous les jours.'],
])('offers nothing for %s', (_, sentence) => {
  expect(listTasks(createParagraph(sentence))).toEqual([]);
});

test('reads two tasks from one sentence', () => {
  expect(listTasks(createParagraph('Clean the filter weekly and replace it every 6 months.'))).toEqual([
    ['Clean the filter', 7],
    ['Replace the filter', 180],
  ]);
});

test('takes the part from the heading if the sentence does not name it', () => {
  expect(listTasks(createHeading('5.2 Door seal'), createParagraph('Wipe it once a week.'))).toEqual([
    ['Wipe the door seal', 7],
  ]);
});

test('takes the part from the heading if the sentence names only the dirt', () => {
  expect(listTasks(createHeading('Fan cover'), createParagraph('Wipe off the dust monthly.'))).toEqual([
    ['Wipe the fan cover', 30],
  ]);
});

test('applies a bare interval to its heading', () => {
  expect(
    listTasks(createHeading('Cleaning the spray arms'), createParagraph('At least once a month')),
  ).toEqual([['Clean the spray arms', 30]]);
});

test('applies a bare interval to the sentence before it', () => {
  expect(listTasks(createParagraph('Rinse the jug by hand. Interval: weekly.'))).toEqual([
    ['Rinse the jug', 7],
  ]);
});

test('reads a row of a schedule', () => {
  expect(listTasks(createRow('Air filter', 'Replace', 'Every 2 months'))).toEqual([
    ['Replace the air filter', 60],
  ]);
});

test('gives the sentence, page and box of the first mention', () => {
  const block = createParagraph('Open the flap. Clean the filter once a month. Close the flap.');

  expect(findUpkeep([createPage(7, block), createPage(9, block)])).toMatchObject([
    { quote: 'Clean the filter once a month.', pageNumber: 7, box: BOX },
  ]);
});

test('offers the tasks of a multilingual manual in its first language only', () => {
  const pages = [
    createPage(3, createParagraph('Den Filter monatlich reinigen.')),
    createPage(9, createParagraph('Clean the filter monthly.')),
  ];

  expect(findUpkeep(pages)).toMatchObject([{ title: 'Filter reinigen' }]);
});

test('skips a table of contents', () => {
  const page = { ...createPage(2, createParagraph('Clean the filter monthly')), isNavigationPage: true };

  expect(findUpkeep([page])).toEqual([]);
});
