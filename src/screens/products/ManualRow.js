import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ManualProgress } from '../../components/cards/ManualProgress.js';
import { PageThumbnail } from '../../components/cards/PageThumbnail.js';
import { Button } from '../../components/common/Button.js';
import { ButtonRow } from '../../components/common/ButtonRow.js';
import { ListRow } from '../../components/common/ListRow.js';
import { Notice } from '../../components/common/Notice.js';
import { Pill } from '../../components/common/Pill.js';
import { useServiceContext } from '../../context/ServiceContext.js';
import { useAction } from '../../hooks/useAction.js';
import { describeError, joinDetails } from '../../locales/formatters.js';
import { rescanManual } from '../../services/manuals/manuals.js';
import { SPACING } from '../../styles/tokens.js';
import { useLanguageName } from '../translation/useLanguageName.js';

const STATUS_TONES = { ready: 'success', failed: 'error' };

export function ManualRow({ manual, onDelete }) {
  const { t } = useTranslation('products');
  const context = useServiceContext();
  const navigation = useNavigation();
  const getLanguageName = useLanguageName();
  const rescan = useAction(() => rescanManual(context, manual.id));
  const statusTone = STATUS_TONES[manual.status];
  const hasPages = manual.pageCount > 0;
  const details = joinDetails(
    hasPages && t('manuals.pageCount', { count: manual.pageCount }),
    manual.language !== 'und' && getLanguageName(manual.language),
  );

  return (
    <View>
      <ListRow
        leading={<PageThumbnail manualId={manual.id} pageNumber={1} hasPage={hasPages} />}
        title={manual.title}
        subtitle={statusTone && details}
        badge={statusTone && <Pill label={t(`manuals.status.${manual.status}`)} tone={statusTone} />}
        onPress={() => navigation.navigate('ManualViewer', { manualId: manual.id })}
      >
        {!statusTone && <ManualProgress manual={manual} />}
      </ListRow>
      {manual.status === 'failed' && (
        <View style={styles.failure}>
          <Notice
            icon="alert-circle-outline"
            tone="error"
            message={describeError({ code: manual.errorCode })}
          />
          <ButtonRow>
            <Button label={t('manuals.rescan')} icon="refresh" isCompact onPress={rescan.run} />
            <Button label={t('actions.delete')} variant="secondary" isCompact onPress={onDelete} />
          </ButtonRow>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  failure: { gap: SPACING.small, paddingBottom: SPACING.card },
});
