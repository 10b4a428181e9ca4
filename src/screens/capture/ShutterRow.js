import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/common/IconButton.js';
import { Touchable } from '../../components/common/Touchable.js';
import { usePalette } from '../../context/PaletteContext.js';
import { RADII, SPACING } from '../../styles/tokens.js';

const SHUTTER_SIZE = 80;

/** The photo library button, the shutter, and `children` at the end. */
export function ShutterRow({ camera, isDisabled, isBusy, onTakePhoto, onPickPhotos, children }) {
  const { t } = useTranslation('capture');
  const palette = usePalette();
  return (
    <View style={styles.row}>
      <View style={styles.side}>
        <IconButton
          icon="image-multiple-outline"
          label={t('camera.pickPhotos')}
          isDisabled={isDisabled || isBusy}
          onPress={onPickPhotos}
        />
      </View>
      <Touchable
        label={t('camera.takePhoto')}
        aria-busy={isBusy}
        isDisabled={isDisabled || camera.status !== 'ready'}
        onPress={onTakePhoto}
        style={[styles.shutter, { borderColor: palette.accentFill }]}
      >
        <View style={[styles.shutterDisc, { backgroundColor: palette.paper }]}>
          {isBusy && <ActivityIndicator aria-hidden color={palette.accentFill} />}
        </View>
      </Touchable>
      <View style={[styles.side, styles.endSide]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small, paddingHorizontal: SPACING.screen },
  side: { flex: 1, flexDirection: 'row' },
  endSide: { justifyContent: 'flex-end' },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: 4,
    borderWidth: 4,
    borderRadius: RADII.pill,
  },
  shutterDisc: { flex: 1, justifyContent: 'center', borderRadius: RADII.pill },
});
