import { COFFEE_MACHINE_MANUAL } from './manuals/coffeeMachine.js';
import { DISHWASHER_MANUAL } from './manuals/dishwasher.js';
import { FRIDGE_FREEZER_MANUAL } from './manuals/fridgeFreezer.js';
import { TUMBLE_DRYER_MANUAL } from './manuals/tumbleDryer.js';
import { WASHING_MACHINE_MANUAL } from './manuals/washingMachine.js';

/** Manuals of invented brands. Pass one to createManualPdf. */
export const SAMPLE_MANUALS = {
  dishwasher: DISHWASHER_MANUAL,
  fridgeFreezer: FRIDGE_FREEZER_MANUAL,
  coffeeMachine: COFFEE_MACHINE_MANUAL,
  washingMachine: WASHING_MACHINE_MANUAL,
  tumbleDryer: TUMBLE_DRYER_MANUAL,
};
