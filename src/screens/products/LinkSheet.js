import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button.js';
import { playSuccessHaptic } from '../../components/common/feedback.js';
import { Sheet } from '../../components/common/Sheet.js';
import { useServiceContext } from '../../context/ServiceContext.js';
import { useAction } from '../../hooks/useAction.js';
import { describeError } from '../../locales/formatters.js';
import { addManualFromLink } from '../../services/manuals/linkManual.js';
import { LinkField } from './LinkField.js';

export function LinkSheet({ productId, isVisible, onClose }) {
  const { t } = useTranslation('products');
  const context = useServiceContext();
  const [link, setLink] = useState('');
  const [error, setError] = useState(null);

  function changeLink(text) {
    setLink(text);
    setError(null);
  }

  const fetching = useAction(
    async () => {
      await addManualFromLink(context, { productId, link });
      playSuccessHaptic();
      changeLink('');
      onClose();
    },
    { onError: setError },
  );

  return (
    <Sheet isVisible={isVisible} title={t('sources.link')} onClose={onClose} onClosed={() => setError(null)}>
      <LinkField
        autoFocus
        enterKeyHint="go"
        value={link}
        error={error && describeError(error)}
        onChangeText={changeLink}
        onSubmitEditing={fetching.run}
      />
      <Button label={t('link.fetch')} icon="download" isBusy={fetching.isRunning} onPress={fetching.run} />
    </Sheet>
  );
}
