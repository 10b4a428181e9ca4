import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ManualProgress } from '../../components/cards/ManualProgress.js';
import { Notice } from '../../components/common/Notice.js';
import { useServiceContext } from '../../context/ServiceContext.js';
import { useAction } from '../../hooks/useAction.js';
import { describeError } from '../../locales/formatters.js';
import { rescanManual } from '../../services/manuals/manuals.js';

/** The line above the page: reading progress, a failure, or a warning that this page is hard to read. */
export function ManualNotice({ manual, pageNumber, isHardToRead }) {
  const { t } = useTranslation('viewer');
  const navigation = useNavigation();
  const context = useServiceContext();
  const rescan = useAction(() => rescanManual(context, manual.id));

  if (manual.status === 'failed') {
    return (
      <Notice
        icon="alert-circle-outline"
        tone="error"
        message={describeError({ code: manual.errorCode })}
        actionLabel={t('failed.rescan')}
        onAction={rescan.run}
      />
    );
  }
  if (manual.status !== 'ready') return <ManualProgress manual={manual} />;
  if (!isHardToRead) return null;
  return (
    <Notice
      icon="eye-off-outline"
      tone="warning"
      title={t('hardToRead.title')}
      message={t('hardToRead.message')}
      actionLabel={manual.fileType === 'images' ? t('hardToRead.retake') : undefined}
      onAction={() =>
        navigation.navigate('PageCapture', {
          productId: manual.productId,
          manualId: manual.id,
          replacePageNumber: pageNumber,
        })
      }
    />
  );
}
