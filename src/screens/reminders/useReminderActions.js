import { useNavigation } from '@react-navigation/native';
import { useServiceContext } from '../../context/ServiceContext.js';
import { useSingleTapAction } from '../../hooks/useSingleTapAction.js';
import { openTab } from '../../navigation/openTab.js';
import { markReminderDone, snoozeReminder } from '../../services/reminders/reminderActions.js';
import { phraseTaskQuestion } from '../../services/reminders/taskQuestion.js';
import { showChangeToast } from './changeToast.js';

/** Returns the handlers that every view of a reminder shares. Each takes the reminder. */
export function useReminderActions() {
  const context = useServiceContext();
  const navigation = useNavigation();

  const markDone = useSingleTapAction(async (reminder, completionDate) =>
    showChangeToast(context, 'markDone', await markReminderDone(context, reminder.id, completionDate)),
  );
  const snooze = useSingleTapAction(async (reminder) =>
    showChangeToast(context, 'snooze', await snoozeReminder(context, reminder)),
  );

  function openDetail(reminder) {
    navigation.navigate('ReminderDetail', { reminderId: reminder.id });
  }

  /** A warranty is edited with its product. */
  function openEditForm({ id, kind, productId }) {
    if (kind === 'maintenance') navigation.navigate('TaskForm', { reminderId: id });
    else navigation.navigate('ProductForm', { productId });
  }

  /** Opens the page that a task or suggestion came from, or else asks the product's manuals. */
  function openInstructions({ productId, title, manualId, pageNumber, boxJson }) {
    if (manualId) navigation.navigate('ManualViewer', { manualId, pageNumber, box: JSON.parse(boxJson) });
    else openTab(navigation, 'Ask', { productId, question: phraseTaskQuestion(context, title) });
  }

  return { markDone, snooze, openDetail, openEditForm, openInstructions };
}
