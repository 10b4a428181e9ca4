export const WASHING_MACHINE_MANUAL = {
  title: 'User guide',
  productName: 'Washing machine',
  brand: 'Norda',
  model: 'WM-8200',
  illustration: 'washer',
  color: [0.15, 0.25, 0.56],
  coverNote: 'Remove the four transit bolts before the first wash.',
  contentsTitle: 'Contents',
  chapters: [
    {
      title: 'Safety',
      blocks: [
        { warning: 'WARNING: Check that no child or pet is in the drum before you close the door.' },
        {
          bullets: [
            'Do not wash items that are soaked in petrol or solvent.',
            'Do not force the door open during a programme.',
            'Empty all pockets, as coins can damage the pump.',
            'Close the tap when you go away.',
          ],
        },
      ],
    },
    {
      title: 'Washing',
      blocks: [
        {
          steps: [
            'Load the drum loosely and close the door.',
            'Put detergent in compartment II of the drawer.',
            'Turn the dial to a programme and press Start.',
          ],
        },
        {
          table: {
            columnWidths: [80, 152, 80],
            rows: [
              ['Name', 'Use it for', 'Max load'],
              ['Cotton', 'Towels and bed linen', '8 kg'],
              ['Synthetics', 'Shirts and sportswear', '4 kg'],
              ['Wool', 'Knitwear and silk', '2 kg'],
              ['Quick 20', 'Lightly worn clothes', '2 kg'],
            ],
          },
        },
        { heading: 'Changing the spin speed' },
        { text: 'Press Spin before you start. Choose 400, 800, 1200 or 1400 rpm.' },
      ],
    },
    {
      title: 'Cleaning and care',
      blocks: [
        { heading: 'Running a drum clean' },
        {
          text: 'Run a drum clean every 2 months. Empty the drum, turn the dial to Drum clean and press Start.',
        },
        { heading: 'Cleaning the pump filter' },
        { text: 'Clean the pump filter every 3 months.' },
        { warning: 'CAUTION: The water may be hot. Let it cool first.' },
        {
          steps: [
            'Open the flap at the bottom right and put a tray under it.',
            'Unscrew the cap slowly and let the water run out.',
            'Remove fluff and coins, then screw the cap in tightly.',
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
              ['E10', 'No water', 'Open the tap. Straighten the inlet hose.'],
              ['E20', 'Pump blocked', 'Clean the pump filter.'],
              ['E40', 'Door not locked', 'Remove trapped laundry and close the door firmly.'],
              ['E60', 'Unbalanced load', 'Spread out the laundry and spin again.'],
            ],
          },
        },
      ],
    },
    {
      title: 'Specifications',
      blocks: [
        {
          table: {
            columnWidths: [156, 156],
            rows: [
              ['Item', 'Value'],
              ['Capacity', '8 kg'],
              ['Top spin speed', '1400 rpm'],
              ['Height', '850 mm'],
              ['Width', '600 mm'],
              ['Weight', '71 kg'],
            ],
          },
        },
      ],
    },
  ],
};
