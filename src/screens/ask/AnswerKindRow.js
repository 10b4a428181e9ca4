import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/common/ListRow.js';
import { useServiceQuery } from '../../hooks/useServiceQuery.js';
import { getGeneratorStatus } from '../../services/answers/generation/generateWording.js';

/** Says whether this phone's answers are worded by its language model or quoted from the manual. */
export function AnswerKindRow() {
  const { t } = useTranslation('ask');
  const { data: status, isError } = useServiceQuery(getGeneratorStatus, [], { topics: ['settings'] });
  const shownStatus = isError ? 'unavailable' : status;
  return (
    <ListRow
      icon={shownStatus === 'available' ? 'creation' : 'format-quote-open'}
      title={t('answerKind.title')}
      subtitle={shownStatus && t(`answerKind.${shownStatus}`)}
    />
  );
}
