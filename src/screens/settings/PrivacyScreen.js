import { useTranslation } from 'react-i18next';
import { RowCard } from '../../components/common/Card.js';
import { GradientBanner } from '../../components/common/GradientBanner.js';
import { IconTile } from '../../components/common/IconTile.js';
import { ListRow } from '../../components/common/ListRow.js';
import { Screen } from '../../components/common/Screen.js';
import { StackHeader } from '../../components/common/ScreenHeader.js';
import { SectionHeader } from '../../components/common/SectionHeader.js';
import { StyledText } from '../../components/common/StyledText.js';

// docs/privacy.md lists the same uses of the network.
const ICONS_BY_SECTION = {
  local: { account: 'account-off-outline', library: 'cellphone-lock', tracking: 'eye-off-outline' },
  network: {
    link: 'link-variant',
    packs: 'translate',
    store: 'store-outline',
    usageCounts: 'chart-box-outline',
  },
  control: { backup: 'cloud-lock-outline', permissions: 'camera-outline', deletion: 'trash-can-outline' },
};

function PrivacySection({ name, icons }) {
  const { t } = useTranslation('settings');
  return (
    <>
      <SectionHeader title={t(`privacy.${name}.title`)} />
      <RowCard>
        {Object.entries(icons).map(([topic, icon]) => (
          <ListRow
            key={topic}
            icon={icon}
            title={t(`privacy.${name}.${topic}.title`)}
            subtitle={t(`privacy.${name}.${topic}.message`)}
          />
        ))}
      </RowCard>
    </>
  );
}

export function PrivacyScreen() {
  const { t } = useTranslation('settings');
  return (
    <Screen header={<StackHeader title={t('privacy.title')} />}>
      <GradientBanner>
        <IconTile icon="shield-check" tone="onBanner" />
        <StyledText role="heading" variant="headline" color="onAccent">
          {t('privacy.headline')}
        </StyledText>
        <StyledText color="onAccent">{t('privacy.summary')}</StyledText>
      </GradientBanner>
      {Object.entries(ICONS_BY_SECTION).map(([name, icons]) => (
        <PrivacySection key={name} name={name} icons={icons} />
      ))}
    </Screen>
  );
}
