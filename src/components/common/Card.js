import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext.js';
import { RADII, SPACING } from '../../styles/tokens.js';

export function Divider() {
  return <View style={[styles.divider, { backgroundColor: usePalette().outline }]} />;
}

function CardSurface({ style, ...props }) {
  const { surface, outline, cardShadow } = usePalette();
  return (
    <View
      {...props}
      style={[
        styles.surface,
        { backgroundColor: surface, borderColor: outline, boxShadow: cardShadow },
        style,
      ]}
    />
  );
}

/** A padded card whose children are stacked with the standard gap. */
export function Card({ style, ...props }) {
  return <CardSurface {...props} style={[styles.padded, style]} />;
}

/** A card of rows with dividers between them. */
export function RowCard({ children }) {
  return (
    <CardSurface style={styles.rows}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </CardSurface>
  );
}

/** One row of a virtualized list. Consecutive segments look like one RowCard. */
export function RowCardSegment({ isFirst, isLast, children }) {
  const { surface, outline } = usePalette();
  return (
    <View
      style={[
        styles.segment,
        isFirst && styles.firstSegment,
        isLast && styles.lastSegment,
        { backgroundColor: surface, borderColor: outline },
      ]}
    >
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  divider: { height: 1 },
  surface: { borderWidth: 1, borderRadius: RADII.card },
  padded: { padding: SPACING.card + 2, gap: SPACING.gap },
  rows: { paddingHorizontal: SPACING.card },
  segment: { paddingHorizontal: SPACING.card, borderStartWidth: 1, borderEndWidth: 1 },
  firstSegment: { borderTopWidth: 1, borderTopStartRadius: RADII.card, borderTopEndRadius: RADII.card },
  lastSegment: {
    borderBottomWidth: 1,
    borderBottomStartRadius: RADII.card,
    borderBottomEndRadius: RADII.card,
  },
});
