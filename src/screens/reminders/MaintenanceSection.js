import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { RowCard } from '../../components/common/Card.js';
import { ListRow } from '../../components/common/ListRow.js';
import { SectionHeader } from '../../components/common/SectionHeader.js';
import { QueryFallback } from '../../components/common/StateView.js';
import { useServiceQuery } from '../../hooks/useServiceQuery.js';
import { joinDetails } from '../../locales/formatters.js';
import { listProductReminders } from '../../services/reminders/reminders.js';
import { ReminderBadge } from './ReminderBadge.js';
import { KIND_ICONS } from './reminderLabels.js';
import { REMINDER_TOPICS, useUpkeepSuggestions } from './reminderQueries.js';
import { useReminderActions } from './useReminderActions.js';

const PREVIEWED_SUGGESTION_COUNT = 2;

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

function SuggestionsRow({ product, suggestions }) {
  const { t } = useTranslation('reminders');
  const navigation = useNavigation();
  const titles = suggestions.slice(0, PREVIEWED_SUGGESTION_COUNT).map(({ title }) => title);
  return (
    <ListRow
      icon="lightbulb-on-outline"
      tone="warning"
      title={t('suggestions.count', { count: suggestions.length })}
      subtitle={joinDetails(...titles)}
      onPress={() =>
        navigation.navigate('UpkeepSuggestions', { productId: product.id, productName: product.name })
      }
    />
  );
}

/** A product's tasks and a link to the suggestions from its manuals, as siblings for a Screen's content. */
export function MaintenanceSection({ product }) {
  const { t } = useTranslation('reminders');
  const navigation = useNavigation();
  const remindersQuery = useServiceQuery(listProductReminders, [product.id], { topics: REMINDER_TOPICS });
  const { data: suggestions = [] } = useUpkeepSuggestions(product.id);
  const tasks = remindersQuery.data?.filter(({ kind }) => kind === 'maintenance');
  const openTaskForm = () => navigation.navigate('TaskForm', { productId: product.id });

  return (
    <>
      <SectionHeader title={t('maintenance.title')} addLabel={t('actions.addTask')} onAdd={openTaskForm} />
      {tasks ? (
        <RowCard>
          {tasks.map((task) => (
            <TaskRow key={task.id} task={task} />
          ))}
          {suggestions.length > 0 && <SuggestionsRow product={product} suggestions={suggestions} />}
          {tasks.length === 0 && suggestions.length === 0 && (
            <ListRow
              icon={KIND_ICONS.maintenance}
              title={t('maintenance.emptyTitle')}
              subtitle={t('maintenance.emptyMessage')}
              onPress={openTaskForm}
            />
          )}
        </RowCard>
      ) : (
        <QueryFallback query={remindersQuery} />
      )}
    </>
  );
}
