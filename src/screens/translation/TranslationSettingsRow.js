import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/common/ListRow.js';
import { joinDetails } from '../../locales/formatters.js';
import { useLanguageName } from './useLanguageName.js';
import { useLanguageSettings } from './useLanguageSettings.js';

export function TranslationSettingsRow() {
  const { t } = useTranslation('translation');
  const navigation = useNavigation();
  const getLanguageName = useLanguageName();
  const { data } = useLanguageSettings();
  const subtitle =
    data &&
    joinDetails(
      getLanguageName(data.targetLanguage),
      t('packCount', { count: data.installedLanguages.length }),
    );
  return (
    <ListRow
      icon="translate"
      title={t('translateInto')}
      subtitle={subtitle}
      onPress={() => navigation.navigate('TranslationSettings')}
    />
  );
}
