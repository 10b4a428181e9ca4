import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { showErrorToast } from '../../components/common/feedback.js';
import { useServiceContext } from '../../context/ServiceContext.js';
import { openTab } from '../../navigation/openTab.js';
import { refreshNotifications } from '../../services/reminders/notificationPermission.js';
import { applyNotificationResponse } from '../../services/reminders/notificationResponse.js';
import { showChangeToast } from './changeToast.js';
import { PermissionSheet } from './PermissionSheet.js';

async function handleResponse(context, navigation, response) {
  const { reminderId, change } = await applyNotificationResponse(context, response);
  if (reminderId) navigation.navigate('ReminderDetail', { reminderId });
  else openTab(navigation, 'Reminders');
  if (change) showChangeToast(context, response.action, change);
}

/** Handles notification taps, the permission prompt and the return to the foreground. Mount it once. */
export function ReminderEffects() {
  const context = useServiceContext();
  const navigation = useNavigation();

  useEffect(
    () =>
      context.notifier.addResponseListener((response) =>
        handleResponse(context, navigation, response).catch(showErrorToast),
      ),
    [context, navigation],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') refreshNotifications(context);
    });
    return () => subscription.remove();
  }, [context]);

  return <PermissionSheet />;
}
