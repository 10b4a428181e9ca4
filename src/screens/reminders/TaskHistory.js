import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button.js';
import { RowCard } from '../../components/common/Card.js';
import { IconButton } from '../../components/common/IconButton.js';
import { ListRow } from '../../components/common/ListRow.js';
import { SectionHeader } from '../../components/common/SectionHeader.js';
import { useServiceContext, useToday } from '../../context/ServiceContext.js';
import { useSingleTapAction } from '../../hooks/useSingleTapAction.js';
import { formatDate } from '../../locales/formatters.js';
import { countDaysBetween } from '../../services/reminders/schedule.js';
import { deleteCompletion } from '../../services/reminders/tasks.js';
import { showChangeToast } from './changeToast.js';
import { useCompletionDates } from './reminderQueries.js';
import { useReminderActions } from './useReminderActions.js';

const INITIAL_ROW_COUNT = 5;
const ADDED_ROW_COUNT = 20;

function CompletionRow({ date, onRemove }) {
  const { t } = useTranslation('reminders');
  const dayCount = countDaysBetween(date, useToday());
  const label = t('history.remove', { date: formatDate(date) });
  return (
    <ListRow
      icon="check"
      tone="success"
      title={formatDate(date)}
      subtitle={dayCount > 0 ? t('state.daysAgo', { count: dayCount }) : t('state.today')}
      trailing={<IconButton icon="close" variant="plain" label={label} onPress={() => onRemove(date)} />}
    />
  );
}

/** The dates on which a task was done, with a way to add an earlier one. */
export function TaskHistory({ task }) {
  const { t } = useTranslation('reminders');
  const context = useServiceContext();
  const { DatePicker } = context;
  const today = useToday();
  const { markDone } = useReminderActions();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const dates = useCompletionDates(task.id);
  const removeDate = useSingleTapAction(async (date) =>
    showChangeToast(context, 'removeDate', await deleteCompletion(context, task.id, date)),
  );

  return (
    <>
      <SectionHeader title={t('history.title')} />
      <RowCard>
        <ListRow
          icon="calendar-plus"
          title={t('history.addDate')}
          subtitle={task.lastDone ? null : t('history.empty')}
          onPress={() => setIsPickerVisible(true)}
        />
        {dates.slice(0, rowCount).map((date) => (
          <CompletionRow key={date} date={date} onRemove={removeDate} />
        ))}
      </RowCard>
      {dates.length > rowCount && (
        <Button
          isCompact
          variant="text"
          icon="chevron-down"
          label={t('history.showMore')}
          onPress={() => setRowCount(rowCount + ADDED_ROW_COUNT)}
        />
      )}
      <DatePicker
        isVisible={isPickerVisible}
        title={t('history.pickerTitle')}
        value={today}
        maximumDate={today}
        onSelect={(date) => markDone(task, date)}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
