import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/common/TextField.js';

export function LinkField(props) {
  const { t } = useTranslation('products');
  return (
    <TextField
      {...props}
      label={t('link.label')}
      hint={t('link.hint')}
      placeholder="https://"
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}
