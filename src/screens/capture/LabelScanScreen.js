import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button.js';
import { Screen } from '../../components/common/Screen.js';
import { StackHeader } from '../../components/common/ScreenHeader.js';
import { LoadingView, StateView } from '../../components/common/StateView.js';
import { usePalette } from '../../context/PaletteContext.js';
import { useServiceContext } from '../../context/ServiceContext.js';
import { useServiceQuery } from '../../hooks/useServiceQuery.js';
import { describeError } from '../../locales/formatters.js';
import { importPlatePhoto, scanRatingPlate } from '../../services/products/ratingPlate.js';
import { RADII } from '../../styles/tokens.js';
import { LabelForm } from './LabelForm.js';
import { SinglePhotoCamera } from './SinglePhotoCamera.js';

const PHOTO_ASPECT_RATIO = 1.8;

/** The middle of the photo, which the viewfinder's frame covered. */
function LabelPhoto({ uri }) {
  const { t } = useTranslation('capture');
  const palette = usePalette();
  return (
    <Image
      source={{ uri }}
      accessibilityLabel={t('label.photo')}
      cachePolicy="memory"
      style={[styles.photo, { backgroundColor: palette.accentTint }]}
    />
  );
}

function LabelResult({ photoUri, onConfirm, onScanAgain, onCancel }) {
  const { t } = useTranslation('capture');
  const scanQuery = useServiceQuery(scanRatingPlate, [photoUri], { topics: [] });
  const header = <StackHeader title={t('label.title')} hasCloseIcon />;
  const photo = <LabelPhoto uri={photoUri} />;

  if (scanQuery.data) {
    return (
      <LabelForm
        header={header}
        photo={photo}
        label={scanQuery.data}
        onConfirm={onConfirm}
        onScanAgain={onScanAgain}
      />
    );
  }
  if (scanQuery.isPending) {
    return (
      <Screen header={header}>
        {photo}
        <StateView
          illustration={<LoadingView />}
          title={t('label.reading')}
          message={t('label.readingMessage')}
        />
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <StateView
        icon="text-search-variant"
        tone={scanQuery.isError ? 'error' : 'accent'}
        title={t('label.notFoundTitle')}
        message={scanQuery.isError ? describeError(scanQuery.error) : t('label.notFoundMessage')}
      >
        <Button label={t('label.scanAgain')} icon="camera-retake-outline" onPress={onScanAgain} />
        <Button label={t('label.typeInstead')} variant="secondary" onPress={onCancel} />
      </StateView>
    </Screen>
  );
}

/** Photographs a rating plate, and returns the confirmed { brand, model, serial } to the product form. */
export function LabelScanScreen({ navigation }) {
  const { t } = useTranslation('capture');
  const context = useServiceContext();
  const [photoUri, setPhotoUri] = useState(null);

  if (photoUri === null) {
    return (
      <SinglePhotoCamera
        title={t('label.title')}
        hint={t('label.hint')}
        isFrameWide
        onPhoto={async (uri) => setPhotoUri(await importPlatePhoto(context, uri))}
        onClose={navigation.goBack}
      />
    );
  }
  return (
    <LabelResult
      photoUri={photoUri}
      onConfirm={(scannedLabel) => navigation.popTo('ProductForm', { scannedLabel }, { merge: true })}
      onScanAgain={() => setPhotoUri(null)}
      onCancel={navigation.goBack}
    />
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', aspectRatio: PHOTO_ASPECT_RATIO, borderRadius: RADII.card },
});
