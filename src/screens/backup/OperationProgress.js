import { useKeepAwake } from 'expo-keep-awake';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/common/Card.js';
import { ProgressBar } from '../../components/common/ProgressBar.js';
import { StateView } from '../../components/common/StateView.js';
import { StyledText } from '../../components/common/StyledText.js';
import { SPACING } from '../../styles/tokens.js';

/** The progress of a backup or a restore. It keeps the screen on, because a locked phone suspends the app. */
export function OperationProgress({ icon, title, message, progress }) {
  const { t } = useTranslation('backup');
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const stageLabel = t(`stages.${progress.stage}`);
  return (
    <StateView icon={icon} title={title} message={message}>
      <Card>
        <View style={styles.labels}>
          <StyledText aria-live="polite" variant="rowTitle" style={styles.stage}>
            {stageLabel}
          </StyledText>
          <StyledText variant="rowTitle" color="textAccent">
            {t('percent', { percent: progress.percent })}
          </StyledText>
        </View>
        <ProgressBar key={progress.stage} fraction={progress.percent / 100} label={stageLabel} />
      </Card>
    </StateView>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: 'row', gap: SPACING.gap },
  stage: { flex: 1 },
});
