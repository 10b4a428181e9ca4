import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/common/ListRow.js';
import { useHasKeyQuery } from './backupQueries.js';

export function BackupPassphraseRow() {
  const { t } = useTranslation('backup');
  const navigation = useNavigation();
  const hasKey = useHasKeyQuery().data;
  return (
    <ListRow
      icon="key-outline"
      title={t('passphrase.title')}
      subtitle={t(hasKey ? 'passphrase.isSet' : 'passphrase.isNotSet')}
      onPress={() => navigation.navigate('BackupPassphrase')}
    />
  );
}
