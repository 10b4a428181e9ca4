import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StackHeader } from '../../components/common/ScreenHeader.js';
import { useServiceContext } from '../../context/ServiceContext.js';
import { useServiceQuery } from '../../hooks/useServiceQuery.js';
import { discardBackupFile } from '../../services/backup/restoreBackup.js';
import { listProducts } from '../../services/products/products.js';
import { PickFileStep } from './PickFileStep.js';
import { ReviewStep } from './ReviewStep.js';
import { UnlockStep } from './UnlockStep.js';

export function RestoreScreen() {
  const { t } = useTranslation('backup');
  const context = useServiceContext();
  const currentProductCount = useServiceQuery(listProducts, [], { topics: ['products'] }).data?.length;
  const [file, setFile] = useState(null);
  const [backup, setBackup] = useState(null);

  // The local copy is as large as the library, so it goes as soon as the user leaves or picks another.
  useEffect(() => () => void (file && discardBackupFile(context, file)), [context, file]);

  function pickAgain() {
    setFile(null);
    setBackup(null);
  }

  const header = <StackHeader title={t('restore.title')} hasCloseIcon />;
  if (!file) return <PickFileStep header={header} onPicked={setFile} />;
  if (!backup)
    return <UnlockStep header={header} file={file} onUnlocked={setBackup} onPickAgain={pickAgain} />;
  return (
    <ReviewStep
      header={header}
      file={file}
      backup={backup}
      currentProductCount={currentProductCount}
      onPickAgain={pickAgain}
    />
  );
}
