import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProductIcon } from '../../components/cards/ProductIcon.js';
import { Button } from '../../components/common/Button.js';
import { RowCard } from '../../components/common/Card.js';
import { GradientBanner } from '../../components/common/GradientBanner.js';
import { IconButton } from '../../components/common/IconButton.js';
import { ListRow } from '../../components/common/ListRow.js';
import { Notice } from '../../components/common/Notice.js';
import { Screen } from '../../components/common/Screen.js';
import { StackHeader } from '../../components/common/ScreenHeader.js';
import { StyledText } from '../../components/common/StyledText.js';
import { useServiceContext, useToday } from '../../context/ServiceContext.js';
import { useAction } from '../../hooks/useAction.js';
import { useServiceQuery } from '../../hooks/useServiceQuery.js';
import { useSingleTapAction } from '../../hooks/useSingleTapAction.js';
import { formatDate, joinDetails } from '../../locales/formatters.js';
import { getProduct } from '../../services/products/products.js';
import { reopenWarrantyReminder } from '../../services/reminders/reminderActions.js';
import { isOpenState } from '../../services/reminders/schedule.js';
import { deleteMaintenanceTask } from '../../services/reminders/tasks.js';
import { SPACING } from '../../styles/tokens.js';
import { showChangeToast } from './changeToast.js';
import { ManualQuote } from './ManualQuote.js';
import { MissingReminderView } from './MissingReminderView.js';
import { ReminderButtons } from './ReminderButtons.js';
import { describeState, formatReminderTitle } from './reminderLabels.js';
import { useReminder } from './reminderQueries.js';
import { TaskHistory } from './TaskHistory.js';
import { useReminderActions } from './useReminderActions.js';
import { WarrantyCard } from './WarrantyCard.js';

function ReminderBanner({ reminder }) {
  const { t } = useTranslation('reminders');
  const context = useServiceContext();
  const today = useToday();
  const actions = useReminderActions();
  const { id, state, dueDate, intervalDays, warrantyEndDate } = reminder;
  const reopening = useAction(async () =>
    showChangeToast(context, 'reopen', await reopenWarrantyReminder(context, id)),
  );

  const dateText = formatDate(dueDate);
  const dueText = dueDate === warrantyEndDate ? dateText : t('dueDate', { date: dateText });
  return (
    <GradientBanner>
      <View style={styles.bannerTexts}>
        <StyledText variant="label" color="onAccent">
          {describeState(t, reminder, today)?.label ?? t('state.scheduled')}
        </StyledText>
        <StyledText role="heading" variant="headline" color="onAccent">
          {formatReminderTitle(t, reminder, today)}
        </StyledText>
        <StyledText color="onAccent">
          {joinDetails(dueText, intervalDays && t('intervalInline', { count: intervalDays }))}
        </StyledText>
      </View>
      {isOpenState(state) && <ReminderButtons reminder={reminder} actions={actions} isOnBanner />}
      {state === 'done' && warrantyEndDate >= today && (
        <Button
          isCompact
          variant="bannerPrimary"
          icon="bell-outline"
          label={t('actions.reopen')}
          onPress={reopening.run}
        />
      )}
    </GradientBanner>
  );
}

function ReminderContent({ reminder }) {
  const { t } = useTranslation('reminders');
  const navigation = useNavigation();
  const today = useToday();
  const { openInstructions } = useReminderActions();
  const { productId, productName, manualId } = reminder;
  const { data: product } = useServiceQuery(getProduct, [productId], { topics: ['products'] });
  const isTask = reminder.kind === 'maintenance';

  return (
    <>
      <ReminderBanner reminder={reminder} />
      {!isTask && product && <WarrantyCard product={product} />}
      <RowCard>
        <ListRow
          leading={<ProductIcon product={product ?? { name: productName }} size={40} />}
          title={productName}
          subtitle={joinDetails(product?.brand, product?.model, product?.room)}
          onPress={() => navigation.navigate('ProductDetail', { productId }, { pop: true })}
        />
        {isTask && (
          <ListRow
            icon="book-open-page-variant-outline"
            title={t('actions.showHow')}
            subtitle={t(manualId ? 'instructions.openPage' : 'instructions.askManual')}
            onPress={() => openInstructions(reminder)}
          />
        )}
      </RowCard>
      {!isTask && reminder.warrantyEndDate >= today && (
        <Notice
          icon="lightbulb-on-outline"
          title={t('warranty.tipTitle')}
          message={t('warranty.tipMessage')}
        />
      )}
      {manualId && <ManualQuote source={reminder} onPress={() => openInstructions(reminder)} />}
      {isTask && <TaskHistory task={reminder} />}
    </>
  );
}

export function ReminderDetailScreen({ navigation, route }) {
  const { t } = useTranslation('reminders');
  const context = useServiceContext();
  const { reminderId } = route.params;
  const { openEditForm } = useReminderActions();
  const query = useReminder(reminderId);
  const reminder = query.data;
  const isTask = reminder?.kind === 'maintenance';

  const deleteTask = useSingleTapAction(async () => {
    navigation.goBack();
    showChangeToast(context, 'delete', await deleteMaintenanceTask(context, reminderId));
  });

  const header = (
    <StackHeader>
      {reminder && (
        <IconButton icon="pencil-outline" label={t('actions.edit')} onPress={() => openEditForm(reminder)} />
      )}
      {isTask && <IconButton icon="trash-can-outline" label={t('actions.deleteTask')} onPress={deleteTask} />}
    </StackHeader>
  );
  return (
    <Screen header={header}>
      {reminder ? <ReminderContent reminder={reminder} /> : <MissingReminderView query={query} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  bannerTexts: { gap: SPACING.tiny },
});
