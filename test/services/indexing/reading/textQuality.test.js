import { repairEncoding } from '../../../../src/services/indexing/reading/repairEncoding.js';
import { isGarbledText } from '../../../../src/services/indexing/reading/textQuality.js';
import { convertToGlyphNumbers } from '../../../fixtures/pageTexts.js';

const repairTexts = (texts) => repairEncoding(texts.map((text) => ({ text }))).map((line) => line.text);

test.each([
  'Select EcoWash on the DW640XQ',
  'Durchschnittlicher Stromverbrauch: 0,9 kWh',
  'E5',
  '1400rpm 220VAC 50Hz',
  'Čtvrthodinový program, szczęście',
  'Очистите фильтр',
  '\uf0b7 Close the door',
])('accepts %s', (text) => {
  expect(isGarbledText(text)).toBe(false);
});

test.each([
  convertToGlyphNumbers('Close the door firmly'),
  'ÿØÐÞæ ÐÞæßð',
  '\ue001\ue002\ue003\ue004 \ue005\ue006\ue007\ue008',
  '\ufffd\ufffd\ufffd 12',
  'BbIcywMTe pMJIbTp',
])('finds %j garbled', (text) => {
  expect(isGarbledText(text)).toBe(true);
});

test('restores accents that were extracted as Mac Roman', () => {
  expect(repairTexts(['Die T¸r des Ger‰ts ˆffnen', 'RÈglez le sËche-linge'])).toEqual([
    'Die Tür des Geräts öffnen',
    'Réglez le sèche-linge',
  ]);
});

test('leaves correct capitals with accents unchanged', () => {
  expect(repairTexts(['CRÈME BRÛLÉE: 5 ‰ de sel…'])).toEqual(['CRÈME BRÛLÉE: 5 ‰ de sel…']);
});
