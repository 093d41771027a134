import { BarlowCondensed_700Bold } from '@expo-google-fonts/barlow-condensed/700Bold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { useFonts } from 'expo-font';
import { FONTS } from './theme';

/** True once loading has settled. After a failure, text falls back to the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [FONTS.display]: BarlowCondensed_700Bold,
    [FONTS.body]: Inter_400Regular,
    [FONTS.strong]: Inter_600SemiBold,
  });
  return isLoaded || error !== null;
}
