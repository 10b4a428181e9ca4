import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RowCard } from '../../components/common/Card.js';
import { ListRow } from '../../components/common/ListRow.js';
import { Notice } from '../../components/common/Notice.js';
import { StyledText } from '../../components/common/StyledText.js';
import { formatBytes, formatDate, joinDetails } from '../../locales/formatters.js';
import { SPACING } from '../../styles/tokens.js';

const COUNT_NAMES = ['productCount', 'manualCount', 'reminderCount'];
const DATE_TIME_PATTERN = 'd MMM yyyy, HH:mm';

function BackupCounts({ summary }) {
  const { t } = useTranslation('backup');
  return (
    <View style={styles.counts}>
      {COUNT_NAMES.map((name) => (
        <View key={name} accessible style={styles.count}>
          <StyledText variant="headline" color="textAccent">
            {summary[name]}
          </StyledText>
          <StyledText variant="caption" color="textSecondary">
            {t(`summary.${name}`, { count: summary[name] })}
          </StyledText>
        </View>
      ))}
    </View>
  );
}

/** A backup file's name, size and date, and with `summary` what it holds. */
export function BackupCard({ file, summary }) {
  const { t } = useTranslation('backup');
  const timestamp = summary?.createdAt ?? file.modifiedAt?.toISOString();
  return (
    <>
      <RowCard>
        <ListRow
          icon={summary ? 'file-check-outline' : 'file-lock-outline'}
          title={file.fileName}
          subtitle={joinDetails(
            timestamp && formatDate(timestamp, DATE_TIME_PATTERN),
            formatBytes(file.byteLength),
          )}
        />
        {summary && <BackupCounts summary={summary} />}
      </RowCard>
      {summary?.missingFileCount > 0 && (
        <Notice
          icon="file-alert-outline"
          tone="warning"
          message={t('summary.missingFiles', { count: summary.missingFileCount })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small, paddingVertical: SPACING.card },
  count: { flexGrow: 1, alignItems: 'center' },
});
