import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../components/common/Chip.js';
import { useServiceQuery } from '../../hooks/useServiceQuery.js';
import { listSuggestedQuestions } from '../../services/answers/suggestedQuestions.js';
import { SPACING } from '../../styles/tokens.js';

/** A row of shortcuts: the error code list, and questions that the manuals in scope answer. */
export function Suggestions({ productId, readyManualCount, onAsk }) {
  const { t } = useTranslation('ask');
  const navigation = useNavigation();
  // readyManualCount only keys the query. The 'manuals' topic would repeat it for every page that is read.
  const { data: suggestions = [] } = useServiceQuery(listSuggestedQuestions, [productId, readyManualCount], {
    topics: ['index', 'products'],
  });
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
    >
      <Chip
        icon="alert-circle-outline"
        label={t('codes.title')}
        onPress={() => navigation.navigate('ErrorCodes', { productId })}
      />
      {suggestions.map((text) => (
        <Chip key={text} label={text} onPress={() => onAsk(text)} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0 },
  content: { gap: SPACING.small, paddingHorizontal: SPACING.screen },
});
