import { useEffect, useRef, useState } from 'react';
import { I18nManager, StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';

const MAX_SCALE = 5;

/** Shows the PDF at `uri` one page at a time, or `fallback` if the system's renderer cannot open it. */
export function PdfView({ uri, pageNumber, onPageChange, backgroundColor, accessibilityLabel, fallback }) {
  const pdfRef = useRef(null);
  // Android reloads the document whenever a prop changes, so later pages are set through the ref.
  const [initialPageNumber] = useState(pageNumber);
  const nativePageNumber = useRef(pageNumber);
  const [status, setStatus] = useState('loading');

  useEffect(() => {
    if (status !== 'loaded' || pageNumber === nativePageNumber.current) return;
    nativePageNumber.current = pageNumber;
    pdfRef.current.setPage(pageNumber);
  }, [status, pageNumber]);

  function handlePageChanged(changedPageNumber) {
    // While it loads, the native view can report page 1 before it moves to initialPageNumber.
    if (status !== 'loaded') return;
    nativePageNumber.current = changedPageNumber;
    onPageChange(changedPageNumber);
  }

  if (status === 'failed') return fallback;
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
      onLoadComplete={() => setStatus('loaded')}
      onPageChanged={handlePageChanged}
      onError={() => setStatus('failed')}
      style={[styles.document, { backgroundColor }]}
    />
  );
}

const styles = StyleSheet.create({
  document: { flex: 1 },
});
