import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { playSelectionHaptic, showSuccessToast } from '../../components/common/feedback.js';
import { useServiceContext } from '../../context/ServiceContext.js';
import { useAction } from '../../hooks/useAction.js';
import { useServiceQuery } from '../../hooks/useServiceQuery.js';
import { useSingleTapAction } from '../../hooks/useSingleTapAction.js';
import {
  askQuestion,
  deleteQuestion,
  HISTORY_PAGE_SIZE,
  listQuestions,
  restoreQuestion,
} from '../../services/answers/questions.js';

function describeReply(question, t) {
  if (question.kind === 'notFound') return t('notFound.title');
  return question.kind === 'codeSuggestion' ? t('didYouMean.message') : t('answerReady');
}

/**
 * Holds the history of productId (null for all products) and the question being answered.
 * `pendingQuestion` is { text, productId, error }, and stays after a failure so that its text is not lost.
 */
export function useConversation(productId) {
  const { t } = useTranslation('ask');
  const context = useServiceContext();
  const [limit, setLimit] = useState(HISTORY_PAGE_SIZE);
  const [pendingQuestion, setPendingQuestion] = useState(null);
  const historyQuery = useServiceQuery(listQuestions, [{ productId, limit }], {
    topics: ['questions'],
    keepsPreviousData: true,
  });

  const asking = useAction(
    async (text, scopeProductId = productId) => {
      setPendingQuestion({ text, productId: scopeProductId, error: null });
      const question = await askQuestion(context, { text, productId: scopeProductId });
      // The saved exchange replaces the pending one in the same render.
      await historyQuery.refetch();
      setPendingQuestion(null);
      playSelectionHaptic();
      AccessibilityInfo.announceForAccessibility(describeReply(question, t));
    },
    { onError: (error) => setPendingQuestion((question) => ({ ...question, error })) },
  );

  const removeQuestion = useSingleTapAction(async ({ id }) => {
    const deletedQuestion = await deleteQuestion(context, id);
    if (!deletedQuestion) return;
    showSuccessToast(t('questionDeleted'), { onUndo: () => restoreQuestion(context, deletedQuestion) });
  });

  function loadOlderQuestions() {
    if (historyQuery.data.length >= limit) setLimit(limit + HISTORY_PAGE_SIZE);
  }

  const isPendingInScope = productId === null || pendingQuestion?.productId === productId;
  return {
    historyQuery,
    pendingQuestion: isPendingInScope ? pendingQuestion : null,
    isAsking: asking.isRunning,
    submitQuestion: asking.run,
    removeQuestion,
    loadOlderQuestions,
  };
}
