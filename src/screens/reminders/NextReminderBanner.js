import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button.js';
import { ButtonRow } from '../../components/common/ButtonRow.js';
import { GradientBanner } from '../../components/common/GradientBanner.js';
import { StyledText } from '../../components/common/StyledText.js';
import { Touchable } from '../../components/common/Touchable.js';
import { useToday } from '../../context/ServiceContext.js';
import { formatDate, joinDetails } from '../../locales/formatters.js';
import { isOpenState } from '../../services/reminders/schedule.js';
import { describeState, formatReminderTitle } from './reminderLabels.js';
import { useReminders } from './reminderQueries.js';
import { useReminderActions } from './useReminderActions.js';

/** Home's banner with the open reminder that is due first. Renders nothing if there is none. */
export function NextReminderBanner() {
  const { t } = useTranslation('reminders');
  const today = useToday();
  const actions = useReminderActions();
  const reminder = useReminders().data?.find(({ state }) => isOpenState(state));
  if (!reminder) return null;

  const isTask = reminder.kind === 'maintenance';
  const canMarkDone = isTask || reminder.dueDate <= today;
  const dueLabel = describeState(t, reminder, today)?.label ?? formatDate(reminder.dueDate);
  return (
    <GradientBanner>
      <Touchable onPress={() => actions.openDetail(reminder)} style={styles.texts}>
        <StyledText variant="caption" color="onAccent">
          {joinDetails(t('nextUp'), dueLabel)}
        </StyledText>
        <StyledText variant="headline" color="onAccent" numberOfLines={3}>
          {formatReminderTitle(t, reminder, today)}
        </StyledText>
        <StyledText variant="label" color="onAccent" numberOfLines={1}>
          {reminder.productName}
        </StyledText>
      </Touchable>
      <ButtonRow>
        {canMarkDone && (
          <Button
            isCompact
            variant="bannerPrimary"
            icon="check"
            label={t('actions.markDone')}
            onPress={() => actions.markDone(reminder)}
          />
        )}
        <Button
          isCompact
          variant={canMarkDone ? 'bannerSecondary' : 'bannerPrimary'}
          label={t(isTask ? 'actions.showHow' : 'actions.viewWarranty')}
          onPress={() => (isTask ? actions.openInstructions(reminder) : actions.openDetail(reminder))}
        />
      </ButtonRow>
    </GradientBanner>
  );
}

const styles = StyleSheet.create({
  texts: { gap: 2 },
});
