import { StyleSheet } from 'react-native';
import { SIZES } from '../../styles/tokens.js';
import { Icon } from '../common/Icon.js';
import { StyledText } from '../common/StyledText.js';
import { Touchable } from '../common/Touchable.js';

/** A text button with an icon, inside a reply. */
export function InlineAction({ icon, label, onPress }) {
  return (
    <Touchable label={label} onPress={onPress} style={styles.action}>
      <Icon name={icon} size={18} />
      <StyledText variant="label" color="textAccent" style={styles.label}>
        {label}
      </StyledText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    minHeight: SIZES.touchTarget,
  },
  label: { flexShrink: 1 },
});
