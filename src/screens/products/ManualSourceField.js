import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Field } from '../../components/common/Field.js';
import { IconTile } from '../../components/common/IconTile.js';
import { Notice } from '../../components/common/Notice.js';
import { StyledText } from '../../components/common/StyledText.js';
import { Touchable } from '../../components/common/Touchable.js';
import { usePalette } from '../../context/PaletteContext.js';
import { joinDetails } from '../../locales/formatters.js';
import { RADII, SPACING } from '../../styles/tokens.js';
import { FileCheckNotice } from './FileCheckNotice.js';
import { LinkField } from './LinkField.js';
import { MANUAL_SOURCE_ICONS } from './manualSources.js';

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

/**
 * Edits the form's `manual` value: { source, preparedFile, link }. The manual is added when the product is
 * saved. `fileCheck` is the useFileCheck result that fills `preparedFile`.
 */
export function ManualSourceField({ control, fileCheck }) {
  const { t } = useTranslation('products');
  const {
    field: { ref, value: manual, onChange },
    fieldState,
  } = useController({ control, name: 'manual' });

  function selectSource(source) {
    fileCheck.clearError();
    if (source === 'file') fileCheck.pickFile();
    else onChange({ ...manual, source });
  }

  return (
    <>
      <Field label={t('fields.manual')} hint={manual.source === 'photos' && t('sources.photosHint')}>
        <View role="radiogroup" aria-label={t('fields.manual')} style={styles.options}>
          {Object.keys(SOURCE_ICONS).map((source) => (
            <SourceOption
              key={source}
              source={source}
              isSelected={manual.source === source}
              onPress={() => selectSource(source)}
            />
          ))}
        </View>
      </Field>
      <FileCheckNotice fileCheck={fileCheck} />
      {manual.source === 'file' && !fileCheck.isChecking && (
        <Notice
          icon="paperclip"
          title={manual.preparedFile.name}
          message={joinDetails(
            t('manuals.pageCount', { count: manual.preparedFile.pageCount }),
            t('sources.fileHint'),
          )}
        />
      )}
      {manual.source === 'link' && (
        <LinkField
          ref={ref}
          autoFocus
          value={manual.link}
          error={fieldState.error?.message}
          onChangeText={(link) => onChange({ ...manual, link })}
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
