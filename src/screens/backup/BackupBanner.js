import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/common/Button.js';
import { ButtonRow } from '../../components/common/ButtonRow.js';
import { GradientBanner } from '../../components/common/GradientBanner.js';
import { IconTile } from '../../components/common/IconTile.js';
import { StyledText } from '../../components/common/StyledText.js';
import { SPACING } from '../../styles/tokens.js';
import { useBackupStatusQuery } from './backupQueries.js';

function describeStatus(t, status) {
  if (!status) return { title: t('banner.title'), subtitle: t('banner.invitation') };
  const { daysSinceBackup, hasPendingChanges } = status;
  if (daysSinceBackup === null) return { title: t('banner.never'), subtitle: t('banner.invitation') };
  return {
    title: daysSinceBackup === 0 ? t('banner.today') : t('banner.daysAgo', { count: daysSinceBackup }),
    subtitle: t(hasPendingChanges ? 'banner.changedSince' : 'banner.encrypted'),
  };
}

export function BackupBanner() {
  const { t } = useTranslation('backup');
  const navigation = useNavigation();
  const { title, subtitle } = describeStatus(t, useBackupStatusQuery().data);
  return (
    <GradientBanner>
      <View style={styles.status}>
        <IconTile icon="cloud-lock-outline" tone="onBanner" />
        <View style={styles.texts}>
          <StyledText variant="section" color="onAccent">
            {title}
          </StyledText>
          <StyledText variant="caption" color="onAccent">
            {subtitle}
          </StyledText>
        </View>
      </View>
      <ButtonRow>
        <Button
          label={t('backUpNow')}
          variant="bannerPrimary"
          isCompact
          onPress={() => navigation.navigate('Backup')}
        />
        <Button
          label={t('banner.restore')}
          variant="bannerSecondary"
          isCompact
          onPress={() => navigation.navigate('Restore')}
        />
      </ButtonRow>
    </GradientBanner>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  texts: { flex: 1 },
});
