import { StyleSheet, View } from 'react-native';
import { StyledText } from '../../components/common/StyledText.js';
import { usePalette } from '../../context/PaletteContext.js';
import { RADII } from '../../styles/tokens.js';

const LINE_HEIGHT_RATIO = 1.4;

/** One line of a miniature page. It is part of a picture, so it ignores the phone's text size. */
export function PreviewText({ size, isStrong, ...props }) {
  return (
    <StyledText
      variant={isStrong ? 'label' : 'caption'}
      color={isStrong ? 'textPrimary' : 'textSecondary'}
      aria-hidden
      allowFontScaling={false}
      numberOfLines={1}
      style={[styles.text, { fontSize: size, lineHeight: size * LINE_HEIGHT_RATIO }]}
      {...props}
    />
  );
}

/** Stands for a line of text where the user has no product to show. */
export function BlankLine({ width }) {
  return <View style={[styles.blankLine, { width, backgroundColor: usePalette().outline }]} />;
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%' },
  blankLine: { height: 5, marginVertical: 3, borderRadius: RADII.pill },
});
