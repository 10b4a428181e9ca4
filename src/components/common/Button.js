import { ActivityIndicator, StyleSheet } from 'react-native';
import { usePalette } from '../../context/PaletteContext.js';
import { RADII, SIZES, SPACING } from '../../styles/tokens.js';
import { Icon } from './Icon.js';
import { StyledText } from './StyledText.js';
import { Touchable } from './Touchable.js';

const VARIANTS = {
  primary: { fill: 'accentFill', color: 'onAccent' },
  secondary: { fill: 'accentTint', color: 'textAccent' },
  text: { fill: 'transparent', color: 'textAccent' },
  destructive: { fill: 'errorFill', color: 'onAccent' },
  destructiveSecondary: { fill: 'statusErrorTint', color: 'statusError' },
  bannerPrimary: { fill: 'paper', color: 'textOnPaper' },
  bannerSecondary: { fill: 'onAccentShade', color: 'onAccent' },
};

export function Button({
  label,
  accessibleLabel,
  icon,
  variant = 'primary',
  isCompact,
  isBusy,
  style,
  ...props
}) {
  const palette = usePalette();
  const { fill, color } = VARIANTS[variant];
  return (
    <Touchable
      {...props}
      label={accessibleLabel ?? label}
      aria-busy={isBusy}
      style={[styles.button, isCompact && styles.compact, { backgroundColor: palette[fill] }, style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={palette[color]} />}
      {icon && !isBusy && <Icon name={icon} color={color} size={isCompact ? 18 : SIZES.icon} />}
      <StyledText variant={isCompact ? 'button' : 'rowTitle'} color={color} isCentered style={styles.label}>
        {label}
      </StyledText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
    maxWidth: '100%',
    minHeight: SIZES.button,
    paddingHorizontal: SPACING.screen,
    paddingVertical: SPACING.small,
    borderRadius: RADII.button,
  },
  compact: { minHeight: SIZES.touchTarget, paddingHorizontal: SPACING.card, borderRadius: RADII.tile },
  label: { flexShrink: 1 },
});
