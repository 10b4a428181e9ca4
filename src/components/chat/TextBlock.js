import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext.js';
import { RADII, SIZES, SPACING } from '../../styles/tokens.js';
import { Icon } from '../common/Icon.js';
import { StyledText } from '../common/StyledText.js';

const MARKER_PUNCTUATION_PATTERN = /^\(|[.)]$/g;

/** Lays out a manual's text in the direction of its own `language`, which may differ from the app's. */
export function TextDirection({ language, style, children }) {
  const { i18n } = useTranslation();
  return <View style={[{ direction: i18n.dir(language) }, style]}>{children}</View>;
}

function WarningBlock({ text, language }) {
  const { t } = useTranslation('ask');
  const palette = usePalette();
  return (
    <View
      accessible
      aria-label={t('warning', { text })}
      role="note"
      style={[styles.row, styles.warning, { backgroundColor: palette.statusWarningTint }]}
    >
      <Icon name="alert-outline" color="statusWarning" size={20} />
      <StyledText language={language} style={styles.text}>
        {text}
      </StyledText>
    </View>
  );
}

/** One block of a manual's text: a paragraph, a step, a bullet or a warning. */
export function TextBlock({ type, marker, text, language }) {
  if (type === 'warning') return <WarningBlock text={text} language={language} />;
  return (
    <View style={styles.row}>
      {type !== 'paragraph' && (
        <StyledText variant="rowTitle" color="textAccent" language={language} style={styles.marker}>
          {marker ? marker.replace(MARKER_PUNCTUATION_PATTERN, '') : '•'}
        </StyledText>
      )}
      <StyledText selectable language={language} style={styles.text}>
        {text}
      </StyledText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.small },
  marker: { minWidth: SIZES.smallIcon },
  text: { flex: 1 },
  warning: { padding: SPACING.gap, borderRadius: RADII.tile },
});
