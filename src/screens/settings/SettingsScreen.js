import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { RowCard } from '../../components/common/Card.js';
import { ListRow } from '../../components/common/ListRow.js';
import { Screen } from '../../components/common/Screen.js';
import { TabHeader } from '../../components/common/ScreenHeader.js';
import { SegmentedControl } from '../../components/common/SegmentedControl.js';
import { useServiceContext } from '../../context/ServiceContext.js';
import { useAction } from '../../hooks/useAction.js';
import { useSettings } from '../../hooks/useSettings.js';
import { updateSettings } from '../../services/settings/settings.js';
import { AnswerKindRow } from '../ask/AnswerKindRow.js';
import { BackupBanner } from '../backup/BackupBanner.js';
import { BackupPassphraseRow } from '../backup/BackupPassphraseRow.js';
import { NotificationSettingsRow } from '../reminders/NotificationSettingsRow.js';
import { TranslationSettingsRow } from '../translation/TranslationSettingsRow.js';
import { DeleteAllDataCard } from './DeleteAllDataCard.js';
import { StorageCard } from './StorageCard.js';

const APPEARANCES = ['system', 'light', 'dark'];

function AppearanceControl() {
  const { t } = useTranslation('settings');
  const context = useServiceContext();
  const settings = useSettings();
  const appearanceChange = useAction((appearance) => updateSettings(context, { appearance }));
  return (
    <SegmentedControl
      label={t('appearance.label')}
      options={APPEARANCES.map((value) => ({ value, label: t(`appearance.${value}`) }))}
      value={settings?.appearance}
      onChange={appearanceChange.run}
    />
  );
}

function LinkRow({ icon, textKey, routeName }) {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  return (
    <ListRow
      icon={icon}
      title={t(`${textKey}.title`)}
      subtitle={t(`${textKey}.subtitle`)}
      onPress={() => navigation.navigate(routeName)}
    />
  );
}

export function SettingsScreen() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  return (
    <Screen header={<TabHeader title={t('tabs.Settings')} />}>
      <BackupBanner />
      <RowCard>
        <TranslationSettingsRow />
        <NotificationSettingsRow />
        <LinkRow icon="star-four-points-outline" textKey="extras" routeName="Extras" />
      </RowCard>
      <AppearanceControl />
      <StorageCard onPress={() => navigation.navigate('Storage')} />
      <RowCard>
        <BackupPassphraseRow />
        <AnswerKindRow />
        <LinkRow icon="shield-check-outline" textKey="privacy" routeName="Privacy" />
        <LinkRow icon="information-outline" textKey="about" routeName="About" />
      </RowCard>
      <DeleteAllDataCard />
    </Screen>
  );
}
