import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button.js';
import { ButtonRow } from '../../components/common/ButtonRow.js';
import { SNOOZE_ICON } from './reminderLabels.js';

/** Mark done and Snooze. `actions` is the result of useReminderActions. */
export function ReminderButtons({ reminder, actions, isOnBanner }) {
  const { t } = useTranslation('reminders');
  return (
    <ButtonRow>
      <Button
        isCompact
        variant={isOnBanner ? 'bannerPrimary' : 'primary'}
        icon="check"
        label={t('actions.markDone')}
        onPress={() => actions.markDone(reminder)}
      />
      <Button
        isCompact
        variant={isOnBanner ? 'bannerSecondary' : 'secondary'}
        icon={SNOOZE_ICON}
        label={t('actions.snooze')}
        onPress={() => actions.snooze(reminder)}
      />
    </ButtonRow>
  );
}
