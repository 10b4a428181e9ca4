import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { QuestionBubble } from '../../components/chat/QuestionBubble.js';
import { MessageBubble, ThinkingBubble } from '../../components/chat/ReplyBubble.js';
import { Button } from '../../components/common/Button.js';
import { Chip, ChipGroup } from '../../components/common/Chip.js';
import { useServiceContext } from '../../context/ServiceContext.js';
import { useAction } from '../../hooks/useAction.js';
import { useServiceQuery } from '../../hooks/useServiceQuery.js';
import { describeError } from '../../locales/formatters.js';
import { setTranslationShown, translateAnswer } from '../../services/translation/translateAnswer.js';
import { SPACING } from '../../styles/tokens.js';
import { PackOffer } from '../translation/PackOffer.js';
import { TRANSLATION_TOPICS } from '../translation/useLanguageSettings.js';
import { AnswerCard } from './AnswerCard.js';

function SavedAnswer({ question, manuals }) {
  const context = useServiceContext();
  const { id, passages, isTranslationShown } = question;
  const translationQuery = useServiceQuery(translateAnswer, [id], {
    topics: TRANSLATION_TOPICS,
    isEnabled: isTranslationShown,
  });
  const toggle = useAction(() => setTranslationShown(context, id, !isTranslationShown));
  const hasSeveralProducts = manuals.some(({ productId }) => productId !== manuals[0].productId);
  return (
    <AnswerCard
      passages={passages}
      manuals={manuals}
      hasProductLabel={question.productId === null && hasSeveralProducts}
      isTranslationShown={isTranslationShown}
      translationQuery={translationQuery}
      onToggleTranslation={toggle.run}
    />
  );
}

function CodeSuggestion({ question, onAsk }) {
  const { t } = useTranslation('ask');
  const title = t('didYouMean.title', { codes: question.suggestedCodes.join(t('didYouMean.separator')) });
  return (
    <MessageBubble icon="help-circle-outline" title={title} message={t('didYouMean.message')}>
      <ChipGroup role="group" label={title}>
        {question.suggestedCodes.map((code) => (
          <Chip
            key={code}
            icon="alert-circle-outline"
            label={t('didYouMean.action', { code })}
            onPress={() => onAsk(t('didYouMean.question', { code }), question.productId)}
          />
        ))}
      </ChipGroup>
    </MessageBubble>
  );
}

function NotFound({ question, onAsk }) {
  const { t } = useTranslation('ask');
  const needsPacks = question.missingPacks.length > 0;
  const askAgain = () => onAsk(question.text, question.productId);
  const hint = t(question.productId ? 'notFound.productHint' : 'notFound.allProductsHint');
  return (
    <MessageBubble
      icon="book-search-outline"
      title={t('notFound.title')}
      message={needsPacks ? t('notFound.languageHint') : hint}
    >
      {needsPacks && (
        <PackOffer languages={question.missingPacks} onInstalled={askAgain}>
          <Button
            isCompact
            variant="secondary"
            icon="refresh"
            label={t('notFound.askAgain')}
            onPress={askAgain}
          />
        </PackOffer>
      )}
    </MessageBubble>
  );
}

const REPLIES = {
  passage: SavedAnswer,
  errorCode: SavedAnswer,
  codeSuggestion: CodeSuggestion,
  notFound: NotFound,
};

/** A saved question and its reply. `onAsk(text, productId)` asks a follow-up. */
export function Exchange({ question, manuals, onAsk, onDelete }) {
  const Reply = REPLIES[question.kind];
  return (
    <View style={styles.exchange}>
      <QuestionBubble text={question.text} onDelete={() => onDelete(question)} />
      <Reply question={question} manuals={manuals} onAsk={onAsk} />
    </View>
  );
}

/** A question that is being answered, or whose answer failed with `error`. */
export function PendingExchange({ text, error, onRetry }) {
  const { t } = useTranslation('ask');
  return (
    <View style={styles.exchange}>
      <QuestionBubble text={text} />
      {error ? (
        <MessageBubble
          icon="alert-circle-outline"
          tone="error"
          title={t('failedTitle')}
          message={describeError(error)}
        >
          <Button isCompact variant="secondary" icon="refresh" label={t('actions.retry')} onPress={onRetry} />
        </MessageBubble>
      ) : (
        <ThinkingBubble />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  exchange: { gap: SPACING.gap, paddingBottom: SPACING.card },
});
