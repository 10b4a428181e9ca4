import { useTranslation } from 'react-i18next';
import { ManualProgress } from '../../components/cards/ManualProgress.js';
import { Button } from '../../components/common/Button.js';
import { Screen } from '../../components/common/Screen.js';
import { StateView } from '../../components/common/StateView.js';
import { useServiceContext } from '../../context/ServiceContext.js';
import { useAction } from '../../hooks/useAction.js';
import { describeError } from '../../locales/formatters.js';
import { rescanManual } from '../../services/manuals/manuals.js';
import { ManualHeader } from './ManualHeader.js';
import { ManualMenu } from './ManualMenu.js';

/** A manual whose file is still downloading, or could not be downloaded or opened. */
export function ManualWithoutPages({ manual }) {
  const { t } = useTranslation('viewer');
  const context = useServiceContext();
  const rescan = useAction(() => rescanManual(context, manual.id));
  const header = (
    <ManualHeader manual={manual}>
      <ManualMenu manual={manual} />
    </ManualHeader>
  );
  return (
    <Screen header={header}>
      {manual.status === 'failed' ? (
        <StateView
          icon="file-alert-outline"
          tone="error"
          title={t('failed.title')}
          message={describeError({ code: manual.errorCode })}
        >
          <Button label={t('failed.rescan')} icon="refresh" onPress={rescan.run} />
        </StateView>
      ) : (
        <StateView icon="book-arrow-down-outline" title={t('waiting.title')} message={t('waiting.message')}>
          <ManualProgress manual={manual} />
        </StateView>
      )}
    </Screen>
  );
}
