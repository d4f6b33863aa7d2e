// Single files are imported because the index of a font package bundles every weight.
import Caveat_400Regular from '@expo-google-fonts/caveat/400Regular/Caveat_400Regular.ttf';
import Caveat_700Bold from '@expo-google-fonts/caveat/700Bold/Caveat_700Bold.ttf';
import GreatVibes_400Regular from '@expo-google-fonts/great-vibes/400Regular/GreatVibes_400Regular.ttf';
import IBMPlexMono_400Regular from '@expo-google-fonts/ibm-plex-mono/400Regular/IBMPlexMono_400Regular.ttf';
import IBMPlexMono_700Bold from '@expo-google-fonts/ibm-plex-mono/700Bold/IBMPlexMono_700Bold.ttf';
import LibreFranklin_400Regular from '@expo-google-fonts/libre-franklin/400Regular/LibreFranklin_400Regular.ttf';
import LibreFranklin_400Regular_Italic from '@expo-google-fonts/libre-franklin/400Regular_Italic/LibreFranklin_400Regular_Italic.ttf';
import LibreFranklin_700Bold from '@expo-google-fonts/libre-franklin/700Bold/LibreFranklin_700Bold.ttf';
import LibreFranklin_700Bold_Italic from '@expo-google-fonts/libre-franklin/700Bold_Italic/LibreFranklin_700Bold_Italic.ttf';
import LibreFranklin_900Black from '@expo-google-fonts/libre-franklin/900Black/LibreFranklin_900Black.ttf';
import LibreFranklin_900Black_Italic from '@expo-google-fonts/libre-franklin/900Black_Italic/LibreFranklin_900Black_Italic.ttf';
import Lora_400Regular from '@expo-google-fonts/lora/400Regular/Lora_400Regular.ttf';
import Lora_400Regular_Italic from '@expo-google-fonts/lora/400Regular_Italic/Lora_400Regular_Italic.ttf';
import Lora_700Bold from '@expo-google-fonts/lora/700Bold/Lora_700Bold.ttf';
import Lora_700Bold_Italic from '@expo-google-fonts/lora/700Bold_Italic/Lora_700Bold_Italic.ttf';
import NotoSansJP_400Regular from '@expo-google-fonts/noto-sans-jp/400Regular/NotoSansJP_400Regular.ttf';
import NotoSansJP_700Bold from '@expo-google-fonts/noto-sans-jp/700Bold/NotoSansJP_700Bold.ttf';
import NotoSansSC_400Regular from '@expo-google-fonts/noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf';
import NotoSansSC_700Bold from '@expo-google-fonts/noto-sans-sc/700Bold/NotoSansSC_700Bold.ttf';
import NotoSansTC_400Regular from '@expo-google-fonts/noto-sans-tc/400Regular/NotoSansTC_400Regular.ttf';
import NotoSansTC_700Bold from '@expo-google-fonts/noto-sans-tc/700Bold/NotoSansTC_700Bold.ttf';
import Oswald_400Regular from '@expo-google-fonts/oswald/400Regular/Oswald_400Regular.ttf';
import Oswald_700Bold from '@expo-google-fonts/oswald/700Bold/Oswald_700Bold.ttf';
import PlayfairDisplay_400Regular from '@expo-google-fonts/playfair-display/400Regular/PlayfairDisplay_400Regular.ttf';
import PlayfairDisplay_400Regular_Italic from '@expo-google-fonts/playfair-display/400Regular_Italic/PlayfairDisplay_400Regular_Italic.ttf';
import PlayfairDisplay_700Bold from '@expo-google-fonts/playfair-display/700Bold/PlayfairDisplay_700Bold.ttf';
import PlayfairDisplay_700Bold_Italic from '@expo-google-fonts/playfair-display/700Bold_Italic/PlayfairDisplay_700Bold_Italic.ttf';
import RobotoCondensed_400Regular from '@expo-google-fonts/roboto-condensed/400Regular/RobotoCondensed_400Regular.ttf';
import RobotoCondensed_700Bold from '@expo-google-fonts/roboto-condensed/700Bold/RobotoCondensed_700Bold.ttf';
import RobotoSlab_400Regular from '@expo-google-fonts/roboto-slab/400Regular/RobotoSlab_400Regular.ttf';
import RobotoSlab_700Bold from '@expo-google-fonts/roboto-slab/700Bold/RobotoSlab_700Bold.ttf';
import Roboto_400Regular from '@expo-google-fonts/roboto/400Regular/Roboto_400Regular.ttf';
import Roboto_400Regular_Italic from '@expo-google-fonts/roboto/400Regular_Italic/Roboto_400Regular_Italic.ttf';
import Roboto_700Bold from '@expo-google-fonts/roboto/700Bold/Roboto_700Bold.ttf';
import Roboto_700Bold_Italic from '@expo-google-fonts/roboto/700Bold_Italic/Roboto_700Bold_Italic.ttf';
import Roboto_900Black from '@expo-google-fonts/roboto/900Black/Roboto_900Black.ttf';
import Roboto_900Black_Italic from '@expo-google-fonts/roboto/900Black_Italic/Roboto_900Black_Italic.ttf';
import type { FontFileId } from '../engine/text/fontFamilies';

/** The Metro asset of each label font. */
export const FONT_ASSETS: Record<FontFileId, number> = {
  Caveat_400Regular,
  Caveat_700Bold,
  GreatVibes_400Regular,
  IBMPlexMono_400Regular,
  IBMPlexMono_700Bold,
  LibreFranklin_400Regular,
  LibreFranklin_400Regular_Italic,
  LibreFranklin_700Bold,
  LibreFranklin_700Bold_Italic,
  LibreFranklin_900Black,
  LibreFranklin_900Black_Italic,
  Lora_400Regular,
  Lora_400Regular_Italic,
  Lora_700Bold,
  Lora_700Bold_Italic,
  NotoSansJP_400Regular,
  NotoSansJP_700Bold,
  NotoSansSC_400Regular,
  NotoSansSC_700Bold,
  NotoSansTC_400Regular,
  NotoSansTC_700Bold,
  Oswald_400Regular,
  Oswald_700Bold,
  PlayfairDisplay_400Regular,
  PlayfairDisplay_400Regular_Italic,
  PlayfairDisplay_700Bold,
  PlayfairDisplay_700Bold_Italic,
  RobotoCondensed_400Regular,
  RobotoCondensed_700Bold,
  RobotoSlab_400Regular,
  RobotoSlab_700Bold,
  Roboto_400Regular,
  Roboto_400Regular_Italic,
  Roboto_700Bold,
  Roboto_700Bold_Italic,
  Roboto_900Black,
  Roboto_900Black_Italic,
};
