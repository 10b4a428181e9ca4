import { fetch } from 'expo/fetch';
import { createHttpClient, createStreamingAdapter } from '../services/manuals/httpClient.js';
import { createConnectivity } from './connectivity.js';
import { createImageProcessor } from './imageProcessor.js';
import { createWebViewPdfReader } from './pdf/webViewPdfReader.js';
import { createTextRecognizer } from './textRecognizer.js';

export function createManualAdapters({ fileStore }) {
  const imageProcessor = createImageProcessor(fileStore);
  return {
    ...createWebViewPdfReader(fileStore),
    imageProcessor,
    textRecognizer: createTextRecognizer({ fileStore, imageProcessor }),
    httpClient: createHttpClient(createStreamingAdapter(fetch)),
    connectivity: createConnectivity(),
  };
}
