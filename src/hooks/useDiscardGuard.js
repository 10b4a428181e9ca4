import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../components/common/ConfirmSheet.js';

/** Asks before a screen with unsaved edits is left. Render `discardSheet`; call `allowLeave` after saving. */
export function useDiscardGuard(hasUnsavedEdits) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLeaveAllowedRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(hasUnsavedEdits, ({ data }) => {
    if (isLeaveAllowedRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  function allowLeave() {
    isLeaveAllowedRef.current = true;
  }

  const discardSheet = (
    <ConfirmSheet
      isVisible={blockedAction !== null}
      icon="pencil-off-outline"
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      isDestructive
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );

  return { discardSheet, allowLeave };
}
