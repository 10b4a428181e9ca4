import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext.js';
import { useServiceQuery } from '../../hooks/useServiceQuery.js';
import { getPageImageUri } from '../../services/manuals/pageImages.js';
import { RADII } from '../../styles/tokens.js';

const PAGE_ASPECT_RATIO = 0.74;
const PLACEHOLDER_LINE_WIDTHS = ['100%', '100%', '100%', '100%', '60%'];

/** A decorative picture of a page. It shows ruled paper until the page exists and has been rendered. */
export function PageThumbnail({ manualId, pageNumber, width = 42, hasPage = true }) {
  const palette = usePalette();
  const { data: uri } = useServiceQuery(getPageImageUri, [{ manualId, pageNumber, size: 'thumbnail' }], {
    topics: ['index'],
    isEnabled: hasPage,
  });
  const frameStyle = {
    width,
    height: width / PAGE_ASPECT_RATIO,
    backgroundColor: palette.paper,
    borderColor: palette.outline,
  };
  return (
    <View style={[styles.page, frameStyle]}>
      {uri ? (
        <Image
          accessibilityLabel=""
          cachePolicy="memory"
          contentPosition="top"
          source={{ uri }}
          style={styles.image}
        />
      ) : (
        <View style={styles.lines}>
          {PLACEHOLDER_LINE_WIDTHS.map((lineWidth, index) => (
            <View
              key={index}
              style={[styles.line, { width: lineWidth, backgroundColor: palette.paperLine }]}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { borderWidth: 1, borderRadius: RADII.page, overflow: 'hidden' },
  image: { flex: 1 },
  lines: { flex: 1, justifyContent: 'space-evenly', margin: '16%' },
  line: { height: 2, borderRadius: RADII.pill },
});
