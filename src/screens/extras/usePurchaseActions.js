import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showSuccessToast } from '../../components/common/feedback.js';
import { useServiceContext } from '../../context/ServiceContext.js';
import { useAction } from '../../hooks/useAction.js';
import { purchaseExtra, restoreExtras } from '../../services/extras/purchases.js';

export const RESTORE_TARGET = 'restore';

/**
 * Runs one store request at a time. `getStatus(target)` gives 'running', 'failed' or the result of the latest
 * request if it was for `target` (an extra's id, or RESTORE_TARGET), and null otherwise.
 */
export function usePurchaseActions() {
  const { t } = useTranslation('extras');
  const context = useServiceContext();
  const [request, setRequest] = useState(null);

  const action = useAction(
    async (target) => {
      setRequest({ target, status: 'running' });
      const status = await (target === RESTORE_TARGET
        ? restoreExtras(context)
        : purchaseExtra(context, target));
      setRequest({ target, status });
      if (status === 'purchased') showSuccessToast(t(`${target}.unlocked`));
    },
    { onError: () => setRequest(({ target }) => ({ target, status: 'failed' })) },
  );

  return {
    startRequest: action.run,
    getStatus: (target) => (request?.target === target ? request.status : null),
  };
}
