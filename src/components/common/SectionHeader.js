import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../styles/tokens.js';
import { Icon } from './Icon.js';
import { StyledText } from './StyledText.js';
import { Touchable } from './Touchable.js';

/** A section's heading. At its end stands an add action ("+ Add manual") or `children`. */
export function SectionHeader({ title, addLabel, onAdd, children }) {
  return (
    <View style={styles.header}>
      <StyledText role="heading" variant="section" style={styles.title}>
        {title}
      </StyledText>
      {addLabel && (
        <Touchable label={addLabel} onPress={onAdd} style={styles.action}>
          <Icon name="plus" size={SIZES.smallIcon} />
          <StyledText variant="button" color="textAccent">
            {addLabel}
          </StyledText>
        </Touchable>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.gap,
    minHeight: SIZES.touchTarget,
    marginBottom: -SPACING.gap,
    paddingHorizontal: SPACING.tiny,
  },
  title: { flexShrink: 1 },
  action: { flexDirection: 'row', alignItems: 'center', gap: 2, minHeight: SIZES.touchTarget },
});
