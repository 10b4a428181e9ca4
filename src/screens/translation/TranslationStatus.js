import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/common/Icon.js';
import { Notice } from '../../components/common/Notice.js';
import { StyledText } from '../../components/common/StyledText.js';
import { SIZES } from '../../styles/tokens.js';
import { PackOffer } from './PackOffer.js';
import { useLanguageName } from './useLanguageName.js';

/** Google requires this credit next to every translation. */
function Attribution({ sourceName }) {
  const { t } = useTranslation('translation');
  return (
    <View style={styles.attribution}>
      <Icon name="google-translate" color="textSecondary" size={SIZES.smallIcon} />
      <StyledText variant="caption" color="textSecondary" style={styles.attributionText}>
        {t('attribution', { language: sourceName })}
      </StyledText>
    </View>
  );
}

/** Credits a translation, or says why the original is shown. `subject` is 'page' or 'answer'. */
export function TranslationStatus({ result, subject }) {
  const { t } = useTranslation('translation');
  const navigation = useNavigation();
  const getLanguageName = useLanguageName();
  const { status, sourceLanguage, missingPacks } = result;
  const language = getLanguageName(sourceLanguage);

  if (status === 'translated') return <Attribution sourceName={language} />;
  if (status === 'packMissing') return <PackOffer languages={missingPacks} />;
  if (status === 'alreadyInLanguage') {
    return (
      <Notice
        icon="check-circle-outline"
        message={t(`alreadyInLanguage.${subject}`, { language })}
        actionLabel={t('changeLanguage')}
        onAction={() => navigation.navigate('TargetLanguage')}
      />
    );
  }
  return (
    <Notice
      icon="translate-off"
      tone="warning"
      title={t(status, { language })}
      message={t('originalShown')}
    />
  );
}

export function TranslationFailure({ onRetry }) {
  const { t } = useTranslation('translation');
  return (
    <Notice
      icon="alert-circle-outline"
      tone="error"
      message={t('translationFailed')}
      actionLabel={t('actions.retry')}
      onAction={onRetry}
    />
  );
}

const styles = StyleSheet.create({
  attribution: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  attributionText: { flex: 1 },
});
