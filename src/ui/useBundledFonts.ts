import { useFonts } from 'expo-font';
import interBold from '@/assets/fonts/Inter-Bold.ttf';
import interRegular from '@/assets/fonts/Inter-Regular.ttf';
import interSemiBold from '@/assets/fonts/Inter-SemiBold.ttf';
import { FONT_FAMILIES } from './tokens';

const FONT_SOURCES = {
  [FONT_FAMILIES.regular]: interRegular,
  [FONT_FAMILIES.semiBold]: interSemiBold,
  [FONT_FAMILIES.bold]: interBold,
};

/** Returns true once loading has settled. After a load error, text uses the system font. */
export function useBundledFonts(): boolean {
  const [isLoaded, error] = useFonts(FONT_SOURCES);
  return isLoaded || error !== null;
}
