import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { usePalette } from '../../context/PaletteContext.js';
import { useToastStore } from '../../stores/toastStore.js';
import { RADII, SIZES, SPACING } from '../../styles/tokens.js';
import { Icon } from './Icon.js';
import { StyledText } from './StyledText.js';
import { Touchable } from './Touchable.js';

function ToastCard({ message, icon, onUndo }) {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View style={[styles.card, { backgroundColor: palette.inverseSurface, boxShadow: palette.cardShadow }]}>
      <Icon name={icon} color="accentSoft" />
      <StyledText role="status" color="onAccent" style={styles.message}>
        {message}
      </StyledText>
      {onUndo && (
        <Touchable onPress={onUndo} style={styles.action}>
          <StyledText variant="button" color="accentSoft">
            {t('actions.undo')}
          </StyledText>
        </Touchable>
      )}
    </View>
  );
}

const TOAST_TYPES = { message: ({ isVisible, props }) => isVisible && <ToastCard {...props} /> };

export function ToastHost() {
  const insets = useSafeAreaInsets();
  const bottomOffset = useToastStore((state) => state.bottomOffset);
  return (
    <Toast
      config={TOAST_TYPES}
      type="message"
      position="bottom"
      bottomOffset={insets.bottom + bottomOffset}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    minHeight: SIZES.button,
    marginHorizontal: SPACING.screen,
    paddingHorizontal: SPACING.screen,
    borderRadius: RADII.button,
  },
  message: { flex: 1, paddingVertical: SPACING.gap },
  action: { minWidth: SIZES.touchTarget, minHeight: SIZES.touchTarget, justifyContent: 'center' },
});
