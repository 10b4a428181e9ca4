import { deriveTitleFromFileName, deriveTitleFromUrl } from '../../../src/services/manuals/manualTitle.js';

test.each([
  ['user_manual.pdf', 'User manual'],
  ['norda-dishwasher-DW-640.PDF', 'Norda dishwasher DW-640'],
  ['Quick guide (2).pdf.pdf', 'Quick guide'],
  ['notice  étagère.pdf', 'Notice étagère'],
  ['取扱説明書.pdf', '取扱説明書'],
  ['DW640.pdf', 'Fallback'],
  ['IMG_0042.HEIC', 'Fallback'],
  ['download', 'Fallback'],
  ['9f1c2abe-77fe-4cde-9bad-0123456789ab.pdf', 'Fallback'],
  [null, 'Fallback'],
])('titles the file %s as %s', (fileName, expectedTitle) => {
  expect(deriveTitleFromFileName(fileName, 'Fallback')).toBe(expectedTitle);
});

test.each([
  ['https://manuals.example/en/User%20guide.pdf?version=2', 'User guide'],
  ['https://manuals.example/download.php?id=7', 'Fallback'],
  ['https://manuals.example/', 'Fallback'],
  ['https://manuals.example/ger%E4t.pdf', 'Fallback'],
])('titles the link %s as %s', (url, expectedTitle) => {
  expect(deriveTitleFromUrl(url, 'Fallback')).toBe(expectedTitle);
});
