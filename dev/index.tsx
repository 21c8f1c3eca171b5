import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { loadFonts } from './browser/load-fonts';
import { loadPreviewApp } from './browser/load-preview-app';

void loadFonts().then(loadPreviewApp).then(registerRootComponent);
