import { registerRootComponent } from 'expo';
import { PhoneFrame } from './preview/PhoneFrame.js';
import { PreviewApp } from './preview/PreviewApp.js';

const MIN_WIDTH_WITH_PANEL = 860;

registerRootComponent(window.innerWidth >= MIN_WIDTH_WITH_PANEL ? PhoneFrame : PreviewApp);
