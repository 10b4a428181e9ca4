import { useKeepAwake } from 'expo-keep-awake';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatBytes } from '../../locales/formatters.js';
import { SPACING } from '../../styles/tokens.js';
import { ProgressBar } from '../common/ProgressBar.js';
import { StyledText } from '../common/StyledText.js';

function describeDownload({ downloadedBytes, totalBytes, isWaitingForConnection }, t) {
  if (isWaitingForConnection) return { text: t('manualProgress.offline'), fraction: 0 };
  if (!totalBytes) return { text: t('manualProgress.downloading'), fraction: 0 };
  const sizes = { received: formatBytes(downloadedBytes), total: formatBytes(totalBytes) };
  return { text: t('manualProgress.downloadingBytes', sizes), fraction: downloadedBytes / totalBytes };
}

function describeReading({ status, readPageCount, pageCount }, t) {
  if (status === 'pending') return { text: t('manualProgress.pending'), fraction: 0 };
  if (pageCount === 0) return { text: t('manualProgress.opening'), fraction: 0 };
  const pageNumber = Math.min(readPageCount + 1, pageCount);
  return {
    text: t('manualProgress.reading', { pageNumber, pageCount }),
    fraction: readPageCount / pageCount,
  };
}

/** A locked phone suspends the reading, so the screen stays on while it is shown. */
function KeepAwake() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** "Reading page 14 of 32" and a bar, for a manual that is pending, downloading or indexing. */
export function ManualProgress({ manual }) {
  const { t } = useTranslation();
  const { text, fraction } =
    manual.status === 'downloading' ? describeDownload(manual, t) : describeReading(manual, t);
  return (
    <View style={styles.progress}>
      {manual.status === 'indexing' && <KeepAwake />}
      <StyledText variant="caption" color="textSecondary">
        {text}
      </StyledText>
      <ProgressBar fraction={fraction} label={text} height={5} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { alignSelf: 'stretch', gap: SPACING.tiny },
});
