import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/common/ConfirmSheet.js';
import { useServiceContext } from '../../context/ServiceContext.js';
import { useAction } from '../../hooks/useAction.js';
import { useServiceQuery } from '../../hooks/useServiceQuery.js';
import {
  dismissPermissionPrompt,
  enableNotifications,
  isPermissionPromptDue,
} from '../../services/reminders/notificationPermission.js';

/** Gives the reason for the notification permission before the system asks for it. */
export function PermissionSheet() {
  const { t } = useTranslation('reminders');
  const context = useServiceContext();
  const { data: isDue = false } = useServiceQuery(isPermissionPromptDue, [], {
    topics: ['reminders', 'notifications'],
  });
  const dismissal = useAction(() => dismissPermissionPrompt(context));

  return (
    <ConfirmSheet
      isVisible={isDue}
      icon="bell-ring-outline"
      title={t('permission.title')}
      message={t('permission.message')}
      confirmLabel={t('permission.confirm')}
      cancelLabel={t('actions.notNow')}
      onConfirm={() => enableNotifications(context)}
      onClose={dismissal.run}
    />
  );
}
