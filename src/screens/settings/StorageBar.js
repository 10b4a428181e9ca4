import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext.js';
import { formatBytes, joinDetails } from '../../locales/formatters.js';
import { STORAGE_KINDS } from '../../services/settings/storageUsage.js';
import { RADII } from '../../styles/tokens.js';

export const STORAGE_KIND_COLORS = {
  manuals: 'accentFill',
  photos: 'accentPink',
  search: 'accentSoft',
  previews: 'statusWarning',
};
const BAR_HEIGHT = 8;

const listUsedKinds = (bytesByKind) => STORAGE_KINDS.filter((kind) => bytesByKind[kind] > 0);

/** Returns a function that gives the bar's meaning in words, such as "Manuals 98 MB · Photos 36 MB". */
export function useUsageDescription() {
  const { t } = useTranslation('settings');
  return (bytesByKind) =>
    joinDetails(
      ...listUsedKinds(bytesByKind).map((kind) =>
        t('storage.kindSize', {
          kind: t(`storage.kinds.${kind}.shortTitle`),
          size: formatBytes(bytesByKind[kind]),
        }),
      ),
    );
}

/** One segment for each kind in use; an empty track while `bytesByKind` is undefined. */
export function StorageBar({ bytesByKind }) {
  const palette = usePalette();
  if (!bytesByKind) return <View style={[styles.segment, { backgroundColor: palette.accentTint }]} />;
  return (
    <View style={styles.bar}>
      {listUsedKinds(bytesByKind).map((kind) => (
        <View
          key={kind}
          style={[
            styles.segment,
            { flexGrow: bytesByKind[kind], backgroundColor: palette[STORAGE_KIND_COLORS[kind]] },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2 },
  segment: { minWidth: BAR_HEIGHT, height: BAR_HEIGHT, borderRadius: RADII.pill },
});
