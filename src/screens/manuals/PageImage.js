import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';
import { Icon } from '../../components/common/Icon.js';
import { StyledText } from '../../components/common/StyledText.js';
import { usePalette } from '../../context/PaletteContext.js';
import { useServiceQuery } from '../../hooks/useServiceQuery.js';
import { rotateSize } from '../../services/indexing/reading/boxes.js';
import { getPageImageUri } from '../../services/manuals/pageImages.js';
import { findHitBoxes } from '../../services/viewer/hitBoxes.js';
import { getPageLayout } from '../../services/viewer/viewerPages.js';
import { RADII, SPACING } from '../../styles/tokens.js';
import { PageMarks } from './PageMarks.js';
import { getPageTopics } from './pageTopics.js';

const A4_SIZE = { width: 210, height: 297 };

function RenderFailure() {
  const { t } = useTranslation('viewer');
  return (
    <>
      <Icon name="image-broken-variant" color="textOnPaper" size={40} />
      <StyledText color="textOnPaper" isCentered style={styles.failure}>
        {t('pages.renderFailed')}
      </StyledText>
    </>
  );
}

/** One page, as large as fits `bounds`. A photo that was taken sideways or upside down is shown upright. */
export function PageImage({ manual, pageNumber, bounds, isCurrent, query, currentHitIndex, citationBox }) {
  const { t } = useTranslation('viewer');
  const palette = usePalette();
  const [imageSize, setImageSize] = useState(null);
  const uriQuery = useServiceQuery(getPageImageUri, [{ manualId: manual.id, pageNumber, size: 'full' }], {
    topics: ['index'],
  });
  const layoutQuery = useServiceQuery(getPageLayout, [manual.id, pageNumber], {
    topics: getPageTopics(manual),
    keepsPreviousData: true,
  });
  const layout = layoutQuery.data;
  const rotation = manual.fileType === 'images' ? (layout?.rotation ?? 0) : 0;
  const uprightSize = rotateSize(imageSize ?? layout ?? A4_SIZE, rotation);
  const frameSize = fitContainer(uprightSize.width / uprightSize.height, bounds);
  const unrotatedSize = rotateSize(frameSize, rotation);
  const isLoading = uriQuery.isPending || layoutQuery.isPending;
  const labelKey = citationBox ? 'pages.citedPage' : 'pages.position';

  return (
    <View
      accessible
      role="img"
      aria-label={
        uriQuery.isError ? t('pages.renderFailed') : t(labelKey, { pageNumber, pageCount: manual.pageCount })
      }
      aria-hidden={!isCurrent}
      style={[styles.page, frameSize, { backgroundColor: palette.paper, boxShadow: palette.cardShadow }]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={palette.accentFill} />}
      {!isLoading && uriQuery.isError && <RenderFailure />}
      {!isLoading && uriQuery.isSuccess && (
        <View testID="page-image" style={[unrotatedSize, { transform: [{ rotate: `${rotation}deg` }] }]}>
          <Image
            source={{ uri: uriQuery.data }}
            accessibilityLabel=""
            cachePolicy="none"
            // Zooming needs the full resolution.
            allowDownscaling={false}
            contentFit="fill"
            onLoad={({ source }) => setImageSize({ width: source.width, height: source.height })}
            style={styles.image}
          />
          <PageMarks
            size={unrotatedSize}
            hitBoxes={layout ? findHitBoxes(layout, query) : []}
            currentHitIndex={currentHitIndex}
            citationBox={citationBox}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.page },
  image: { width: '100%', height: '100%', borderRadius: RADII.page },
  failure: { padding: SPACING.screen },
});
