import { useTranslation } from 'react-i18next';
import { showSuccessToast } from '../../components/common/feedback.js';
import { useHasKeyQuery } from './backupQueries.js';
import { PassphraseForm } from './PassphraseForm.js';

export function PassphraseScreen({ navigation }) {
  const { t } = useTranslation('backup');
  const isChange = useHasKeyQuery().data === true;

  function finishEditing() {
    showSuccessToast(t(isChange ? 'passphrase.changed' : 'passphrase.saved'));
    if (navigation.isFocused()) navigation.goBack();
  }

  return <PassphraseForm isChange={isChange} submitLabel={t('passphrase.save')} onSaved={finishEditing} />;
}
