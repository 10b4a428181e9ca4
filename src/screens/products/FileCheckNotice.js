import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/common/Notice.js';
import { describeError } from '../../locales/formatters.js';

/** Shows a useFileCheck result while its file is checked, or why the file was refused. */
export function FileCheckNotice({ fileCheck: { fileName, isChecking, error } }) {
  const { t } = useTranslation('products');
  if (isChecking) return <Notice icon="timer-sand" title={fileName} message={t('sources.checkingFile')} />;
  if (!error) return null;
  return <Notice icon="alert-circle-outline" tone="error" title={fileName} message={describeError(error)} />;
}
