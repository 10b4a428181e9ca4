import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';
import { Icon } from '../../components/common/Icon.js';
import { StyledText } from '../../components/common/StyledText.js';
import { usePalette } from '../../context/PaletteContext.js';
import { useServiceQuery } from '../../hooks/useServiceQuery.js';
import { getPageImageUri } from '../../services/manuals/pageImages.js';
import { findHitBoxes } from '../../services/viewer/hitBoxes.js';
import { getPageLayout } from '../../services/viewer/viewerPages.js';
import { RADII, SPACING } from '../../styles/tokens.js';
import { PageMarks } from './PageMarks.js';
import { getPageTopics } from './pageTopics.js';

const A4_SIZE = { width: 210, height: 297 };

/** One page, as large as fits `bounds`. */
export function PageImage({ manual, pageNumber, bounds, isCurrent, query, currentHitIndex, citationBox }) {
  const { t } = useTranslation('viewer');
  const palette = usePalette();
  const [imageSize, setImageSize] = useState(null);
  const uriQuery = useServiceQuery(getPageImageUri, [{ manualId: manual.id, pageNumber, size: 'full' }], {
    topics: ['index'],
  });
  const { data: layout } = useServiceQuery(getPageLayout, [manual.id, pageNumber], {
    topics: getPageTopics(manual),
    keepsPreviousData: true,
  });
  const { width, height } = imageSize ?? layout ?? A4_SIZE;
  const size = fitContainer(width / height, bounds);
  const labelKey = citationBox ? 'pages.citedPage' : 'pages.position';

  return (
    <View
      accessible
      role="img"
      aria-label={
        uriQuery.isError ? t('pages.renderFailed') : t(labelKey, { pageNumber, pageCount: manual.pageCount })
      }
      aria-hidden={!isCurrent}
      style={[styles.page, size, { backgroundColor: palette.paper, boxShadow: palette.cardShadow }]}
    >
      {uriQuery.isPending && <ActivityIndicator aria-hidden color={palette.accentFill} />}
      {uriQuery.isError && (
        <>
          <Icon name="image-broken-variant" color="textOnPaper" size={40} />
          <StyledText color="textOnPaper" isCentered style={styles.failure}>
            {t('pages.renderFailed')}
          </StyledText>
        </>
      )}
      {uriQuery.isSuccess && (
        <>
          <Image
            source={{ uri: uriQuery.data }}
            accessibilityLabel=""
            cachePolicy="none"
            // Zooming needs the full resolution.
            allowDownscaling={false}
            contentFit="fill"
            onLoad={({ source }) => setImageSize(source)}
            style={styles.image}
          />
          <PageMarks
            size={size}
            hitBoxes={layout ? findHitBoxes(layout, query) : []}
            currentHitIndex={currentHitIndex}
            citationBox={citationBox}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.page },
  image: { width: '100%', height: '100%', borderRadius: RADII.page },
  failure: { padding: SPACING.screen },
});
