import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button.js';
import { StateView } from '../../components/common/StateView.js';
import { useServiceContext } from '../../context/ServiceContext.js';
import { useAction } from '../../hooks/useAction.js';
import { SPACING } from '../../styles/tokens.js';

/** Explains a denied permission or a camera that did not start, and offers the photo library instead. */
export function CameraUnavailable({ camera, onPickPhotos }) {
  const { t } = useTranslation('capture');
  const { cameraPermission } = useServiceContext();
  const openSettings = useAction(() => cameraPermission.openSettings());
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <StateView
        icon="camera-off-outline"
        title={t(`${camera.status}.title`)}
        message={t(`${camera.status}.message`)}
      >
        {camera.status === 'denied' ? (
          <Button label={t('actions.openSettings')} icon="cog-outline" onPress={openSettings.run} />
        ) : (
          <Button label={t('actions.retry')} icon="refresh" onPress={camera.restart} />
        )}
        <Button
          label={t('camera.pickPhotos')}
          icon="image-multiple-outline"
          variant="secondary"
          onPress={onPickPhotos}
        />
      </StateView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.screen },
});
