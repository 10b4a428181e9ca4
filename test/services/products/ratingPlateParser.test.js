import fc from 'fast-check';
import { unrotateBox } from '../../../src/services/indexing/reading/boxes.js';
import { parseRatingPlate } from '../../../src/services/products/ratingPlateParser.js';

/** Lays out `text` with one row per '\n' and one column per '\t'. */
function createLines(text) {
  return text.split('\n').flatMap((row, rowIndex) =>
    row.split('\t').map((cell, columnIndex) => ({
      text: cell,
      x: columnIndex * 0.4,
      y: rowIndex * 0.1,
      width: 0.3,
      height: 0.06,
    })),
  );
}

function parsePlate(text, knownBrands = []) {
  return parseRatingPlate({ lines: createLines(text) }, knownBrands);
}

test.each([
  ['Model: DW-640', 'DW-640'],
  ['MODEL NO. KF 310', 'KF 310'],
  ['Model Number:WM8200/A', 'WM8200/A'],
  ['Mod. TD70', 'TD70'],
  ['Modell: Crema 5', 'Crema 5'],
  ['E-Nr. SN236I00/14 FD 9512', 'SN236I00/14'],
  ['Modèle : LV-45', 'LV-45'],
  ['Réf. 7731-B', '7731-B'],
  ['Model / Modell / Modèle: X200', 'X200'],
  ['Model: DW-640 220-240V~ 50Hz', 'DW-640'],
  ['Model DW-640 Dishwasher', 'DW-640'],
  ['Type: 911-A\nModel: DW-640', 'DW-640'],
  ['Réf. commerciale : LV6355X', 'LV6355X'],
  ['MODEL CODE\tWM90T/S1', 'WM90T/S1'],
  ['MODEL NAME / MODELE\nKF72PZ', 'KF72PZ'],
  ['Model\tDW-640', 'DW-640'],
  ['Model:\nDW-640', 'DW-640'],
])('reads the model from %j', (text, expectedModel) => {
  expect(parsePlate(text).model).toBe(expectedModel);
});

test.each([
  ['Serial No: 4471 208 935', '4471 208 935'],
  ['S/N:AB123456', 'AB123456'],
  ['SN 20481177', '20481177'],
  ['SIN: 40215 S21', '40215 S21'],
  ['SER K81234567', 'K81234567'],
  ['M.-Nr. 10992340\nNr.: 64/123456789', '64/123456789'],
  ['Ser. No. 00912-77', '00912-77'],
  ['Seriennummer: 5566778', '5566778'],
  ['Fabr.-Nr. 12/345678', '12/345678'],
  ['N° de série : 88A1204', '88A1204'],
  ['Nº série 88A1204', '88A1204'],
  ['Serial: 99120045 Made in Sweden', '99120045'],
])('reads the serial number from %j', (text, expectedSerial) => {
  expect(parsePlate(text).serial).toBe(expectedSerial);
});

test('separates two labelled values on one line', () => {
  expect(parsePlate('Model: DW-640 S/N: 12345678')).toMatchObject({ model: 'DW-640', serial: '12345678' });
});

test('reads values under a row of labels', () => {
  expect(parsePlate('Model\tSerial No.\nDW-640\t12345678')).toMatchObject({
    model: 'DW-640',
    serial: '12345678',
  });
});

test('pairs labels with values on a plate that was recognized sideways', () => {
  const lines = createLines('Model\tDW-640\nSerial\t12345678').map((line) => ({
    ...line,
    ...unrotateBox(line, 90),
  }));
  expect(parseRatingPlate({ lines, rotation: 90 }, [])).toMatchObject({
    model: 'DW-640',
    serial: '12345678',
  });
});

test('pairs labels with values on a tilted plate', () => {
  const slope = -0.25;
  const lines = createLines('Model No.\tDW 640\nSerial No.\t1234 5678').map((line) => ({
    ...line,
    y: line.y + slope * line.x,
    skew: slope * line.width,
  }));
  expect(parseRatingPlate({ lines }, [])).toMatchObject({ model: 'DW 640', serial: '1234 5678' });
});

test.each(['DelMonta', 'DEL MONTA', 'D E L M O N T A'])('recognizes a known brand in the logo %j', (text) => {
  expect(parsePlate(text, ["Del'Monta"]).brand).toBe("Del'Monta");
});

test('reads a labelled brand', () => {
  expect(parsePlate('Marque : Norda').brand).toBe('Norda');
});

test('returns a known brand in its own spelling', () => {
  expect(parsePlate('NORDA Hausgeräte GmbH', ['Kelvo', 'Norda']).brand).toBe('Norda');
});

test.each([
  'NORDA\nDW-640\n4471208935\n230 V 50 Hz',
  'Type: Dishwasher',
  'Refrigerant type R600a',
  'Model:\n220-240 V',
  'Eco mode 50',
  'Fordable',
  'Prod. Nr. 914 550 412',
  'SIN CFC 220',
  '',
])('proposes nothing for %j', (text) => {
  expect(parsePlate(text, ['Ford', '松下'])).toEqual({ brand: null, model: null, serial: null });
});

test('proposes only a model that is printed on the plate', () => {
  const plates = fc.string().map((text) => `Model: ${text}`.replace(/\s+/g, ' '));
  fc.assert(
    fc.property(plates, (text) => {
      expect(text).toContain(parsePlate(text).model ?? '');
    }),
    { seed: 7 },
  );
});
