import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '../../context/PaletteContext.js';
import { SPACING } from '../../styles/tokens.js';

/**
 * A screen inside the safe area, with a fixed `header` and a `footer` that rises with the keyboard.
 * Its children scroll with the standard margins, unless `isScrollable` is false (for a virtualized list).
 */
export function Screen({ header, footer, isScrollable = true, children }) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = isTab ? 0 : insets.bottom;

  return (
    <View style={[styles.screen, { backgroundColor: palette.background, paddingTop: insets.top }]}>
      {header}
      {isScrollable ? (
        <KeyboardAwareScrollView
          tabIndex={0}
          bottomOffset={footerHeight + SPACING.large}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            { paddingBottom: SPACING.large + (footer ? 0 : bottomInset) },
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.screen}>{children}</View>
      )}
      {footer && (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height - bottomInset)}
            style={[
              styles.footer,
              {
                backgroundColor: palette.surface,
                borderColor: palette.outline,
                paddingBottom: bottomInset + SPACING.gap,
              },
            ]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.gap, paddingHorizontal: SPACING.screen },
  footer: {
    gap: SPACING.tiny,
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.gap,
    borderTopWidth: 1,
  },
});
