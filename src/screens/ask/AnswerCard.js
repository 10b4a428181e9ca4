import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { InlineAction } from '../../components/chat/InlineAction.js';
import { ReplyBubble } from '../../components/chat/ReplyBubble.js';
import { Divider } from '../../components/common/Card.js';
import { copyText } from '../../components/common/feedback.js';
import { Icon } from '../../components/common/Icon.js';
import { Notice } from '../../components/common/Notice.js';
import { Touchable } from '../../components/common/Touchable.js';
import { useAction } from '../../hooks/useAction.js';
import { joinDetails } from '../../locales/formatters.js';
import { formatAnswerText } from '../../services/answers/formatAnswerText.js';
import { splitRemedyIntoSteps } from '../../services/answers/remedySteps.js';
import { SIZES, SPACING } from '../../styles/tokens.js';
import { TranslationFailure, TranslationStatus } from '../translation/TranslationStatus.js';
import { PassageView } from './PassageView.js';

/** Returns `passage` with the text and citations to show: translated or not, the model's or the manual's. */
function selectShownPassage(passage, translation, showsManualWords) {
  const { heading, blocks, generatedBlocks, language } = translation ?? passage;
  const isGenerated = Boolean(generatedBlocks) && !showsManualWords;
  const manualBlocks = passage.code ? splitRemedyIntoSteps(blocks) : blocks;
  return {
    ...passage,
    language,
    heading,
    isGenerated,
    blocks: isGenerated ? generatedBlocks : manualBlocks,
    citations: isGenerated ? passage.generatedCitations : passage.citations,
  };
}

function getPassageLabel(passage, index, { passages, manuals, hasProductLabel }, t) {
  const productName = manuals.find((manual) => manual.productId === passage.productId)?.productName;
  const hasSeveralProducts = passages.some(({ productId }) => productId !== passage.productId);
  const sourceLabel = t(index === 0 ? 'answer.fromManual' : 'answer.alsoRelevant');
  const shownName = (hasProductLabel || hasSeveralProducts) && productName;
  return passage.isGenerated ? joinDetails(shownName, t('answer.generated')) : shownName || sourceLabel;
}

function formatCopiedText(passages, manuals, t) {
  const formatSource = ({ manualId, pageNumber }) => {
    const manual = manuals.find(({ id }) => id === manualId);
    return joinDetails(manual?.productName, manual?.title, t('citation.page', { pageNumber }));
  };
  return passages
    .map((passage) =>
      [formatAnswerText({ passages: [passage] }), ...passage.citations.map(formatSource)].join('\n'),
    )
    .join('\n\n');
}

/** One status for each source language, since the passages of one language share it. */
function AnswerTranslationStatus({ query }) {
  const { t } = useTranslation('translation');
  if (query.isError) return <TranslationFailure onRetry={query.refetch} />;
  if (!query.data) return <Notice icon="translate" message={t('translating')} />;
  const results = new Map(Object.values(query.data).map((result) => [result.sourceLanguage, result]));
  return [...results].map(([language, result]) => (
    <TranslationStatus key={language} result={result} subject="answer" />
  ));
}

/**
 * An answer's passages and actions. With `hasProductLabel`, each passage is headed by its product's name.
 * `translationQuery` holds the result of translatePassages.
 */
export function AnswerCard({
  passages,
  manuals,
  hasProductLabel,
  isTranslationShown,
  translationQuery,
  onToggleTranslation,
}) {
  const { t } = useTranslation('ask');
  const [showsManualWords, setShowsManualWords] = useState(false);
  const results = isTranslationShown ? translationQuery.data : undefined;
  const shownPassages = passages.map((passage) =>
    selectShownPassage(passage, results?.[passage.id]?.translation, showsManualWords),
  );
  const hasTranslation = passages.some((passage) => results?.[passage.id]?.translation);
  const hideTranslationLabel = t(hasTranslation ? 'answer.showOriginal' : 'answer.cancelTranslation');
  const copying = useAction(() => copyText(formatCopiedText(shownPassages, manuals, t)));

  return (
    <ReplyBubble>
      {shownPassages.map((passage, index) => (
        <Fragment key={passage.id}>
          {index > 0 && <Divider />}
          <PassageView
            passage={passage}
            label={getPassageLabel(passage, index, { passages, manuals, hasProductLabel }, t)}
            manuals={manuals}
          />
        </Fragment>
      ))}
      {isTranslationShown && <AnswerTranslationStatus query={translationQuery} />}
      <View style={styles.footer}>
        <View style={styles.actions}>
          {passages[0].generatedBlocks && (
            <InlineAction
              icon={showsManualWords ? 'creation' : 'format-quote-open'}
              label={t(showsManualWords ? 'answer.showGenerated' : 'answer.showManualWords')}
              onPress={() => setShowsManualWords(!showsManualWords)}
            />
          )}
          <InlineAction
            icon="translate"
            label={isTranslationShown ? hideTranslationLabel : t('answer.translate')}
            onPress={onToggleTranslation}
          />
        </View>
        <Touchable label={t('answer.copy')} onPress={copying.run} style={styles.copyButton}>
          <Icon name="content-copy" size={18} />
        </Touchable>
      </View>
    </ReplyBubble>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'flex-end', marginVertical: -SPACING.small },
  actions: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.card },
  copyButton: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    marginEnd: -SPACING.gap,
  },
});
