import { useTranslation } from 'react-i18next';
import { Pill } from '../../components/common/Pill.js';
import { useToday } from '../../context/ServiceContext.js';
import { describeState, formatShortDate, KIND_ICONS } from './reminderLabels.js';

/** The short state of an open reminder, for a product's or a task's row. Renders nothing without one. */
export function ReminderBadge({ reminder, hasKindIcon = true }) {
  const { t } = useTranslation('reminders');
  const today = useToday();
  if (!reminder) return null;

  if (reminder.state === 'overdue') {
    return <Pill tone="error" label={t(reminder.kind === 'warranty' ? 'warranty.ended' : 'state.overdue')} />;
  }
  const pill = describeState(t, reminder, today) ?? { label: formatShortDate(reminder.dueDate, today) };
  return <Pill icon={hasKindIcon ? KIND_ICONS[reminder.kind] : undefined} {...pill} />;
}
