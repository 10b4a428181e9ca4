import { showSuccessToast } from '../../components/common/feedback.js';
import { i18n } from '../../i18n.js';
import { formatDate } from '../../locales/formatters.js';
import { restoreReminder } from '../../services/reminders/changeReminder.js';

/** Confirms the `change` that the action `actionName` returned, and offers to undo it. */
export function showChangeToast(context, actionName, { previous, reminder }) {
  const message = i18n.t(`reminders:toast.${previous.row.kind}.${actionName}`, {
    date: reminder && formatDate(reminder.dueDate),
  });
  showSuccessToast(message, { onUndo: () => restoreReminder(context, previous) });
}
