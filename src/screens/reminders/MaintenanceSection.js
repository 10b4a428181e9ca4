import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { RowCard } from '../../components/common/Card.js';
import { ListRow } from '../../components/common/ListRow.js';
import { SectionHeader } from '../../components/common/SectionHeader.js';
import { QueryFallback } from '../../components/common/StateView.js';
import { useServiceQuery } from '../../hooks/useServiceQuery.js';
import { joinDetails } from '../../locales/formatters.js';
import { listProductReminders } from '../../services/reminders/reminders.js';
import { listUpkeepSuggestions } from '../../services/reminders/upkeep/upkeepSuggestions.js';
import { ReminderBadge } from './ReminderBadge.js';
import { KIND_ICONS } from './reminderLabels.js';
import { REMINDER_TOPICS } from './reminderQueries.js';
import { UpkeepSuggestions } from './UpkeepSuggestions.js';
import { useReminderActions } from './useReminderActions.js';

function TaskRow({ task }) {
  const { t } = useTranslation('reminders');
  const { openDetail } = useReminderActions();
  const { title, intervalDays, manualId, pageNumber } = task;
  return (
    <ListRow
      icon={KIND_ICONS.maintenance}
      title={title}
      subtitle={joinDetails(
        t('interval', { count: intervalDays }),
        manualId && t('pageInline', { pageNumber }),
      )}
      badge={<ReminderBadge reminder={task} hasKindIcon={false} />}
      onPress={() => openDetail(task)}
    />
  );
}

/** A product's tasks and the suggestions from its manuals, as siblings for a Screen's content. */
export function MaintenanceSection({ product }) {
  const { t } = useTranslation('reminders');
  const navigation = useNavigation();
  const remindersQuery = useServiceQuery(listProductReminders, [product.id], { topics: REMINDER_TOPICS });
  const { data: suggestions = [] } = useServiceQuery(listUpkeepSuggestions, [product.id], {
    topics: ['reminders', 'manuals'],
  });
  const tasks = remindersQuery.data?.filter(({ kind }) => kind === 'maintenance');
  const openTaskForm = () => navigation.navigate('TaskForm', { productId: product.id });

  return (
    <>
      <SectionHeader title={t('maintenance.title')} addLabel={t('actions.addTask')} onAdd={openTaskForm} />
      {!tasks && <QueryFallback query={remindersQuery} />}
      {tasks?.length > 0 && (
        <RowCard>
          {tasks.map((task) => (
            <TaskRow key={task.id} task={task} />
          ))}
        </RowCard>
      )}
      {tasks?.length === 0 && suggestions.length === 0 && (
        <RowCard>
          <ListRow
            icon={KIND_ICONS.maintenance}
            title={t('maintenance.emptyTitle')}
            subtitle={t('maintenance.emptyMessage')}
            onPress={openTaskForm}
          />
        </RowCard>
      )}
      <UpkeepSuggestions suggestions={suggestions} />
    </>
  );
}
