import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button.js';
import { QueryFallback, StateView } from '../../components/common/StateView.js';

/** The state of a useReminder query without a reminder: loading, failed or deleted. */
export function MissingReminderView({ query }) {
  const { t } = useTranslation('reminders');
  const navigation = useNavigation();
  if (query.data !== null) return <QueryFallback query={query} />;
  return (
    <StateView icon="bell-remove-outline" title={t('deleted.title')} message={t('deleted.message')}>
      <Button label={t('deleted.action')} onPress={navigation.goBack} />
    </StateView>
  );
}
