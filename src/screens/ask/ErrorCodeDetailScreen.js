import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/common/Screen.js';
import { StackHeader } from '../../components/common/ScreenHeader.js';
import { QueryFallback } from '../../components/common/StateView.js';
import { useServiceQuery } from '../../hooks/useServiceQuery.js';
import { translatePassages } from '../../services/translation/translateAnswer.js';
import { TRANSLATION_TOPICS } from '../translation/useLanguageSettings.js';
import { AnswerCard } from './AnswerCard.js';
import { useCitableManuals } from './useCitableManuals.js';

/** The meaning and remedy of one code. The route parameters are an entry of listErrorCodeEntries. */
export function ErrorCodeDetailScreen({ route }) {
  const { t } = useTranslation('ask');
  const { passage, productName } = route.params;
  const [isTranslationShown, setIsTranslationShown] = useState(false);
  const manualsQuery = useCitableManuals();
  const translationQuery = useServiceQuery(translatePassages, [[passage]], {
    topics: TRANSLATION_TOPICS,
    isEnabled: isTranslationShown,
  });
  return (
    <Screen
      header={<StackHeader title={t('codes.detailTitle', { code: passage.code })} subtitle={productName} />}
    >
      {manualsQuery.data ? (
        <AnswerCard
          passages={[passage]}
          manuals={manualsQuery.data}
          isTranslationShown={isTranslationShown}
          translationQuery={translationQuery}
          onToggleTranslation={() => setIsTranslationShown(!isTranslationShown)}
        />
      ) : (
        <QueryFallback query={manualsQuery} />
      )}
    </Screen>
  );
}
