import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button.js';
import { playSuccessHaptic } from '../../components/common/feedback.js';
import { Sheet } from '../../components/common/Sheet.js';
import { TextField } from '../../components/common/TextField.js';
import { useServiceContext } from '../../context/ServiceContext.js';
import { useAction } from '../../hooks/useAction.js';
import { describeError } from '../../locales/formatters.js';
import { MAX_TITLE_LENGTH } from '../../services/manuals/limits.js';
import { renameManual } from '../../services/manuals/manuals.js';

function RenameForm({ manual, onSaved }) {
  const { t } = useTranslation('viewer');
  const context = useServiceContext();
  const [title, setTitle] = useState(manual.title);
  const [error, setError] = useState(null);
  const save = useAction(
    async () => {
      await renameManual(context, manual.id, title);
      playSuccessHaptic();
      onSaved();
    },
    { onError: setError },
  );
  return (
    <>
      <TextField
        label={t('rename.label')}
        value={title}
        error={error && describeError(error)}
        maxLength={MAX_TITLE_LENGTH}
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        onChangeText={setTitle}
        onSubmitEditing={save.run}
      />
      <Button label={t('actions.save')} isBusy={save.isRunning} onPress={save.run} />
    </>
  );
}

export function RenameManualSheet({ isVisible, manual, onClose }) {
  const { t } = useTranslation('viewer');
  return (
    <Sheet isVisible={isVisible} title={t('rename.title')} onClose={onClose}>
      <RenameForm manual={manual} onSaved={onClose} />
    </Sheet>
  );
}
