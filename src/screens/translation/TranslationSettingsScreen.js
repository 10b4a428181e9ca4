import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RowCard } from '../../components/common/Card.js';
import { ConfirmSheet } from '../../components/common/ConfirmSheet.js';
import { showSuccessToast } from '../../components/common/feedback.js';
import { IconButton } from '../../components/common/IconButton.js';
import { ListRow } from '../../components/common/ListRow.js';
import { Notice } from '../../components/common/Notice.js';
import { Screen } from '../../components/common/Screen.js';
import { StackHeader } from '../../components/common/ScreenHeader.js';
import { SectionHeader } from '../../components/common/SectionHeader.js';
import { QueryFallback } from '../../components/common/StateView.js';
import { StyledText } from '../../components/common/StyledText.js';
import { useServiceContext } from '../../context/ServiceContext.js';
import { deleteLanguagePack, PACK_SIZE_MEGABYTES } from '../../services/translation/languagePacks.js';
import { BUILT_IN_LANGUAGE } from '../../services/translation/languages.js';
import { SPACING } from '../../styles/tokens.js';
import { PackOffer } from './PackOffer.js';
import { useLanguageName } from './useLanguageName.js';
import { useLanguageSettings } from './useLanguageSettings.js';

function InstalledPacks({ languages }) {
  const { t } = useTranslation('translation');
  const context = useServiceContext();
  const getLanguageName = useLanguageName();
  // The language outlives the sheet's visibility, so that its title stays while it fades out.
  const [deletion, setDeletion] = useState({ language: BUILT_IN_LANGUAGE, isVisible: false });
  const size = t('units.megabytes', { size: PACK_SIZE_MEGABYTES });

  async function deletePack() {
    await deleteLanguagePack(context, deletion.language);
    showSuccessToast(t('settings.deleted', { language: getLanguageName(deletion.language) }));
  }

  function renderPack(language) {
    const name = getLanguageName(language);
    if (language === BUILT_IN_LANGUAGE) {
      return <ListRow key={language} icon="cellphone-check" title={name} subtitle={t('settings.builtIn')} />;
    }
    const deleteButton = (
      <IconButton
        icon="trash-can-outline"
        variant="plain"
        label={t('settings.deletePack', { language: name })}
        onPress={() => setDeletion({ language, isVisible: true })}
      />
    );
    const subtitle = t('settings.packSize', { size });
    return (
      <ListRow
        key={language}
        icon="package-variant-closed"
        title={name}
        subtitle={subtitle}
        trailing={deleteButton}
      />
    );
  }

  return (
    <>
      <RowCard>{languages.map(renderPack)}</RowCard>
      <ConfirmSheet
        isVisible={deletion.isVisible}
        isDestructive
        icon="trash-can-outline"
        title={t('settings.deleteTitle', { language: getLanguageName(deletion.language) })}
        message={t('settings.deleteMessage', { size })}
        confirmLabel={t('actions.delete')}
        onConfirm={deletePack}
        onClose={() => setDeletion({ ...deletion, isVisible: false })}
      />
    </>
  );
}

function LanguageSettings({ targetLanguage, installedLanguages }) {
  const { t } = useTranslation('translation');
  const navigation = useNavigation();
  const getLanguageName = useLanguageName();
  return (
    <>
      <RowCard>
        <ListRow
          icon="translate"
          title={t('translateInto')}
          subtitle={getLanguageName(targetLanguage)}
          onPress={() => navigation.navigate('TargetLanguage')}
        />
      </RowCard>
      <PackOffer languages={[targetLanguage]} />
      <SectionHeader title={t('settings.packs')} />
      <InstalledPacks languages={installedLanguages} />
      <Notice
        icon="shield-check"
        tone="success"
        title={t('settings.privacyTitle')}
        message={t('settings.privacyMessage')}
      />
      <StyledText variant="caption" color="textSecondary" style={styles.disclaimer}>
        {t('settings.disclaimer')}
      </StyledText>
    </>
  );
}

export function TranslationSettingsScreen() {
  const { t } = useTranslation('translation');
  const query = useLanguageSettings();
  return (
    <Screen header={<StackHeader title={t('settings.title')} />}>
      {query.data ? <LanguageSettings {...query.data} /> : <QueryFallback query={query} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  disclaimer: { paddingHorizontal: SPACING.tiny },
});
