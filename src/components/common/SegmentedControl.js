import { StyleSheet, View } from 'react-native';
import { playSelectionHaptic } from './feedback.js';
import { StyledText } from './StyledText.js';
import { Touchable } from './Touchable.js';
import { usePalette } from '../../context/PaletteContext.js';
import { RADII, SIZES, SPACING } from '../../styles/tokens.js';

const TRACK_PADDING = 3;

/** A choice of one of `options` ({ value, label }). The segments wrap at a large text size. */
export function SegmentedControl({ label, options, value, onChange }) {
  const palette = usePalette();
  const minWidth = `${Math.floor(100 / options.length)}%`;

  function selectOption(option) {
    playSelectionHaptic();
    onChange(option.value);
  }

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: palette.accentTint }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => selectOption(option)}
            style={[styles.segment, { minWidth }, isSelected && { backgroundColor: palette.accentFill }]}
          >
            <StyledText variant="label" color={isSelected ? 'onAccent' : 'textAccent'} isCentered>
              {option.label}
            </StyledText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', padding: TRACK_PADDING, borderRadius: RADII.field },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.small,
    borderRadius: RADII.field - TRACK_PADDING,
  },
});
