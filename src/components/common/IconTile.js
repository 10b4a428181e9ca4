import { View } from 'react-native';
import { usePalette } from '../../context/PaletteContext.js';
import { TONES } from '../../styles/palettes.js';
import { RADII, SIZES } from '../../styles/tokens.js';
import { Icon } from './Icon.js';

export function getTileShape(size) {
  return { width: size, height: size, borderRadius: (RADII.tile * size) / SIZES.tile };
}

export function IconTile({ icon, tone = 'accent', size = SIZES.tile }) {
  const palette = usePalette();
  const { color, tint } = TONES[tone];
  return (
    <View
      style={[
        getTileShape(size),
        { alignItems: 'center', justifyContent: 'center', backgroundColor: palette[tint] },
      ]}
    >
      <Icon name={icon} color={color} size={Math.round(size * 0.54)} />
    </View>
  );
}
