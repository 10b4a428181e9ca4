import { useEffect, useRef, useState } from 'react';
import { I18nManager, StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';

const MAX_SCALE = 5;

function NativePdf({ uri, pageNumber, onPageChange, onError, accessibilityLabel, style }) {
  const pdfRef = useRef(null);
  // Android reloads the document whenever a prop changes, so later pages are set through the ref.
  const [initialPageNumber] = useState(pageNumber);
  const nativePageNumber = useRef(pageNumber);
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    if (!isLoaded || pageNumber === nativePageNumber.current) return;
    nativePageNumber.current = pageNumber;
    pdfRef.current.setPage(pageNumber);
  }, [isLoaded, pageNumber]);

  function handlePageChanged(changedPageNumber) {
    // While it loads, the native view can report page 1 before it moves to initialPageNumber.
    if (!isLoaded) return;
    nativePageNumber.current = changedPageNumber;
    onPageChange(changedPageNumber);
  }

  return (
    <Pdf
      ref={pdfRef}
      source={{ uri }}
      page={initialPageNumber}
      // enableRTL loses the current page on Android, so right-to-left layouts page vertically.
      horizontal={!I18nManager.isRTL}
      enablePaging
      maxScale={MAX_SCALE}
      trustAllCerts={false}
      showsHorizontalScrollIndicator={false}
      accessibilityLabel={accessibilityLabel}
      renderActivityIndicator={() => null}
      onLoadComplete={() => setIsLoaded(true)}
      onPageChanged={handlePageChanged}
      onError={onError}
      style={style}
    />
  );
}

/** Shows the PDF at `uri` one page at a time, or `fallback` if the system's renderer cannot open it. */
export function PdfView({ backgroundColor, fallback, ...props }) {
  const [layout, setLayout] = useState(null);
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) return fallback;
  return (
    <View testID="pdf-frame" style={styles.frame} onLayout={(event) => setLayout(event.nativeEvent.layout)}>
      {layout && (
        <NativePdf
          {...props}
          // iOS forgets swiped pages when it is resized or a prop changes, so each change mounts a new view.
          key={[layout.width, layout.height, backgroundColor, props.accessibilityLabel].join()}
          onError={() => setHasFailed(true)}
          style={{ width: layout.width, height: layout.height, backgroundColor }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
});
