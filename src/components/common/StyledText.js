import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { usePalette } from '../../context/PaletteContext.js';
import { getTextStyle } from '../../styles/fonts.js';

/** `color` is a palette key. Pass `language` for a manual's text, which keeps its own font and direction. */
export function StyledText({
  variant = 'body',
  color = 'textPrimary',
  language,
  isCentered,
  style,
  ...props
}) {
  const { i18n } = useTranslation();
  const palette = usePalette();
  const textLanguage = language ?? i18n.language;
  return (
    <Text
      {...props}
      style={[
        getTextStyle(variant, textLanguage),
        { color: palette[color], writingDirection: i18n.dir(textLanguage) },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
