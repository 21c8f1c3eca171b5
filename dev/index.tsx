import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { loadFonts } from './browser/load-fonts';
import { loadPreviewApp } from './browser/load-preview-app';
import { WidePreview } from './browser/wide-preview';

const wideLayoutQuery = window.matchMedia('(min-width: 860px)');
// The app moves into or out of the phone frame, and its data survives that.
wideLayoutQuery.addEventListener('change', () => window.location.reload());

async function startPreview(): Promise<void> {
  await loadFonts();
  registerRootComponent(
    wideLayoutQuery.matches ? WidePreview : await loadPreviewApp()
  );
}

void startPreview();
