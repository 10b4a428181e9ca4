import { foldText } from '../foldText.js';

const DEFAULT_ICON = 'power-plug-outline';

// The first match wins, so "dishwasher" precedes "washer" and "hair dryer" precedes "dryer".
const ICON_PATTERNS = [
  ['dishwasher', /dish|geschirr|spulmaschine|vaisselle|صحون|اطباق|جلاية/],
  ['hair-dryer', /hair|fohn|cheveux|شعر/],
  ['washing-machine', /wash|wasch|lave.linge|غسالة/],
  ['tumble-dryer', /dryer|drier|trockner|seche|مجفف|نشافة/],
  ['fridge-outline', /fridge|freezer|refrig|kuhl|gefrier|frigo|congel|ثلاجة|فريزر/],
  ['coffee-maker', /coffee|espresso|kaffee|cafe|قهوة/],
  ['microwave', /microwave|mikrowelle|micro.onde|ميكرو/],
  ['stove', /oven|stove|cooker|\bhob\b|cooktop|\brange\b|ofen|herd|\bfour\b|فرن|موقد/],
  ['kettle', /kettle|wasserkocher|bouilloire|غلاية/],
  ['toaster', /toaster|grille.pain|محمصة/],
  ['blender', /blender|mixer|processor|خلاط/],
  ['robot-vacuum', /robot/],
  ['vacuum', /vacuum|hoover|sauger|aspirateur|مكنسة/],
  ['television', /\btv\b|televis|fernseh|تلفاز|تلفزيون/],
  ['heat-pump-outline', /heat pump|warmepumpe|pompe a chaleur/],
  ['air-conditioner', /air.?con|\ba\/?c\b|klima|climatis|مكيف/],
  ['air-purifier', /purifier|humidifier|منقي/],
  ['water-boiler', /boiler|water heater|furnace|chaudiere|سخان/],
  ['radiator', /heater|radiator|heizung|مدفاة/],
  ['thermostat', /thermostat/],
  ['smoke-detector-variant', /smoke|alarm|rauchmelder|دخان/],
  ['fan', /\bfan\b|hood|ventilat|مروحة|شفاط/],
  ['router-wireless', /router|modem|wi.?fi|راوتر/],
  ['printer', /printer|drucker|imprimante|طابعة/],
  ['laptop', /laptop|computer|حاسوب/],
  ['speaker', /speaker|sound|سماعة/],
  ['iron', /\biron\b|bugeleisen|مكواة/],
  ['mower', /mower|maher|tondeuse/],
  ['grill', /grill|barbecue|bbq|شواية/],
  ['pool', /pool|مسبح/],
];

/** Returns the MaterialCommunityIcons name that suits a product's name. */
export function getProductIconName(productName) {
  const foldedName = foldText(productName);
  return ICON_PATTERNS.find(([, pattern]) => pattern.test(foldedName))?.[0] ?? DEFAULT_ICON;
}
