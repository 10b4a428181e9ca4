export const FRIDGE_FREEZER_MANUAL = {
  title: 'Instructions',
  productName: 'Fridge freezer',
  brand: 'Kelvo',
  model: 'KF 310',
  illustration: 'fridge',
  color: [0.09, 0.42, 0.36],
  coverNote: 'Let the appliance stand upright for 4 hours before first use.',
  contentsTitle: 'Contents',
  chapters: [
    {
      title: 'Safety',
      blocks: [
        {
          warning:
            'WARNING: The refrigerant is flammable. Do not damage the pipes at the back of the appliance.',
        },
        {
          bullets: [
            'Keep the ventilation openings clear.',
            'Do not store aerosol cans inside.',
            'Do not freeze fizzy drinks, as the bottles may burst.',
            'Do not scrape off ice with a knife.',
          ],
        },
        { heading: 'Where to put it' },
        { text: 'Choose a dry room between 10 and 43 °C. Leave a gap of 5 cm behind the appliance.' },
      ],
    },
    {
      title: 'Settings',
      blocks: [
        { heading: 'Setting the temperature' },
        {
          text: 'Press Fridge or Freezer until the display shows the temperature that you want. We recommend 4 °C for the fridge and -18 °C for the freezer.',
        },
        { heading: 'Fast freeze' },
        {
          text: 'Press the snowflake button 6 hours before you add a lot of fresh food. Fast freeze ends by itself after 48 hours.',
        },
        { heading: 'Holiday mode' },
        {
          steps: [
            'Empty the fridge compartment.',
            'Hold Fridge for 5 seconds, until the display shows a parasol.',
            'Close the door. The freezer keeps running as usual.',
          ],
        },
      ],
    },
    {
      title: 'Cleaning and care',
      blocks: [
        { heading: 'Replacing the water filter' },
        { text: 'Replace the water filter every 6 months.' },
        {
          steps: [
            'Turn the old cartridge a quarter turn to the left and pull it out.',
            'Push in the new cartridge and turn it to the right.',
            'Run 3 litres of water through the dispenser.',
          ],
        },
        { heading: 'Cleaning the condenser' },
        { text: 'Vacuum the condenser coils once a year. Unplug the appliance first.' },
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
              ['A1', 'Door ajar', 'Close both doors. Press any button to silence the alarm.'],
              ['A2', 'Freezer too warm', 'Check whether the food has thawed. Turn on Fast freeze.'],
              ['F4', 'Fan blocked', 'Move food away from the vents in the back wall.'],
              ['F8', 'Sensor fault', 'Call customer service.'],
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
              ['Fridge volume', '216 litres'],
              ['Freezer volume', '94 litres'],
              ['Height', '1860 mm'],
              ['Width', '595 mm'],
              ['Energy use', '168 kWh a year'],
              ['Noise level', '36 dB'],
            ],
          },
        },
      ],
    },
  ],
};
