import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { encodeBase64 } from '../../pdf/base64.js';
import { createEngineClient } from '../../pdf/engineClient.js';
import { createPdfReader } from '../../pdf/pdfReader.js';
import { readDataFile } from './dataFiles.js';
import PdfEnginePage from './PdfEnginePage.js';

/** Returns the engine, the pdfReader adapter over it, and the component that holds its WebView while there is work. */
export function createWebViewPdfReader(fileStore) {
  const { engine, store, receiveResponse } = createEngineClient();
  const readRange = async (path, offset, length) =>
    encodeBase64(await fileStore.readRange(path, offset, length));

  function PdfReaderHost() {
    const { hostKey, requests } = useStore(store);
    if (hostKey === null) return null;
    return (
      <View style={styles.host} aria-hidden>
        <PdfEnginePage
          key={hostKey}
          dom={{ containerStyle: styles.page }}
          requests={requests}
          getFileSize={fileStore.getFileSize}
          readRange={readRange}
          readDataFile={readDataFile}
          sendResponse={receiveResponse}
        />
      </View>
    );
  }

  return { engine, pdfReader: createPdfReader({ engine, fileStore }), PdfReaderHost };
}

// With a height of zero, Expo draws a red warning box in development.
const styles = StyleSheet.create({
  host: { position: 'absolute', width: 1, height: 1, pointerEvents: 'none' },
  page: { position: 'absolute', width: 1, height: 1 },
});
