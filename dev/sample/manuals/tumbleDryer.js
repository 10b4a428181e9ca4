export const TUMBLE_DRYER_MANUAL = {
  title: 'Quick guide',
  productName: 'Tumble dryer',
  brand: 'Kelvo',
  model: 'TD 70',
  illustration: 'dryer',
  color: [0.68, 0.29, 0.12],
  coverNote: 'Dry only laundry that has been washed and spun.',
  contentsTitle: 'Contents',
  chapters: [
    {
      title: 'Drying',
      blocks: [
        { warning: 'WARNING: Laundry with oil stains can catch fire. Do not tumble dry it.' },
        {
          steps: [
            'Load up to 7 kg of laundry and close the door.',
            'Choose Iron dry, Cupboard dry or Extra dry.',
            'Press Start.',
          ],
        },
        { heading: 'Anti-crease' },
        {
          text: 'When the programme ends, the drum turns now and then for an hour to prevent creases. Open the door to stop it.',
        },
      ],
    },
    {
      title: 'Cleaning and care',
      blocks: [
        { heading: 'Lint screen and water tank' },
        { text: 'Wipe the lint screen and empty the water tank after each load.' },
        { heading: 'Cleaning the heat exchanger' },
        { text: 'Clean the heat exchanger every 4 months.' },
        {
          steps: [
            'Open the flap below the door.',
            'Turn both levers and take off the cover.',
            'Vacuum the fins gently with a brush nozzle.',
          ],
        },
      ],
    },
    {
      title: 'Error codes',
      blocks: [
        {
          table: {
            columnWidths: [46, 90, 176],
            rows: [
              ['Code', 'Cause', 'What to do'],
              ['C1', 'Tank full', 'Empty the water tank and press Start.'],
              ['C2', 'Airflow blocked', 'Wipe the lint screen. Clean the heat exchanger.'],
              [
                'C6',
                'Drum not turning',
                'Take out some laundry. If the code returns, call customer service.',
              ],
            ],
          },
        },
      ],
    },
  ],
};
