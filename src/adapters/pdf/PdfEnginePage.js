'use dom';

import * as pdfjs from 'pdfjs-dist/legacy/build/pdf.mjs';
import * as pdfjsWorker from 'pdfjs-dist/legacy/build/pdf.worker.mjs';
import { useEffect, useState } from 'react';
import { createEngineServer } from '../../pdf/engineServer.js';

// A page on file:// cannot start a Worker, so pdf.js parses on the WebView's own thread.
globalThis.pdfjsWorker = pdfjsWorker;

// The page may use only its own origin, which in a release build is the app's bundle.
const CONTENT_SECURITY_POLICY = "default-src 'self' 'unsafe-inline' 'wasm-unsafe-eval' data: blob:";

/** Runs in a hidden WebView. The function props execute on the native side. */
export default function PdfEnginePage({ requests, getFileSize, readRange, readDataFile, sendResponse }) {
  const [server] = useState(() =>
    createEngineServer(pdfjs, { getFileSize, readRange, readDataFile, sendResponse }),
  );
  useEffect(() => server.handleRequests(requests), [server, requests]);
  // React moves a meta element into the document's head.
  return <meta httpEquiv="Content-Security-Policy" content={CONTENT_SECURITY_POLICY} />;
}
