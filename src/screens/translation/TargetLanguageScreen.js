import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCardSegment } from '../../components/common/Card.js';
import { playSelectionHaptic } from '../../components/common/feedback.js';
import { Icon } from '../../components/common/Icon.js';
import { ListRow } from '../../components/common/ListRow.js';
import { StackHeader } from '../../components/common/ScreenHeader.js';
import { SearchListScreen } from '../../components/common/SearchListScreen.js';
import { StateView } from '../../components/common/StateView.js';
import { useServiceContext } from '../../context/ServiceContext.js';
import { useAction } from '../../hooks/useAction.js';
import { joinDetails } from '../../locales/formatters.js';
import {
  getDefaultTargetLanguage,
  NATIVE_LANGUAGE_NAMES,
  searchLanguages,
  setTargetLanguage,
} from '../../services/translation/languages.js';
import { useLanguageName } from './useLanguageName.js';
import { useLanguageSettings } from './useLanguageSettings.js';

export function TargetLanguageScreen({ navigation }) {
  const { t } = useTranslation('translation');
  const context = useServiceContext();
  const getLanguageName = useLanguageName();
  const { data: settings } = useLanguageSettings();
  const [searchText, setSearchText] = useState('');
  const selection = useAction(async (language) => {
    await setTargetLanguage(context, language);
    playSelectionHaptic();
    if (navigation.isFocused()) navigation.goBack();
  });

  const defaultLanguage = getDefaultTargetLanguage(context);
  const matches = searchLanguages(searchText, getLanguageName);
  const isPinned = (language) => language === defaultLanguage || language === settings?.targetLanguage;
  const languages = [...matches.filter(isPinned), ...matches.filter((language) => !isPinned(language))];

  function renderLanguage({ item: language, index }) {
    const name = getLanguageName(language);
    const isSelected = language === settings?.targetLanguage;
    const subtitle = joinDetails(
      NATIVE_LANGUAGE_NAMES[language] !== name && NATIVE_LANGUAGE_NAMES[language],
      language === defaultLanguage && t('picker.phoneLanguage'),
      settings?.installedLanguages.includes(language) && t('picker.installed'),
    );
    return (
      <RowCardSegment isFirst={index === 0} isLast={index === languages.length - 1}>
        <ListRow
          role="radio"
          aria-checked={isSelected}
          title={name}
          subtitle={subtitle}
          trailing={isSelected ? <Icon name="check-circle" /> : null}
          onPress={() => selection.run(language)}
        />
      </RowCardSegment>
    );
  }

  return (
    <SearchListScreen
      header={<StackHeader title={t('translateInto')} />}
      searchLabel={t('picker.search')}
      searchText={searchText}
      onSearch={setSearchText}
      data={languages}
      keyExtractor={(language) => language}
      renderItem={renderLanguage}
      ListEmptyComponent={
        <StateView
          icon="translate-off"
          title={t('picker.noMatchTitle')}
          message={t('picker.noMatchMessage')}
        />
      }
    />
  );
}
