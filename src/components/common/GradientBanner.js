import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext.js';
import { RADII, SPACING } from '../../styles/tokens.js';

export function GradientBanner({ children }) {
  const palette = usePalette();
  const circleColor = { backgroundColor: palette.onAccent };
  return (
    <LinearGradient
      colors={palette.bannerGradient}
      locations={[0, 0.5, 1]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1.3 }}
      style={styles.banner}
    >
      <View style={[styles.circle, styles.largeCircle, circleColor]} />
      <View style={[styles.circle, styles.smallCircle, circleColor]} />
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  banner: { gap: SPACING.gap, padding: 20, borderRadius: RADII.banner, overflow: 'hidden' },
  circle: { position: 'absolute', borderRadius: RADII.pill, opacity: 0.09 },
  largeCircle: { width: 170, height: 170, top: -70, end: -50 },
  smallCircle: { width: 90, height: 90, bottom: -55, end: 70 },
});
