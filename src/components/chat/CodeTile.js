import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext.js';
import { RADII, SIZES, SPACING } from '../../styles/tokens.js';
import { StyledText } from '../common/StyledText.js';

export function CodeTile({ code }) {
  const palette = usePalette();
  return (
    <View style={[styles.tile, { backgroundColor: palette.statusErrorTint }]}>
      {/* Codes are Latin, and read left to right in every language. */}
      <StyledText variant="section" color="statusError" language="en" maxFontSizeMultiplier={1.4} isCentered>
        {code}
      </StyledText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: SIZES.tile,
    maxWidth: '45%',
    minHeight: SIZES.tile,
    justifyContent: 'center',
    paddingHorizontal: SPACING.tiny,
    borderRadius: RADII.tile,
  },
});
