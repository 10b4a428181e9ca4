import { createTermTest } from './termSets.js';

// What goes wrong with appliances, in manuals' words. The synonym maps lead from householders' words to these.
export const isSymptomTerm = createTermTest({
  en: 'blocked condensation dirty flash foam frost leak mould noise odour overheat residue rust smoke spark stain vibration wet',
  de: 'blinken funken geräusch geruch kondenswasser nass rauch rost schaum undicht verschmutzt verstopft vibration',
  fr: 'bruit clignoter condensation étincelle fuite fumée givre humide mousse obstrué odeur rouille sale vibration',
});
