import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '../../context/PaletteContext.js';
import { ANIMATION_MILLISECONDS, RADII, SPACING } from '../../styles/tokens.js';
import { IconButton } from './IconButton.js';
import { StyledText } from './StyledText.js';
import { activateScreenShield, TouchShield } from './TouchShield.js';

// iOS refuses to present a picker, a share sheet or another sheet while this one is fading out.
const DISMISSAL_MILLISECONDS = 400;
const SLIDE_DISTANCE = 120;

function useDismissal(isVisible, onClosed) {
  const wasVisibleRef = useRef(false);
  const notifyClosed = useEffectEvent(() => onClosed?.());
  useEffect(() => {
    const hasClosed = wasVisibleRef.current && !isVisible;
    wasVisibleRef.current = isVisible;
    if (!hasClosed) return undefined;
    activateScreenShield();
    const timeout = setTimeout(notifyClosed, DISMISSAL_MILLISECONDS);
    return () => clearTimeout(timeout);
  }, [isVisible]);
}

function SheetPanel({ title, hasTitleBar, isScrollable, onClose, children }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useEffect(() => offset.set(withTiming(0, { duration: ANIMATION_MILLISECONDS })), [offset]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.container, { paddingTop: insets.top + SPACING.large }]}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        style={[StyleSheet.absoluteFill, { backgroundColor: palette.scrim }]}
      />
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[
          styles.panel,
          { backgroundColor: palette.surface, paddingBottom: insets.bottom + SPACING.screen },
          slideStyle,
        ]}
      >
        {hasTitleBar && (
          <View style={styles.titleBar}>
            <StyledText role="heading" variant="section" numberOfLines={2} style={styles.title}>
              {title}
            </StyledText>
            <IconButton icon="close" variant="plain" label={t('actions.close')} onPress={onClose} />
          </View>
        )}
        {isScrollable ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.content, styles.shrinkable]}>{children}</View>
        )}
      </Animated.View>
      <TouchShield />
    </KeyboardAvoidingView>
  );
}

/** A bottom sheet. `onClose` asks to hide it; `onClosed` follows once another can be presented. */
export function Sheet({ isVisible, hasTitleBar = true, isScrollable = true, onClosed, ...props }) {
  useDismissal(isVisible, onClosed);
  return (
    <Modal
      visible={isVisible}
      aria-label={props.title}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={props.onClose}
    >
      <SheetPanel {...props} hasTitleBar={hasTitleBar} isScrollable={isScrollable} />
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end' },
  panel: {
    flexShrink: 1,
    paddingTop: SPACING.gap,
    borderTopStartRadius: RADII.banner,
    borderTopEndRadius: RADII.banner,
  },
  titleBar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: SPACING.screen + SPACING.tiny,
    paddingEnd: SPACING.small,
    paddingBottom: SPACING.tiny,
  },
  title: { flex: 1 },
  content: { gap: SPACING.gap, paddingHorizontal: SPACING.screen },
  shrinkable: { flexShrink: 1 },
});
