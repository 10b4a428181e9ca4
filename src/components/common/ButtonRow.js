import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../styles/tokens.js';

/** Lays buttons side by side, and wraps them on a narrow screen or at a large text size. */
export function ButtonRow({ children }) {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small },
  cell: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
});
