import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionSheet } from '../../components/common/ActionSheet.js';
import { IconButton } from '../../components/common/IconButton.js';
import { useToday } from '../../context/ServiceContext.js';
import { formatDate, joinDetails } from '../../locales/formatters.js';
import { computeNextDueDate, computeSnoozedDueDate, isOpenState } from '../../services/reminders/schedule.js';
import { SIZES, SPACING } from '../../styles/tokens.js';
import { formatReminderTitle, SNOOZE_ICON } from './reminderLabels.js';

function formatMenuTitle(t, reminder, today) {
  return joinDetails(formatReminderTitle(t, reminder, today), reminder.productName);
}

/** Places the button that opens a reminder's menu beside its row, since touchables must not nest. */
export function RowWithMenuButton({ reminder, onOpenMenu, children }) {
  const { t } = useTranslation('reminders');
  return (
    <View style={styles.row}>
      <View style={styles.content}>{children}</View>
      <IconButton
        icon="dots-vertical"
        variant="plain"
        label={t('menu.open', { title: formatMenuTitle(t, reminder, useToday()) })}
        onPress={() => onOpenMenu(reminder)}
        style={styles.button}
      />
    </View>
  );
}

/** Mark done, Snooze and Edit, each with its effect. `actions` is the result of useReminderActions. */
export function ReminderMenu({ reminder, actions, isVisible, onClose }) {
  const { t } = useTranslation('reminders');
  const today = useToday();
  const { kind, state, dueDate, intervalDays } = reminder;
  const isTask = kind === 'maintenance';
  const describeAction = (name, date) => t(`menu.${kind}.${name}`, { date: date && formatDate(date) });

  const menuActions = [
    isOpenState(state) && {
      icon: 'check',
      label: t('actions.markDone'),
      description: describeAction('markDone', isTask && computeNextDueDate(today, intervalDays)),
      onPress: () => actions.markDone(reminder),
    },
    isOpenState(state) && {
      icon: SNOOZE_ICON,
      label: t('actions.snooze'),
      description: describeAction('snooze', computeSnoozedDueDate(dueDate, today)),
      onPress: () => actions.snooze(reminder),
    },
    {
      icon: 'pencil-outline',
      label: t('actions.edit'),
      description: describeAction('edit'),
      onPress: () => actions.openEditForm(reminder),
    },
  ];
  return (
    <ActionSheet
      isVisible={isVisible}
      title={formatMenuTitle(t, reminder, today)}
      actions={menuActions}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: { flex: 1 },
  // The button reaches into the card's padding, which leaves the row its width.
  button: { width: SIZES.touchTarget, marginEnd: -SPACING.card },
});
