export const DISHWASHER_MANUAL = {
  title: 'User manual',
  productName: 'Dishwasher',
  brand: 'Norda',
  model: 'DW-640',
  illustration: 'dishwasher',
  color: [0.06, 0.33, 0.47],
  coverNote: 'Read these instructions before use and keep them safe.',
  contentsTitle: 'Contents',
  chapters: [
    {
      title: 'Safety',
      blocks: [
        {
          text: 'This appliance is made for washing household dishes indoors. Any other use may be dangerous.',
        },
        { warning: 'WARNING: Dishwasher detergent is corrosive. Keep children away from the open door.' },
        {
          bullets: [
            'Place knives with their points down, or lay them flat.',
            'Do not sit or stand on the open door.',
            'Do not use solvents inside the appliance.',
            'Have a damaged power cord replaced by a technician.',
          ],
        },
        { heading: 'Disposal' },
        {
          text: 'Cut off the power cord and break the door latch, so that no child can be locked in. Take the old appliance to a recycling centre.',
        },
      ],
    },
    {
      title: 'Installation',
      blocks: [
        { heading: 'Connecting the water' },
        {
          steps: [
            'Screw the inlet hose onto a cold water tap by hand.',
            'Hook the drain hose between 40 and 100 cm above the floor.',
            'Open the tap and check both joints for drips.',
          ],
        },
        { heading: 'Levelling the appliance' },
        {
          steps: [
            'Lay a spirit level on the top edge of the door.',
            'Turn the two front feet until the bubble is centred.',
            'Fix the brackets to the underside of the worktop.',
          ],
        },
        { warning: 'CAUTION: Use an earthed socket. Do not use an extension lead.' },
      ],
    },
    {
      title: 'Control panel',
      blocks: [
        {
          table: {
            columnWidths: [90, 222],
            rows: [
              ['Button', 'Function'],
              ['On/Off', 'Switches the appliance on or off.'],
              ['Programme', 'Steps through the wash programmes.'],
              ['Delay', 'Postpones the start by 1 to 24 hours.'],
              ['Half load', 'Saves water when one basket is empty.'],
              ['Start', 'Starts or pauses the programme.'],
            ],
          },
        },
        { heading: 'Child lock' },
        {
          text: 'To turn the child lock on, hold Delay and Half load together for 3 seconds. A key appears in the display. Hold the same buttons again to turn it off.',
        },
      ],
    },
    {
      title: 'Salt and rinse aid',
      blocks: [
        { heading: 'Adding salt' },
        {
          steps: [
            'Pull out the lower basket and unscrew the salt cap.',
            'Pour in up to 1 kg of dishwasher salt with the funnel.',
            'Close the cap and run the Rinse programme at once.',
          ],
        },
        { heading: 'Adding rinse aid' },
        { text: 'Refill the rinse aid when the star symbol lights up.' },
        {
          steps: [
            'Lift the flap beside the detergent dispenser.',
            'Pour in rinse aid up to the MAX mark.',
            'Wipe up any spills and press the flap shut.',
          ],
        },
      ],
    },
    {
      title: 'Loading the baskets',
      blocks: [
        { text: 'Scrape off large scraps of food. There is no need to rinse the dishes first.' },
        { heading: 'Upper basket' },
        {
          text: 'Load cups, glasses and small bowls with their openings facing down. To raise the basket, lift both sides until they click.',
        },
        { heading: 'Lower basket' },
        { text: 'Load pans and plates of up to 31 cm. Make sure that the spray arms can turn freely.' },
        { heading: 'Items to wash by hand' },
        {
          bullets: [
            'Wooden boards and spoons',
            'Cast iron, copper and pewter',
            'Lead crystal and hand-painted china',
          ],
        },
      ],
    },
    {
      title: 'Programmes',
      blocks: [
        { text: 'Choose the programme that suits the load.' },
        {
          table: {
            columnWidths: [70, 126, 54, 62],
            rows: [
              ['Name', 'Use it for', 'Heat', 'Time'],
              ['Eco', 'Everyday dishes, with the least energy', '50 °C', '195 min'],
              ['Auto', 'Mixed loads', '60 °C', '140 min'],
              ['Intensive', 'Pots and pans with burnt-on food', '70 °C', '155 min'],
              ['Glass', 'Delicate glassware', '40 °C', '90 min'],
              ['Quick', 'Lightly soiled dishes', '45 °C', '30 min'],
              ['Rinse', 'Dishes that will be washed later', 'Cold', '12 min'],
            ],
          },
        },
      ],
    },
    {
      title: 'Daily use',
      blocks: [
        { heading: 'Starting a programme' },
        {
          steps: [
            'Put one tablet in the dispenser and close the lid.',
            'Press On/Off and choose a programme.',
            'Press Start and close the door.',
          ],
        },
        { heading: 'Delaying the start' },
        {
          text: 'Press Delay until the display shows the number of hours that you want to wait, then press Start.',
        },
        { heading: 'Cancelling a programme' },
        { text: 'Hold Start for 3 seconds. The pump empties the tub, which takes about a minute.' },
        { warning: 'CAUTION: Hot steam escapes if you open the door during a programme.' },
      ],
    },
    {
      title: 'Cleaning the filter',
      blocks: [
        {
          text: 'Clean the filter once a month. A dirty filter leaves food on the dishes and slows the pump.',
        },
        { warning: 'WARNING: Broken glass can collect in the filter. Wear gloves.' },
        {
          steps: [
            'Pull out the lower basket.',
            'Turn the filter anticlockwise and lift it out.',
            'Rinse it under running water with a soft brush.',
            'Put it back and turn it until the arrows meet.',
          ],
        },
        { text: 'Never run the dishwasher without the filter.' },
      ],
    },
    {
      title: 'Care',
      blocks: [
        { heading: 'Cleaning the spray arms' },
        { text: 'Clean the spray arms every 3 months.' },
        {
          steps: [
            'Pull the lower arm straight up, and unscrew the upper arm.',
            'Clear the holes with a toothpick.',
            'Rinse both arms and refit them.',
          ],
        },
        { heading: 'Descaling' },
        {
          text: 'Descale the dishwasher every 6 months. Run the Intensive programme empty, with a dishwasher descaler.',
        },
        { heading: 'Door seal' },
        { text: 'Wipe the door seal with a damp cloth. Do not use scouring pads or bleach.' },
      ],
    },
    {
      title: 'Troubleshooting',
      blocks: [
        { text: 'Check the table before you call customer service.' },
        {
          table: {
            columnWidths: [46, 68, 198],
            rows: [
              ['Code', 'Cause', 'What to do'],
              ['E1', 'Door open', 'Close the door until it clicks.'],
              ['E3', 'No water', 'Open the tap. Clean the inlet sieve.'],
              [
                'E5',
                'Drain blocked',
                'Switch off and unplug the appliance. Take out the filter and rinse it. Check that the drain hose is not kinked.',
              ],
              ['E7', 'Heater fault', 'Call customer service.'],
              ['E9', 'Leak detected', 'Close the tap and let the appliance drain.'],
            ],
          },
        },
      ],
    },
    {
      title: 'Washing results',
      blocks: [
        {
          table: {
            columnWidths: [114, 198],
            rows: [
              ['Problem', 'What to do'],
              [
                'Dishes are still wet',
                'Refill the rinse aid. Open the door a little when the programme ends.',
              ],
              ['White film on glasses', 'Refill the salt, and check that the salt cap is tight.'],
              [
                'Food is left on plates',
                'Load the plates so that they do not touch. Choose a hotter programme.',
              ],
              ['The tablet does not dissolve', 'Move tall items away from the lid of the dispenser.'],
              ['Bad smell', 'Clean the filter, then run the Intensive programme empty.'],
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
              ['Capacity', '14 place settings'],
              ['Height', '845 mm'],
              ['Width', '598 mm'],
              ['Depth', '600 mm'],
              ['Weight', '44 kg'],
              ['Power supply', '230 V, 50 Hz, 1900 W'],
              ['Water use (Eco)', '9.5 litres'],
              ['Noise level', '44 dB'],
            ],
          },
        },
      ],
    },
    {
      title: 'Warranty and service',
      blocks: [
        {
          text: 'Norda repairs faults in materials and workmanship free of charge for 24 months from the date of purchase. Keep your receipt.',
        },
        { heading: 'Before you call' },
        {
          text: 'Have the model and the serial number ready. Both are on the rating plate, on the right edge of the door.',
        },
        { heading: 'Not covered' },
        {
          bullets: [
            'Damage from frost or limescale',
            'Repairs by anyone but a Norda technician',
            'Commercial use',
          ],
        },
      ],
    },
  ],
};
