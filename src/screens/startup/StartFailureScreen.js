import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button.js';
import { Screen } from '../../components/common/Screen.js';
import { StateView } from '../../components/common/StateView.js';
import { describeError } from '../../locales/formatters.js';
import { AppError } from '../../services/errors.js';

export function StartFailureScreen({ error, onRetry }) {
  const { t } = useTranslation();
  const advice = error instanceof AppError ? describeError(error) : t('startFailure.advice');
  return (
    <Screen>
      <StateView
        icon="database-alert-outline"
        tone="error"
        title={t('startFailure.title')}
        message={`${t('startFailure.reassurance')} ${advice}`}
      >
        <Button label={t('actions.retry')} icon="refresh" onPress={onRetry} />
      </StateView>
    </Screen>
  );
}
