import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_600SemiBold } from '@expo-google-fonts/dm-sans/600SemiBold';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import { Manrope_800ExtraBold } from '@expo-google-fonts/manrope/800ExtraBold';
import { useFonts } from 'expo-font';

import { fonts } from './typography';

/** Returns true once loading has ended. After a failure the system font is used. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [fonts.display]: Manrope_800ExtraBold,
    [fonts.displayBold]: Manrope_700Bold,
    [fonts.body]: DMSans_400Regular,
    [fonts.bodyStrong]: DMSans_600SemiBold,
  });
  return isLoaded || error !== null;
}
