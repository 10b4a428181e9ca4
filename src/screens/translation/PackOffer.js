import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Button } from '../../components/common/Button.js';
import { ButtonRow } from '../../components/common/ButtonRow.js';
import { RowCard } from '../../components/common/Card.js';
import { playSuccessHaptic } from '../../components/common/feedback.js';
import { ListRow } from '../../components/common/ListRow.js';
import { Notice } from '../../components/common/Notice.js';
import { usePalette } from '../../context/PaletteContext.js';
import { useServiceContext } from '../../context/ServiceContext.js';
import { useAction } from '../../hooks/useAction.js';
import { useServiceQuery } from '../../hooks/useServiceQuery.js';
import {
  declineLanguagePacks,
  downloadLanguagePacks,
  getPackStatus,
  PACK_SIZE_MEGABYTES,
} from '../../services/translation/languagePacks.js';
import { useLanguageName } from './useLanguageName.js';

const FAILURE_NOTICES = {
  offline: { icon: 'wifi-off', tone: 'warning' },
  failed: { icon: 'alert-circle-outline', tone: 'error' },
  timedOut: { icon: 'timer-sand-complete', tone: 'warning' },
};

/**
 * Offers the missing packs of `languages`, and follows their download. Once declined, the offer shrinks to one
 * line. `onInstalled` follows a download that began here; `children` replace the offer once all are installed.
 */
export function PackOffer({ languages, onInstalled, children = null }) {
  const { t } = useTranslation('translation');
  const context = useServiceContext();
  const palette = usePalette();
  const getLanguageName = useLanguageName();
  const { data: status } = useServiceQuery(getPackStatus, [languages], { topics: ['translation'] });
  const download = useAction(async () => {
    if (!(await downloadLanguagePacks(context, status.missingLanguages))) return;
    playSuccessHaptic();
    onInstalled?.();
  });
  const dismissal = useAction(() => declineLanguagePacks(context, status.missingLanguages));

  if (!status) return null;
  const { state, missingLanguages } = status;
  if (state === 'installed') return children;

  const values = {
    languages: missingLanguages.map(getLanguageName).join(t('pack.languageSeparator')),
    size: t('units.megabytes', { size: missingLanguages.length * PACK_SIZE_MEGABYTES }),
  };
  const texts = { title: t(`pack.${state}.title`, values), message: t(`pack.${state}.message`, values) };

  if (state === 'declined') {
    return (
      <Notice {...texts} icon="translate-off" actionLabel={t('pack.download')} onAction={download.run} />
    );
  }
  if (state === 'downloading') {
    const spinner = <ActivityIndicator aria-label={texts.title} color={palette.textAccent} />;
    return (
      <RowCard>
        <ListRow icon="download" title={texts.title} subtitle={texts.message} trailing={spinner} />
      </RowCard>
    );
  }
  return (
    <Notice {...texts} icon="translate" {...FAILURE_NOTICES[state]}>
      <ButtonRow>
        <Button
          isCompact
          label={t(state === 'offered' ? 'pack.download' : 'actions.retry')}
          onPress={download.run}
        />
        <Button isCompact variant="text" label={t('actions.notNow')} onPress={dismissal.run} />
      </ButtonRow>
    </Notice>
  );
}
