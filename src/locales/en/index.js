import ask from './ask.json';
import backup from './backup.json';
import capture from './capture.json';
import common from './common.json';
import extras from './extras.json';
import manuals from './manuals.json';
import products from './products.json';
import reminders from './reminders.json';
import settings from './settings.json';
import translation from './translation.json';
import viewer from './viewer.json';

export const EN_MESSAGES = {
  ask,
  backup,
  capture,
  common,
  extras,
  manuals,
  products,
  reminders,
  settings,
  translation,
  viewer,
};
