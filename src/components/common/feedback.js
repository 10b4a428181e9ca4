import * as Clipboard from 'expo-clipboard';
import * as Haptics from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { i18n } from '../../i18n.js';
import { describeError } from '../../locales/formatters.js';

const SHORT_TOAST_MILLISECONDS = 3000;
const LONG_TOAST_MILLISECONDS = 7000;

// A haptic is optional, and rejects on a phone with no vibration motor.
function ignoreFailure(promise) {
  promise.catch(() => {});
}

export function playSelectionHaptic() {
  ignoreFailure(Haptics.selectionAsync());
}

export function playSuccessHaptic() {
  ignoreFailure(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success));
}

function presentToast(props, visibilityTime) {
  AccessibilityInfo.announceForAccessibility(props.message);
  Toast.show({ type: 'message', props, visibilityTime });
}

export function showErrorToast(error) {
  ignoreFailure(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error));
  presentToast({ message: describeError(error), icon: 'alert-circle' }, LONG_TOAST_MILLISECONDS);
}

/** Confirms a completed action with a haptic and a toast, which offers Undo if `onUndo` is given. */
export function showSuccessToast(message, { onUndo } = {}) {
  let isUndone = false;
  async function undoAction() {
    if (isUndone) return;
    isUndone = true;
    Toast.hide();
    try {
      await onUndo();
    } catch (error) {
      showErrorToast(error);
    }
  }

  playSuccessHaptic();
  presentToast(
    { message, icon: 'check-circle', onUndo: onUndo && undoAction },
    onUndo ? LONG_TOAST_MILLISECONDS : SHORT_TOAST_MILLISECONDS,
  );
}

export async function copyText(text) {
  await Clipboard.setStringAsync(text);
  showSuccessToast(i18n.t('copied'));
}
