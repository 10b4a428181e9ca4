import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/common/Button.js';
import { showErrorToast, showSuccessToast } from '../../components/common/feedback.js';
import { ListRow } from '../../components/common/ListRow.js';
import { Screen } from '../../components/common/Screen.js';
import { StackHeader } from '../../components/common/ScreenHeader.js';
import { usePalette } from '../../context/PaletteContext.js';
import { useServiceContext } from '../../context/ServiceContext.js';
import { useAction } from '../../hooks/useAction.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import {
  addPreparedManual,
  discardPreparedFile,
  prepareManualFile,
} from '../../services/manuals/importManualFile.js';
import { addManualFromLink } from '../../services/manuals/linkManual.js';
import { addProduct, updateProduct } from '../../services/products/products.js';
import { RADII, SPACING } from '../../styles/tokens.js';
import { ProductFields } from './ProductFields.js';
import { createFormValues, productFormSchema } from './productFormValues.js';
import { useFileCheck } from './useFileCheck.js';

async function addChosenManual(context, productId, { source, preparedFile, link }) {
  if (source === 'file') await addPreparedManual(context, { productId, preparedFile });
  else if (preparedFile) await discardPreparedFile(context, preparedFile);
  if (source === 'link') await addManualFromLink(context, { productId, link });
}

/** Edits `product`, or a new product if it has no id. `onSavedForNext` asks for an empty form. */
export function ProductForm({ product, scannedLabel, onSavedForNext }) {
  const { t } = useTranslation('products');
  const palette = usePalette();
  const context = useServiceContext();
  const navigation = useNavigation();
  const isNew = !product.id;
  const { control, formState, getValues, handleSubmit, setFocus, setValue } = useForm({
    resolver: zodResolver(productFormSchema),
    defaultValues: createFormValues(product),
  });
  const { discardSheet, allowLeave } = useDiscardGuard(formState.isDirty);

  useEffect(() => {
    for (const [name, value] of Object.entries(scannedLabel ?? {})) {
      if (value) setValue(name, value, { shouldDirty: true });
    }
  }, [scannedLabel, setValue]);

  const fileCheck = useFileCheck(async (file) => {
    const preparedFile = await prepareManualFile(context, file);
    const previous = getValues('manual');
    setValue(
      'manual',
      { ...previous, source: 'file', preparedFile },
      { shouldDirty: true, shouldValidate: true },
    );
    if (previous.preparedFile) await discardPreparedFile(context, previous.preparedFile);
  });

  async function saveProduct({ manual, ...input }, addsAnother) {
    const saved = await (isNew ? addProduct(context, input) : updateProduct(context, product.id, input));
    // The product is saved either way; its page offers to add the manual again.
    await addChosenManual(context, saved.id, manual).then(
      () => showSuccessToast(t('form.saved', { name: saved.name })),
      showErrorToast,
    );
    allowLeave();
    if (addsAnother) onSavedForNext(saved);
    else if (isNew) navigation.replace('ProductDetail', { productId: saved.id });
    else navigation.goBack();
    if (manual.source === 'photos') navigation.navigate('PageCapture', { productId: saved.id });
  }

  const saving = useAction((addsAnother) => handleSubmit((values) => saveProduct(values, addsAnother))());

  return (
    <Screen
      header={<StackHeader title={t(isNew ? 'addProduct' : 'form.editTitle')} hasCloseIcon />}
      footer={
        <Button
          label={t('form.save')}
          isBusy={saving.isRunning}
          isDisabled={fileCheck.isChecking}
          onPress={() => saving.run(false)}
        />
      }
    >
      <View style={[styles.scanRow, { backgroundColor: palette.accentTint }]}>
        <ListRow
          icon="line-scan"
          tone="surface"
          title={t('form.scanLabel')}
          subtitle={t('form.scanLabelHint')}
          onPress={() => navigation.navigate('LabelScan')}
        />
      </View>
      <ProductFields control={control} setFocus={setFocus} fileCheck={fileCheck} />
      {isNew && (
        <Button
          label={t('form.saveAndAddAnother')}
          icon="plus"
          variant="secondary"
          isDisabled={fileCheck.isChecking}
          onPress={() => saving.run(true)}
        />
      )}
      {discardSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  scanRow: { paddingHorizontal: SPACING.gap, borderRadius: RADII.button },
});
