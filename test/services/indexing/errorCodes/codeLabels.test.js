import { createTablePage, extractTexts } from '../../../support/errorCodePages.js';

test.each([
  [['E:15', 'E:61-03', 'E:90-01']],
  [['E:12-4A', 'E:12-40', 'E:14-1C']],
  [['OE', 'dE', 'UE']],
  [['F8 E1', 'F5 E2', 'F0 E4']],
  [['i20', 'i30', 'iF0']],
  [['U4', 'A5', 'UA']],
  [['F.28', 'F.29', 'S.31']],
  [['7', '104', '9021']],
  [['Err 3', 'Er 12', 'Er IF']],
  [['4C', '4C2', 'Ub']],
  [['E-11', 'Sud', 'Hot']],
  [['1 01', '1 03', '5 01']],
  [['CH 05', 'EH 0A', 'PC 40']],
  [['7H-01', 'C-d0', '22 E']],
])('reads the codes %j', async (codes) => {
  const rows = [['Error code', 'Meaning'], ...codes.map((code, index) => [code, `Reason ${index}`])];
  expect(await extractTexts(createTablePage(rows))).toEqual(Object.fromEntries(rows.slice(1)));
});

test.each([
  ['F1, F2', ['F1', 'F2']],
  ['F1 / F2', ['F1', 'F2']],
  ['dE\ndE1\ndE2', ['dE', 'dE1', 'dE2']],
  ['E10 or E11', ['E10', 'E11']],
  ['E01 to E03', ['E01', 'E02', 'E03']],
  ['F4–F6', ['F4', 'F5', 'F6']],
  ['E21/22', ['E21', 'E22']],
  ['“E7”', ['E7']],
  ['"E:12 / -40"', ['E:12-40']],
  ['"E:12/-4A"', ['E:12-4A']],
  ['E7 and/or', ['E7']],
  ['【13】【14】', ['13', '14']],
])('gives a shared row to each code of %j', async (label, expectedCodes) => {
  const rows = [
    ['Code', 'Meaning'],
    [label, 'Lock fault'],
    ['E90', 'Board fault'],
  ];
  const texts = await extractTexts(createTablePage(rows, { align: 'center' }));
  expect(Object.keys(texts).filter((code) => texts[code] === 'Lock fault')).toEqual(expectedCodes);
});

test('keeps a two-part code whole in a column of symptoms', async () => {
  const rows = [
    ['Fault', 'Remedy'],
    ['The drum is noisy.', 'Level the feet.'],
    ['"E:12 / -40" is lit.', 'Clear the pump.'],
    ['The door stays shut.', 'Wait a minute.'],
  ];
  expect(Object.keys(await extractTexts(createTablePage(rows)))).toEqual(['E:12-40']);
});

test('reads one letter as a code where it opens a symptom', async () => {
  const rows = [
    ['Fault', 'Remedy'],
    ['A fuse blows', 'Call an electrician.'],
    ['U flashes', 'Use a steel pan.'],
  ];
  expect(await extractTexts(createTablePage(rows))).toEqual({ U: 'U flashes | Use a steel pan.' });
});
