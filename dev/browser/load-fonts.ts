import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Asset } from 'expo-asset';

import { FONT_FAMILY } from '@/core/theme/tokens';

const FONT_ASSETS_BY_WEIGHT = {
  400: Inter_400Regular,
  500: Inter_500Medium,
  600: Inter_600SemiBold,
  700: Inter_700Bold,
};

/**
 * Registers the font family that the phone builds embed. It uses CSS rules,
 * because the share image is laid out in a clone of the document.
 */
export async function loadFonts(): Promise<void> {
  const style = document.head.appendChild(document.createElement('style'));
  await Promise.all(
    Object.entries(FONT_ASSETS_BY_WEIGHT).map(([weight, asset]) => {
      const source = `url("${Asset.fromModule(asset).uri}")`;
      style.append(
        `@font-face { font-family: ${FONT_FAMILY}; font-weight: ${weight}; src: ${source} }`
      );
      return document.fonts.load(`${weight} 1em ${FONT_FAMILY}`);
    })
  );
}
