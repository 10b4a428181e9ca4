import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../styles/tokens.js';
import { Icon } from './Icon.js';
import { IconTile } from './IconTile.js';
import { StyledText } from './StyledText.js';
import { Touchable } from './Touchable.js';

const ROW_ICON_SIZE = 40;

/**
 * A row with a leading `icon` or element, a title, a subtitle and further `children`.
 * `badge` moves under the text when space is short; `trailing` stays at the end and replaces the chevron.
 */
export function ListRow({
  icon,
  tone,
  leading,
  title,
  subtitle,
  badge,
  trailing,
  children,
  onPress,
  ...props
}) {
  const Container = onPress ? Touchable : View;
  const hasChevron = onPress && !badge && trailing === undefined;
  return (
    <Container {...props} onPress={onPress} style={styles.row}>
      {icon ? <IconTile icon={icon} tone={tone} size={ROW_ICON_SIZE} /> : leading}
      <View style={styles.content}>
        <View style={styles.texts}>
          <StyledText
            variant="rowTitle"
            color={tone === 'error' ? 'statusError' : 'textPrimary'}
            numberOfLines={3}
          >
            {title}
          </StyledText>
          {subtitle ? (
            <StyledText variant="caption" color="textSecondary">
              {subtitle}
            </StyledText>
          ) : null}
          {children}
        </View>
        {badge}
      </View>
      {hasChevron ? <Icon name="chevron-right" color="textSecondary" /> : trailing}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    minHeight: SIZES.touchTarget,
    paddingVertical: SPACING.gap,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.small,
    rowGap: SPACING.tiny,
  },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: '57%', gap: 1 },
});
