import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { usePalette } from '../../context/PaletteContext.js';
import { ANIMATION_MILLISECONDS, RADII } from '../../styles/tokens.js';

/** `fraction` runs from 0 to 1. `color` is a palette key. */
export function ProgressBar({ fraction, label, color = 'accentFill', height = 8 }) {
  const palette = usePalette();
  const percent = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%`, { duration: ANIMATION_MILLISECONDS }),
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { height, backgroundColor: palette.accentTint }]}
    >
      <Animated.View style={[styles.fill, { backgroundColor: palette[color] }, widthStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { alignSelf: 'stretch', flexDirection: 'row', borderRadius: RADII.pill, overflow: 'hidden' },
  fill: { borderRadius: RADII.pill },
});
