import { LabelScanScreen } from './LabelScanScreen.js';
import { PageCaptureScreen } from './PageCaptureScreen.js';

const CAMERA_OPTIONS = { animation: 'slide_from_bottom' };

export const CAPTURE_ROUTES = [
  // Dragging the first thumbnail starts at the screen's edge, where iOS would swipe back.
  {
    name: 'PageCapture',
    component: PageCaptureScreen,
    options: { ...CAMERA_OPTIONS, gestureEnabled: false },
  },
  { name: 'LabelScan', component: LabelScanScreen, options: CAMERA_OPTIONS },
];
