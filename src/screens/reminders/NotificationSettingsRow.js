import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/common/ListRow.js';
import { Toggle } from '../../components/common/Toggle.js';
import { useServiceContext } from '../../context/ServiceContext.js';
import { useAction } from '../../hooks/useAction.js';
import {
  disableNotifications,
  enableNotifications,
} from '../../services/reminders/notificationPermission.js';
import { useNotificationStatus } from './reminderQueries.js';

/** The switch is on only while notifications really arrive; the subtitle says why they do not. */
export function NotificationSettingsRow() {
  const { t } = useTranslation('reminders');
  const context = useServiceContext();
  const status = useNotificationStatus();
  const toggling = useAction((isEnabled) =>
    (isEnabled ? enableNotifications : disableNotifications)(context),
  );

  return (
    <ListRow
      icon="bell-outline"
      title={t('settings.title')}
      subtitle={status && t(`settings.${status}`)}
      trailing={<Toggle label={t('settings.title')} value={status === 'granted'} onChange={toggling.run} />}
    />
  );
}
