import { fetch } from 'expo/fetch';
import { createHttpClient, createStreamingAdapter } from '../services/manuals/httpClient.js';
import { createConnectivity } from './connectivity.js';
import { createImageProcessor } from './imageProcessor.js';
import { createWebViewPdfReader } from './pdf/webViewPdfReader.js';
import { createTextRecognizer } from './textRecognizer.js';

export function createManualAdapters({ fileStore }) {
  const { engine, pdfReader, PdfReaderHost } = createWebViewPdfReader(fileStore);
  const imageProcessor = createImageProcessor(fileStore, engine);
  return {
    pdfReader,
    PdfReaderHost,
    imageProcessor,
    textRecognizer: createTextRecognizer({ fileStore, imageProcessor }),
    httpClient: createHttpClient(createStreamingAdapter(fetch)),
    connectivity: createConnectivity(),
  };
}
