import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/common/Notice.js';
import { useServiceContext } from '../../context/ServiceContext.js';
import { useAction } from '../../hooks/useAction.js';
import { enableNotifications } from '../../services/reminders/notificationPermission.js';
import { useNotificationStatus } from './reminderQueries.js';

/** Says that no notification will arrive, and leads to the fix. Renders nothing while they are allowed. */
export function AlertsOffNotice() {
  const { t } = useTranslation('reminders');
  const context = useServiceContext();
  const status = useNotificationStatus();
  const enabling = useAction(() => enableNotifications(context));
  if (!status || status === 'granted') return null;

  return (
    <Notice
      icon="bell-off-outline"
      tone="warning"
      title={t('alertsOff.title')}
      message={t('alertsOff.message')}
      actionLabel={t(status === 'denied' ? 'actions.openSettings' : 'alertsOff.action')}
      onAction={enabling.run}
    />
  );
}
