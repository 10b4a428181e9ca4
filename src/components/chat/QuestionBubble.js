import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext.js';
import { RADII, SIZES, SPACING } from '../../styles/tokens.js';
import { Icon } from '../common/Icon.js';
import { StyledText } from '../common/StyledText.js';
import { Touchable } from '../common/Touchable.js';
import { isolateText } from './isolateText.js';

export const BUBBLE_TAIL_RADIUS = 8;

/** The user's question, with a delete button beside it if `onDelete` is given. */
export function QuestionBubble({ text, onDelete }) {
  const { t } = useTranslation('ask');
  const palette = usePalette();
  return (
    <View style={styles.row}>
      {onDelete && (
        <Touchable label={t('deleteQuestion', { text })} onPress={onDelete} style={styles.deleteButton}>
          <Icon name="trash-can-outline" color="textSecondary" size={18} />
        </Touchable>
      )}
      <View style={[styles.bubble, { backgroundColor: palette.accentFill }]}>
        <StyledText selectable variant="button" color="onAccent">
          {isolateText(text)}
        </StyledText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'flex-end' },
  deleteButton: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  bubble: {
    flexShrink: 1,
    maxWidth: '84%',
    paddingHorizontal: SPACING.screen,
    paddingVertical: SPACING.gap,
    borderRadius: RADII.button + 2,
    borderBottomEndRadius: BUBBLE_TAIL_RADIUS,
  },
});
