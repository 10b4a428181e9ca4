import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext.js';
import { TONES } from '../../styles/palettes.js';
import { RADII } from '../../styles/tokens.js';
import { Icon } from './Icon.js';

/** The picture of a state that has no illustration of its own: a large icon on a tinted disc. */
export function IconHalo({ icon, tone = 'accent' }) {
  const palette = usePalette();
  const { color, tint } = TONES[tone];
  return (
    <View style={[styles.disc, { backgroundColor: palette[tint] }]}>
      <View style={[styles.dot, styles.upperDot, { backgroundColor: palette.accentPink }]} />
      <View style={[styles.dot, styles.lowerDot, { backgroundColor: palette.accentFill }]} />
      <View style={[styles.tile, { backgroundColor: palette.surface, boxShadow: palette.cardShadow }]}>
        <Icon name={icon} color={color} size={46} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { width: 148, height: 148, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
  tile: { width: 88, height: 88, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.banner },
  dot: { position: 'absolute', borderRadius: RADII.pill, opacity: 0.28 },
  upperDot: { width: 14, height: 14, top: 14, start: -6 },
  lowerDot: { width: 20, height: 20, bottom: 14, end: -14 },
});
