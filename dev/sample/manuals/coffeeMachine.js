export const COFFEE_MACHINE_MANUAL = {
  title: 'Bedienungsanleitung',
  productName: 'Kaffeevollautomat',
  brand: 'Brevano',
  model: 'Crema 5',
  illustration: 'coffeeMachine',
  color: [0.36, 0.21, 0.14],
  coverNote: 'Bitte lesen Sie diese Anleitung vor dem ersten Gebrauch.',
  contentsTitle: 'Inhalt',
  chapters: [
    {
      title: 'Sicherheit',
      blocks: [
        { text: 'Das Gerät ist nur für die Zubereitung von Kaffee im Haushalt bestimmt.' },
        { warning: 'WARNUNG: Die Dampfdüse wird sehr heiß. Fassen Sie sie nur am Griff an.' },
        {
          bullets: [
            'Tauchen Sie das Gerät niemals in Wasser.',
            'Ziehen Sie vor der Reinigung den Netzstecker.',
            'Füllen Sie nur geröstete Bohnen in das Mahlwerk.',
            'Kinder dürfen nicht mit dem Gerät spielen.',
          ],
        },
      ],
    },
    {
      title: 'Kaffee zubereiten',
      blocks: [
        {
          steps: [
            'Füllen Sie den Wassertank mit kaltem Wasser.',
            'Stellen Sie eine Tasse unter den Auslauf.',
            'Drücken Sie die Taste Espresso oder Kaffee.',
          ],
        },
        { heading: 'Mahlgrad einstellen' },
        {
          text: 'Drehen Sie den Regler im Bohnenbehälter nur bei laufendem Mahlwerk. Stufe 1 ist fein, Stufe 7 ist grob.',
        },
        { heading: 'Milch aufschäumen' },
        {
          steps: [
            'Tauchen Sie die Dampfdüse in kalte Milch.',
            'Drücken Sie die Taste Dampf.',
            'Wischen Sie die Düse danach feucht ab.',
          ],
        },
      ],
    },
    {
      title: 'Reinigung und Pflege',
      blocks: [
        { heading: 'Entkalken' },
        { text: 'Entkalken Sie das Gerät alle 3 Monate.' },
        {
          steps: [
            'Füllen Sie 100 ml Entkalker und 500 ml Wasser in den Tank.',
            'Stellen Sie ein großes Gefäß unter den Auslauf.',
            'Halten Sie die Taste Pflege 5 Sekunden gedrückt.',
            'Spülen Sie danach mit einem vollen Tank nach.',
          ],
        },
        { warning: 'ACHTUNG: Verwenden Sie keinen Essig. Er greift die Dichtungen an.' },
        { heading: 'Brühgruppe reinigen' },
        { text: 'Spülen Sie die Brühgruppe einmal pro Woche unter lauwarmem Wasser ab.' },
      ],
    },
    {
      title: 'Störungen beheben',
      blocks: [
        {
          table: {
            columnWidths: [46, 96, 170],
            rows: [
              ['Code', 'Ursache', 'Abhilfe'],
              ['F01', 'Wassertank leer', 'Füllen Sie den Tank und setzen Sie ihn wieder ein.'],
              ['F02', 'Tropfschale voll', 'Leeren Sie die Tropfschale.'],
              [
                'F03',
                'Mahlwerk blockiert',
                'Saugen Sie den Bohnenbehälter aus. Wählen Sie einen gröberen Mahlgrad.',
              ],
              ['F06', 'Gerät überhitzt', 'Lassen Sie das Gerät 30 Minuten abkühlen.'],
            ],
          },
        },
      ],
    },
    {
      title: 'Technische Daten',
      blocks: [
        {
          table: {
            columnWidths: [156, 156],
            rows: [
              ['Merkmal', 'Wert'],
              ['Wassertank', '1,8 Liter'],
              ['Bohnenbehälter', '250 g'],
              ['Pumpendruck', '15 bar'],
              ['Leistung', '1450 W'],
              ['Gewicht', '8,9 kg'],
            ],
          },
        },
        { text: 'Das Typenschild befindet sich auf der Unterseite des Geräts.' },
      ],
    },
  ],
};
