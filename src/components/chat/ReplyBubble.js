import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext.js';
import { SPACING } from '../../styles/tokens.js';
import { Card } from '../common/Card.js';
import { getTileShape, IconTile } from '../common/IconTile.js';
import { StyledText } from '../common/StyledText.js';
import { BUBBLE_TAIL_RADIUS } from './QuestionBubble.js';

const MESSAGE_ICON_SIZE = 38;

export function ReplyBubble({ children }) {
  return <Card style={styles.bubble}>{children}</Card>;
}

/** A reply that is not an answer: an `icon` or `leading` element, a title, a message and further `children`. */
export function MessageBubble({ icon, tone, leading, title, message, children }) {
  return (
    <ReplyBubble>
      <View style={styles.row}>
        {leading ?? <IconTile icon={icon} tone={tone} size={MESSAGE_ICON_SIZE} />}
        <View style={styles.texts}>
          <StyledText variant="button">{title}</StyledText>
          {message && (
            <StyledText variant="caption" color="textSecondary">
              {message}
            </StyledText>
          )}
        </View>
      </View>
      {children}
    </ReplyBubble>
  );
}

export function ThinkingBubble() {
  const { t } = useTranslation('ask');
  const palette = usePalette();
  const spinner = (
    <View style={[getTileShape(MESSAGE_ICON_SIZE), styles.spinner, { backgroundColor: palette.accentTint }]}>
      <ActivityIndicator aria-hidden color={palette.textAccent} />
    </View>
  );
  return <MessageBubble leading={spinner} title={t('thinking.title')} message={t('thinking.message')} />;
}

const styles = StyleSheet.create({
  bubble: { borderBottomStartRadius: BUBBLE_TAIL_RADIUS },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  texts: { flex: 1, gap: 1 },
  spinner: { alignItems: 'center', justifyContent: 'center' },
});
