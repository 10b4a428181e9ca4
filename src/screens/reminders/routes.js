import { ReminderDetailScreen } from './ReminderDetailScreen.js';
import { TaskFormScreen } from './TaskFormScreen.js';
import { UpkeepSuggestionsScreen } from './UpkeepSuggestionsScreen.js';

export const REMINDER_ROUTES = [
  { name: 'ReminderDetail', component: ReminderDetailScreen },
  { name: 'TaskForm', component: TaskFormScreen, options: { animation: 'slide_from_bottom' } },
  { name: 'UpkeepSuggestions', component: UpkeepSuggestionsScreen },
];
