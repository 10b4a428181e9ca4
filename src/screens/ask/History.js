import { useEffect, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { SPACING } from '../../styles/tokens.js';
import { Exchange, PendingExchange } from './Exchange.js';

// An exchange is about half a screen tall.
const INITIAL_EXCHANGE_COUNT = 4;
const RENDERED_SCREEN_COUNT = 7;

/** The conversation, newest at the bottom. The list is inverted, so older questions load without a jump. */
export function History({ conversation, manuals }) {
  const { historyQuery, pendingQuestion, submitQuestion, removeQuestion, loadOlderQuestions } = conversation;
  const questions = historyQuery.data;
  const listRef = useRef(null);
  const shouldRevealAnswerRef = useRef(false);

  useEffect(() => {
    if (!pendingQuestion) return;
    shouldRevealAnswerRef.current = true;
    listRef.current.scrollToOffset({ offset: 0 });
  }, [pendingQuestion]);

  // A new answer that is taller than the list would otherwise show only its end.
  const listHeightRef = useRef(0);
  function revealAnswerStart({ nativeEvent }) {
    if (!shouldRevealAnswerRef.current || pendingQuestion) return;
    shouldRevealAnswerRef.current = false;
    const offset = Math.max(0, nativeEvent.layout.height - listHeightRef.current);
    requestAnimationFrame(() => listRef.current?.scrollToOffset({ offset, animated: false }));
  }

  const pendingExchange = pendingQuestion && (
    <PendingExchange
      text={pendingQuestion.text}
      error={pendingQuestion.error}
      onRetry={() => submitQuestion(pendingQuestion.text, pendingQuestion.productId)}
    />
  );
  return (
    <FlatList
      ref={listRef}
      inverted
      data={questions}
      renderItem={({ item: question, index }) => (
        <View onLayout={(event) => index === 0 && revealAnswerStart(event)}>
          <Exchange question={question} manuals={manuals} onAsk={submitQuestion} onDelete={removeQuestion} />
        </View>
      )}
      ListHeaderComponent={pendingExchange}
      initialNumToRender={INITIAL_EXCHANGE_COUNT}
      windowSize={RENDERED_SCREEN_COUNT}
      keyboardShouldPersistTaps="handled"
      onEndReached={loadOlderQuestions}
      onLayout={(event) => (listHeightRef.current = event.nativeEvent.layout.height)}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  // The end of an inverted list is its top, where a short conversation starts.
  content: { flexGrow: 1, justifyContent: 'flex-end', paddingHorizontal: SPACING.screen },
});
