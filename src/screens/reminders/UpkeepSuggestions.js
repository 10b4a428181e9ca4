import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button.js';
import { ButtonRow } from '../../components/common/ButtonRow.js';
import { Card } from '../../components/common/Card.js';
import { showSuccessToast } from '../../components/common/feedback.js';
import { ListRow } from '../../components/common/ListRow.js';
import { useServiceContext } from '../../context/ServiceContext.js';
import { joinDetails } from '../../locales/formatters.js';
import {
  addSuggestedTask,
  dismissSuggestion,
  reopenSuggestion,
} from '../../services/reminders/upkeep/upkeepSuggestions.js';
import { SPACING } from '../../styles/tokens.js';
import { ManualQuote } from './ManualQuote.js';
import { useReminderActions } from './useReminderActions.js';
import { useSingleTapAction } from './useSingleTapAction.js';

const COLLAPSED_COUNT = 2;

function SuggestionCard({ suggestion, onAdd, onDismiss }) {
  const { t } = useTranslation('reminders');
  const { openInstructions } = useReminderActions();
  const { title, intervalDays } = suggestion;
  return (
    <Card style={styles.card}>
      <ListRow
        icon="lightbulb-on-outline"
        title={title}
        subtitle={joinDetails(t('suggestions.label'), t('intervalInline', { count: intervalDays }))}
      />
      <ManualQuote source={suggestion} onPress={() => openInstructions(suggestion)} />
      <ButtonRow>
        <Button
          isCompact
          icon="plus"
          label={t('actions.add')}
          accessibleLabel={t('suggestions.addLabel', { title })}
          style={styles.button}
          onPress={() => onAdd(suggestion)}
        />
        <Button
          isCompact
          variant="secondary"
          label={t('suggestions.dismiss')}
          accessibleLabel={t('suggestions.dismissLabel', { title })}
          style={styles.button}
          onPress={() => onDismiss(suggestion)}
        />
      </ButtonRow>
    </Card>
  );
}

/** The upkeep found in a product's manuals, each to add or dismiss. */
export function UpkeepSuggestions({ suggestions }) {
  const { t } = useTranslation('reminders');
  const context = useServiceContext();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleSuggestions = isExpanded ? suggestions : suggestions.slice(0, COLLAPSED_COUNT);
  const hiddenCount = suggestions.length - visibleSuggestions.length;

  const handleAdd = useSingleTapAction(async (suggestion) => {
    const reminderId = await addSuggestedTask(context, suggestion);
    showSuccessToast(t('toast.taskAdded'), {
      onUndo: () => reopenSuggestion(context, suggestion, reminderId),
    });
  });
  const handleDismiss = useSingleTapAction(async (suggestion) => {
    await dismissSuggestion(context, suggestion);
    showSuccessToast(t('toast.suggestionDismissed'), { onUndo: () => reopenSuggestion(context, suggestion) });
  });

  return (
    <>
      {visibleSuggestions.map((suggestion) => (
        <SuggestionCard
          key={suggestion.suggestionKey}
          suggestion={suggestion}
          onAdd={handleAdd}
          onDismiss={handleDismiss}
        />
      ))}
      {hiddenCount > 0 && (
        <Button
          isCompact
          variant="text"
          icon="chevron-down"
          label={t('suggestions.showMore', { hiddenCount })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: SPACING.tiny, paddingHorizontal: SPACING.card, paddingBottom: SPACING.card },
  button: { marginTop: SPACING.gap },
});
