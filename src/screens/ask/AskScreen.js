import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Composer } from '../../components/chat/Composer.js';
import { Screen } from '../../components/common/Screen.js';
import { TabHeader } from '../../components/common/ScreenHeader.js';
import { QueryFallback } from '../../components/common/StateView.js';
import { useServiceQuery } from '../../hooks/useServiceQuery.js';
import { useToastOffset } from '../../hooks/useToastOffset.js';
import { listProducts } from '../../services/products/products.js';
import { SPACING } from '../../styles/tokens.js';
import { DeletedProductState, NoManualsState, ReadingState, StatePane } from './AskStates.js';
import { History } from './History.js';
import { ScopeButton } from './ScopeButton.js';
import { SuggestionChips, useSuggestedQuestions, Welcome } from './Suggestions.js';
import { useCitableManuals } from './useCitableManuals.js';
import { useConversation } from './useConversation.js';

// Clears the tab bar, the composer and the suggestions.
const TOAST_OFFSET = 200;

/** Asks the route's `question` once, as soon as `canAsk`. */
function useRouteQuestion({ route, navigation }, canAsk, onAsk) {
  const text = route.params?.question;
  const askOnce = useEffectEvent(() => {
    navigation.setParams({ question: undefined });
    onAsk(text);
  });
  useEffect(() => {
    if (text && canAsk) askOnce();
  }, [text, canAsk]);
}

function Conversation({ product, products, manuals, conversation, ...screenProps }) {
  const { t } = useTranslation('ask');
  const { historyQuery, pendingQuestion, isAsking, submitQuestion } = conversation;
  const scopeManuals = product ? manuals.filter((manual) => manual.productId === product.id) : manuals;
  const readyManualCount = scopeManuals.filter((manual) => manual.status === 'ready').length;
  const hasReadyManual = readyManualCount > 0;
  const unreadManual = scopeManuals.find((manual) => manual.status !== 'ready' && manual.status !== 'failed');
  const hasHistory = historyQuery.data.length > 0 || pendingQuestion !== null;
  const productId = product?.id ?? null;
  const suggestions = useSuggestedQuestions(productId, readyManualCount);
  useRouteQuestion(screenProps, hasReadyManual && !isAsking, submitQuestion);

  function renderManualState(isCompact) {
    if (unreadManual) return <ReadingState manual={unreadManual} isCompact={isCompact} />;
    if (hasReadyManual) return null;
    return (
      <NoManualsState product={product} products={products} manuals={scopeManuals} isCompact={isCompact} />
    );
  }

  if (!hasReadyManual && !hasHistory) return <StatePane>{renderManualState(false)}</StatePane>;
  const manualNotice = renderManualState(true);
  return (
    <>
      {hasHistory ? (
        <History key={productId} conversation={conversation} manuals={manuals} />
      ) : (
        <StatePane>
          <Welcome suggestions={suggestions} onAsk={submitQuestion} />
        </StatePane>
      )}
      <View style={styles.footer}>
        {manualNotice && <View style={styles.notice}>{manualNotice}</View>}
        {hasReadyManual && (
          <>
            <SuggestionChips
              productId={productId}
              suggestions={hasHistory ? suggestions : []}
              onAsk={submitQuestion}
            />
            <Composer
              placeholder={
                product ? t('composer.aboutProduct', { name: product.name }) : t('composer.aboutAll')
              }
              isBusy={isAsking}
              onSend={submitQuestion}
            />
          </>
        )}
      </View>
    </>
  );
}

/** Route parameters: `productId` is the scope, and `question` is asked on arrival. */
export function AskScreen({ route, navigation }) {
  const { t } = useTranslation('ask');
  const productId = route.params?.productId ?? null;
  const productsQuery = useServiceQuery(listProducts, [], { topics: ['products'] });
  const manualsQuery = useCitableManuals();
  const conversation = useConversation(productId);
  useToastOffset(TOAST_OFFSET);
  const products = productsQuery.data ?? [];
  const product = products.find(({ id }) => id === productId);
  const selectScope = (selectedId) =>
    navigation.setParams({ productId: selectedId ?? undefined, question: undefined });

  function renderContent() {
    const incompleteQuery = [productsQuery, manualsQuery, conversation.historyQuery].find(
      (query) => !query.data,
    );
    if (incompleteQuery) {
      return (
        <StatePane>
          <QueryFallback query={incompleteQuery} />
        </StatePane>
      );
    }
    if (productId !== null && !product) {
      return (
        <StatePane>
          <DeletedProductState onAskAllProducts={() => selectScope(null)} />
        </StatePane>
      );
    }
    return (
      <Conversation
        route={route}
        navigation={navigation}
        product={product}
        products={products}
        manuals={manualsQuery.data}
        conversation={conversation}
      />
    );
  }

  const header = (
    <TabHeader title={t('tabs.Ask')}>
      {products.length > 0 && <ScopeButton product={product} onSelect={selectScope} />}
    </TabHeader>
  );
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <Screen header={header} isScrollable={false}>
        {renderContent()}
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  footer: { gap: SPACING.small, paddingTop: SPACING.small, paddingBottom: SPACING.gap },
  notice: { paddingHorizontal: SPACING.screen },
});
