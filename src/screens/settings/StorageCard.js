import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/common/Card.js';
import { Icon } from '../../components/common/Icon.js';
import { StyledText } from '../../components/common/StyledText.js';
import { Touchable } from '../../components/common/Touchable.js';
import { formatBytes } from '../../locales/formatters.js';
import { SPACING } from '../../styles/tokens.js';
import { StorageBar, useUsageDescription } from './StorageBar.js';
import { useStorageUsage } from './useStorageUsage.js';

export function StorageCard({ onPress }) {
  const { t } = useTranslation('settings');
  const { data: usage, isError } = useStorageUsage();
  const describeUsage = useUsageDescription();
  const statusText = t(isError ? 'storage.failed' : 'storage.measuring');
  return (
    <Touchable onPress={onPress}>
      <Card>
        <View style={styles.titleRow}>
          <StyledText variant="rowTitle" style={styles.title}>
            {t('storage.title')}
          </StyledText>
          {usage && <StyledText variant="rowTitle">{formatBytes(usage.totalBytes)}</StyledText>}
          <Icon name="chevron-right" color="textSecondary" />
        </View>
        <StorageBar bytesByKind={usage?.bytesByKind} />
        <StyledText variant="caption" color="textSecondary">
          {usage ? describeUsage(usage.bytesByKind) : statusText}
        </StyledText>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The chevron lines up with those of the row cards, whose padding is 2 points less.
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.tiny, marginEnd: -2 },
  title: { flex: 1 },
});
