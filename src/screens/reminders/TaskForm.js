import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ProductPickerSheet } from '../../components/cards/ProductPickerSheet.js';
import { Button } from '../../components/common/Button.js';
import { Chip, ChipGroup } from '../../components/common/Chip.js';
import { DateField } from '../../components/common/DateField.js';
import { showSuccessToast } from '../../components/common/feedback.js';
import { Notice } from '../../components/common/Notice.js';
import { Screen } from '../../components/common/Screen.js';
import { SelectField } from '../../components/common/SelectField.js';
import { FormTextField } from '../../components/common/TextField.js';
import { useServiceContext, useToday } from '../../context/ServiceContext.js';
import { useAction } from '../../hooks/useAction.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { formatDate } from '../../locales/formatters.js';
import {
  addMaintenanceTask,
  previewSchedule,
  updateMaintenanceTask,
} from '../../services/reminders/tasks.js';
import {
  createTaskSchema,
  INTERVAL_PRESETS,
  parseIntervalDays,
} from '../../services/reminders/taskSchema.js';
import { useCompletionDates } from './reminderQueries.js';

function ProductField({ control, products, translateError }) {
  const { t } = useTranslation('reminders');
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const { field, fieldState } = useController({ control, name: 'productId' });
  return (
    <>
      <SelectField
        label={t('form.product')}
        placeholder={t('form.chooseProduct')}
        valueText={products.find(({ id }) => id === field.value)?.name}
        error={fieldState.error && translateError(fieldState.error.message)}
        onPress={() => setIsPickerVisible(true)}
      />
      <ProductPickerSheet
        isVisible={isPickerVisible}
        title={t('form.chooseProduct')}
        selectedProductId={field.value}
        onSelect={field.onChange}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}

function IntervalPresets({ control }) {
  const { t } = useTranslation('reminders');
  const { field } = useController({ control, name: 'intervalDays' });
  return (
    <ChipGroup label={t('form.presetsLabel')}>
      {Object.entries(INTERVAL_PRESETS).map(([name, dayCount]) => (
        <Chip
          key={name}
          label={t(`form.presets.${name}`)}
          isSelected={parseIntervalDays(field.value) === dayCount}
          onPress={() => field.onChange(String(dayCount))}
        />
      ))}
    </ChipGroup>
  );
}

function LastDoneField({ control, translateError }) {
  const { t } = useTranslation('reminders');
  const { field, fieldState } = useController({ control, name: 'lastDone' });
  return (
    <DateField
      label={t('form.lastDone')}
      placeholder={t('form.neverDone')}
      value={field.value}
      maximumDate={useToday()}
      error={fieldState.error && translateError(fieldState.error.message)}
      onChange={field.onChange}
    />
  );
}

function DueDatePreview({ control, task }) {
  const { t } = useTranslation('reminders');
  const today = useToday();
  const values = useWatch({ control });
  const schedule = previewSchedule(values, task, useCompletionDates(task?.id), today);
  if (schedule === null) return null;
  const { dueDate, lastDone } = schedule;
  const isOverdue = dueDate < today;
  return (
    <Notice
      icon="bell-outline"
      tone={isOverdue ? 'warning' : 'accent'}
      title={t(isOverdue ? 'form.overdueSince' : 'form.nextDue', { date: formatDate(dueDate) })}
      message={lastDone !== values.lastDone && t('form.laterHistoryDate', { date: formatDate(lastDone) })}
    />
  );
}

/** The form that edits `task`, or adds a task to `productId` if `task` is undefined. */
export function TaskForm({ header, task, productId, products }) {
  const { t } = useTranslation('reminders');
  const context = useServiceContext();
  const navigation = useNavigation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createTaskSchema(useToday(), task?.lastDone)),
    defaultValues: {
      productId: task?.productId ?? productId ?? '',
      title: task?.title ?? '',
      intervalDays: String(task?.intervalDays ?? INTERVAL_PRESETS.monthly),
      lastDone: task?.lastDone ?? null,
    },
  });
  const { discardSheet, allowLeave } = useDiscardGuard(formState.isDirty);
  const [isSaved, setIsSaved] = useState(false);
  const fieldProps = { control, translateError: (key) => t(`form.errors.${key}`) };

  const saving = useAction(
    handleSubmit(async (values) => {
      await (task ? updateMaintenanceTask(context, task.id, values) : addMaintenanceTask(context, values));
      // The button stays on screen while the form slides away.
      setIsSaved(true);
      allowLeave();
      navigation.goBack();
      showSuccessToast(t(task ? 'toast.taskSaved' : 'toast.taskAdded'));
    }),
  );

  const footer = (
    <Button label={t('form.save')} isBusy={saving.isRunning} isDisabled={isSaved} onPress={saving.run} />
  );
  return (
    <Screen header={header} footer={footer}>
      <ProductField {...fieldProps} products={products} />
      <FormTextField
        {...fieldProps}
        name="title"
        label={t('form.title')}
        placeholder={t('form.titlePlaceholder')}
        autoCapitalize="sentences"
        returnKeyType="done"
      />
      <FormTextField
        {...fieldProps}
        name="intervalDays"
        label={t('form.interval')}
        suffix={t('form.intervalUnit')}
        inputMode="numeric"
        selectTextOnFocus
      />
      <IntervalPresets control={control} />
      <LastDoneField {...fieldProps} />
      <DueDatePreview control={control} task={task} />
      {discardSheet}
    </Screen>
  );
}
