import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/common/Button.js';
import { ButtonRow } from '../../components/common/ButtonRow.js';
import { Card } from '../../components/common/Card.js';
import { showSuccessToast } from '../../components/common/feedback.js';
import { ListRow } from '../../components/common/ListRow.js';
import { Screen } from '../../components/common/Screen.js';
import { StackHeader } from '../../components/common/ScreenHeader.js';
import { QueryFallback, StateView } from '../../components/common/StateView.js';
import { StyledText } from '../../components/common/StyledText.js';
import { useServiceContext } from '../../context/ServiceContext.js';
import { useSingleTapAction } from '../../hooks/useSingleTapAction.js';
import {
  addSuggestedTask,
  dismissSuggestion,
  reopenSuggestion,
} from '../../services/reminders/upkeep/upkeepSuggestions.js';
import { SPACING } from '../../styles/tokens.js';
import { ManualQuote } from './ManualQuote.js';
import { KIND_ICONS } from './reminderLabels.js';
import { useUpkeepSuggestions } from './reminderQueries.js';
import { useReminderActions } from './useReminderActions.js';

function SuggestionCard({ suggestion, onAdd, onDismiss }) {
  const { t } = useTranslation('reminders');
  const { openInstructions } = useReminderActions();
  const { title, intervalDays } = suggestion;
  return (
    <Card style={styles.card}>
      <ListRow
        icon={KIND_ICONS.maintenance}
        title={title}
        subtitle={t('interval', { count: intervalDays })}
      />
      <ManualQuote source={suggestion} onPress={() => openInstructions(suggestion)} />
      <View style={styles.buttons}>
        <ButtonRow>
          <Button
            isCompact
            icon="plus"
            label={t('actions.add')}
            accessibleLabel={t('suggestions.addLabel', { title })}
            onPress={() => onAdd(suggestion)}
          />
          <Button
            isCompact
            variant="secondary"
            label={t('suggestions.dismiss')}
            accessibleLabel={t('suggestions.dismissLabel', { title })}
            onPress={() => onDismiss(suggestion)}
          />
        </ButtonRow>
      </View>
    </Card>
  );
}

/** The upkeep found in a product's manuals, each to add or dismiss. */
export function UpkeepSuggestionsScreen({ navigation, route }) {
  const { t } = useTranslation('reminders');
  const context = useServiceContext();
  const { productId, productName } = route.params;
  const query = useUpkeepSuggestions(productId);
  const suggestions = query.data;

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
    <Screen header={<StackHeader title={t('suggestions.title')} subtitle={productName} />}>
      {!suggestions && <QueryFallback query={query} />}
      {suggestions?.length === 0 && (
        <StateView
          icon="check-all"
          tone="success"
          title={t('suggestions.emptyTitle')}
          message={t('suggestions.emptyMessage')}
        >
          <Button label={t('actions.done')} onPress={navigation.goBack} />
        </StateView>
      )}
      {suggestions?.length > 0 && (
        <StyledText color="textSecondary">{t('suggestions.introduction')}</StyledText>
      )}
      {suggestions?.map((suggestion) => (
        <SuggestionCard
          key={suggestion.suggestionKey}
          suggestion={suggestion}
          onAdd={handleAdd}
          onDismiss={handleDismiss}
        />
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: SPACING.tiny, paddingHorizontal: SPACING.card, paddingBottom: SPACING.card },
  buttons: { marginTop: SPACING.gap },
});
