import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/common/IconButton.js';
import { Pill } from '../../components/common/Pill.js';
import { StyledText } from '../../components/common/StyledText.js';
import { PaletteProvider } from '../../context/PaletteContext.js';
import { useServiceContext } from '../../context/ServiceContext.js';
import { PALETTES } from '../../styles/palettes.js';
import { RADII, SIZES, SPACING } from '../../styles/tokens.js';
import { CameraUnavailable } from './CameraUnavailable.js';

const CAMERA_PALETTE = PALETTES.dark;
// The viewfinder runs on under the panel's rounded corners.
const PANEL_OVERLAP = RADII.banner;

function Viewfinder({ hint, isFrameWide }) {
  return (
    <View style={styles.viewfinder}>
      <View style={[styles.frame, isFrameWide && styles.wideFrame]} />
      <StyledText role="status" variant="caption" color="onAccent" isCentered style={styles.hint}>
        {hint}
      </StyledText>
    </View>
  );
}

/**
 * A camera screen, always dark: a top bar, the viewfinder with a guide frame, and `children` in a bottom
 * panel. `camera` is the result of useCamera.
 */
export function CameraLayout({
  camera,
  title,
  hint,
  isFrameWide,
  closeLabel,
  onClose,
  onPickPhotos,
  children,
}) {
  const { t } = useTranslation('capture');
  const { CameraView } = useServiceContext();
  const insets = useSafeAreaInsets();
  const isCameraMounted = camera.status === 'starting' || camera.status === 'ready';
  const { isTorchOn } = camera.viewProps;

  return (
    <PaletteProvider scheme="dark">
      <StatusBar style="light" />
      <View style={styles.screen}>
        <View style={[styles.stage, { paddingTop: insets.top }]}>
          {isCameraMounted && <CameraView {...camera.viewProps} style={styles.camera} />}
          <View style={styles.topBar}>
            <IconButton icon="close" label={closeLabel ?? t('actions.close')} onPress={onClose} />
            <View accessible role="heading" aria-live="polite" style={styles.title}>
              <Pill label={title} />
            </View>
            {isCameraMounted ? (
              <IconButton
                icon="flashlight"
                variant={isTorchOn ? 'filled' : 'tinted'}
                label={t(isTorchOn ? 'camera.torchOff' : 'camera.torchOn')}
                onPress={camera.toggleTorch}
              />
            ) : (
              <View style={styles.spacer} />
            )}
          </View>
          {camera.isUnavailable && <CameraUnavailable camera={camera} onPickPhotos={onPickPhotos} />}
          {isCameraMounted && <Viewfinder hint={hint} isFrameWide={isFrameWide} />}
        </View>
        {children ? (
          <View style={[styles.panel, { paddingBottom: insets.bottom + SPACING.gap }]}>{children}</View>
        ) : (
          <View style={{ height: insets.bottom }} />
        )}
      </View>
    </PaletteProvider>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: CAMERA_PALETTE.background },
  stage: { flex: 1 },
  camera: { position: 'absolute', top: 0, start: 0, end: 0, bottom: -PANEL_OVERLAP },
  topBar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.screen,
    paddingVertical: SPACING.gap,
  },
  title: { flex: 1, alignItems: 'center' },
  spacer: { width: SIZES.tile },
  viewfinder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.gap,
    padding: SPACING.screen,
  },
  frame: {
    flex: 1,
    width: '86%',
    maxHeight: 440,
    borderWidth: 3,
    borderRadius: RADII.field,
    borderColor: CAMERA_PALETTE.accentSoft,
  },
  wideFrame: { width: '100%', maxHeight: 220 },
  hint: {
    paddingHorizontal: SPACING.gap,
    paddingVertical: SPACING.tiny,
    borderRadius: RADII.chip,
    backgroundColor: CAMERA_PALETTE.scrim,
  },
  panel: {
    gap: SPACING.small,
    paddingTop: SPACING.card,
    borderTopStartRadius: RADII.banner,
    borderTopEndRadius: RADII.banner,
    backgroundColor: CAMERA_PALETTE.surface,
  },
});
