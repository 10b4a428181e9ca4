import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { StateView } from '../../components/common/StateView.js';
import { StyledText } from '../../components/common/StyledText.js';
import { usePalette } from '../../context/PaletteContext.js';
import { useServiceQuery } from '../../hooks/useServiceQuery.js';
import { translatePage } from '../../services/translation/translatePage.js';
import { SPACING } from '../../styles/tokens.js';
import { PageBlocks } from './PageBlock.js';
import { TranslationFailure, TranslationStatus } from './TranslationStatus.js';
import { TRANSLATION_TOPICS } from './useLanguageSettings.js';

const EMPTY_STATE_ICONS = { unread: 'text-recognition', noText: 'image-outline' };

function PageContent({ query }) {
  const { t } = useTranslation('translation');
  const palette = usePalette();
  const result = query.data;

  if (query.isError) return <TranslationFailure onRetry={query.refetch} />;
  if (!result) {
    return (
      <View style={styles.progress}>
        <ActivityIndicator aria-hidden size="large" color={palette.accentFill} />
        <StyledText color="textSecondary">{t('translating')}</StyledText>
      </View>
    );
  }

  const { status, blocks, sourceLanguage, targetLanguage } = result;
  if (status in EMPTY_STATE_ICONS) {
    return (
      <StateView
        icon={EMPTY_STATE_ICONS[status]}
        title={t(`${status}.title`)}
        message={t(`${status}.message`)}
      />
    );
  }
  const language = status === 'translated' ? targetLanguage : sourceLanguage;
  return (
    <>
      <TranslationStatus result={result} subject="page" />
      <PageBlocks blocks={blocks} language={language} />
    </>
  );
}

/** A page's text in the target language, or its original text with the reason. It fills its parent and scrolls. */
export function TranslatedPage({ manualId, pageNumber }) {
  const query = useServiceQuery(translatePage, [{ manualId, pageNumber }], {
    topics: [...TRANSLATION_TOPICS, 'index'],
  });
  return (
    <ScrollView key={pageNumber} tabIndex={0} contentContainerStyle={styles.content}>
      <PageContent query={query} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.gap,
    paddingHorizontal: SPACING.screen,
    paddingVertical: SPACING.gap,
  },
  progress: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.gap },
});
