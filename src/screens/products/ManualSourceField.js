import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Field } from '../../components/common/Field.js';
import { IconTile } from '../../components/common/IconTile.js';
import { Notice } from '../../components/common/Notice.js';
import { StyledText } from '../../components/common/StyledText.js';
import { Touchable } from '../../components/common/Touchable.js';
import { usePalette } from '../../context/PaletteContext.js';
import { useServiceContext } from '../../context/ServiceContext.js';
import { useAction } from '../../hooks/useAction.js';
import { RADII, SPACING } from '../../styles/tokens.js';
import { LinkField } from './LinkField.js';
import { MANUAL_SOURCE_ICONS, pickAnyFile } from './manualSources.js';

const SOURCE_ICONS = { ...MANUAL_SOURCE_ICONS, skip: 'debug-step-over' };

function SourceOption({ source, isSelected, onPress }) {
  const { t } = useTranslation('products');
  const palette = usePalette();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.option,
        isSelected && styles.selectedOption,
        { backgroundColor: palette.surface, borderColor: isSelected ? palette.accentFill : palette.outline },
      ]}
    >
      <IconTile icon={SOURCE_ICONS[source]} size={34} />
      <StyledText variant="button" style={styles.optionLabel}>
        {t(`sources.${source}`)}
      </StyledText>
    </Touchable>
  );
}

/** Edits the form's `manual` value: { source, file, link }. The manual is added when the product is saved. */
export function ManualSourceField({ control }) {
  const { t } = useTranslation('products');
  const context = useServiceContext();
  const { field, fieldState } = useController({ control, name: 'manual' });
  const manual = field.value;

  const selection = useAction(async (source) => {
    const file = source === 'file' ? await pickAnyFile(context) : null;
    if (source !== 'file' || file) field.onChange({ ...manual, source, file });
  });

  return (
    <>
      <Field label={t('fields.manual')} hint={manual.source === 'photos' && t('sources.photosHint')}>
        <View role="radiogroup" aria-label={t('fields.manual')} style={styles.options}>
          {Object.keys(SOURCE_ICONS).map((source) => (
            <SourceOption
              key={source}
              source={source}
              isSelected={manual.source === source}
              onPress={() => selection.run(source)}
            />
          ))}
        </View>
      </Field>
      {manual.source === 'file' && (
        <Notice icon="paperclip" title={manual.file.name} message={t('sources.fileHint')} />
      )}
      {manual.source === 'link' && (
        <LinkField
          autoFocus
          value={manual.link}
          error={fieldState.error?.message}
          onChangeText={(link) => field.onChange({ ...manual, link })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small },
  option: {
    flexGrow: 1,
    minWidth: '48%',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingHorizontal: 9,
    paddingVertical: 11,
    borderWidth: 1,
    borderRadius: RADII.field,
  },
  selectedOption: { borderWidth: 2, paddingHorizontal: 8, paddingVertical: 10 },
  optionLabel: { flexShrink: 1, fontSize: 14 },
});
