import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { isolateText } from '../../components/chat/isolateText.js';
import { RowCard } from '../../components/common/Card.js';
import { Chip } from '../../components/common/Chip.js';
import { GradientBanner } from '../../components/common/GradientBanner.js';
import { ListRow } from '../../components/common/ListRow.js';
import { SectionHeader } from '../../components/common/SectionHeader.js';
import { StyledText } from '../../components/common/StyledText.js';
import { useServiceQuery } from '../../hooks/useServiceQuery.js';
import { useSingleTapAction } from '../../hooks/useSingleTapAction.js';
import { listSuggestedQuestions } from '../../services/answers/suggestedQuestions.js';
import { SPACING } from '../../styles/tokens.js';

/** Returns questions that the manuals of productId (null for all products) answer. */
export function useSuggestedQuestions(productId, readyManualCount) {
  // readyManualCount only keys the query. The 'manuals' topic would repeat it for every page that is read.
  const query = useServiceQuery(listSuggestedQuestions, [productId, readyManualCount], {
    topics: ['index', 'products'],
  });
  return query.data ?? [];
}

/** The start of a conversation, with the suggested questions in full. */
export function Welcome({ suggestions, onAsk }) {
  const { t } = useTranslation('ask');
  return (
    <View style={styles.welcome}>
      <GradientBanner>
        <StyledText role="heading" variant="headline" color="onAccent">
          {t('welcome.title')}
        </StyledText>
        <StyledText color="onAccent">{t('welcome.message')}</StyledText>
      </GradientBanner>
      {suggestions.length > 0 && (
        <>
          <SectionHeader title={t('welcome.suggestions')} />
          <RowCard>
            {suggestions.map((text) => (
              <ListRow
                key={text}
                icon="message-text-outline"
                title={isolateText(text)}
                onPress={() => onAsk(text)}
              />
            ))}
          </RowCard>
        </>
      )}
    </View>
  );
}

/** A row of shortcuts above the composer: the error code list, and suggested questions. */
export function SuggestionChips({ productId, suggestions, onAsk }) {
  const { t } = useTranslation('ask');
  const navigation = useNavigation();
  const askOnce = useSingleTapAction(onAsk);
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.chipList}
      contentContainerStyle={styles.chips}
    >
      <Chip
        icon="alert-circle-outline"
        label={t('codes.title')}
        onPress={() => navigation.navigate('ErrorCodes', { productId })}
      />
      {suggestions.map((text) => (
        <Chip key={text} label={isolateText(text)} onPress={() => askOnce(text)} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  welcome: { gap: SPACING.gap, paddingBottom: SPACING.gap },
  chipList: { flexGrow: 0 },
  chips: { gap: SPACING.small, paddingHorizontal: SPACING.screen },
});
