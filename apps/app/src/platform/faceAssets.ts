import type { FaceName } from '@puzzle-book/engine/page/families';
import AtkinsonHyperlegibleNext_400Regular from '@expo-google-fonts/atkinson-hyperlegible-next/400Regular/AtkinsonHyperlegibleNext_400Regular.ttf';
import AtkinsonHyperlegibleNext_700Bold from '@expo-google-fonts/atkinson-hyperlegible-next/700Bold/AtkinsonHyperlegibleNext_700Bold.ttf';
import Fredoka_400Regular from '@expo-google-fonts/fredoka/400Regular/Fredoka_400Regular.ttf';
import Fredoka_600SemiBold from '@expo-google-fonts/fredoka/600SemiBold/Fredoka_600SemiBold.ttf';
import Lexend_400Regular from '@expo-google-fonts/lexend/400Regular/Lexend_400Regular.ttf';
import Lexend_600SemiBold from '@expo-google-fonts/lexend/600SemiBold/Lexend_600SemiBold.ttf';
import LibreBaskerville_400Regular from '@expo-google-fonts/libre-baskerville/400Regular/LibreBaskerville_400Regular.ttf';
import LibreBaskerville_700Bold from '@expo-google-fonts/libre-baskerville/700Bold/LibreBaskerville_700Bold.ttf';
import NotoSans_400Regular from '@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf';
import NotoSans_700Bold from '@expo-google-fonts/noto-sans/700Bold/NotoSans_700Bold.ttf';
import PatrickHand_400Regular from '@expo-google-fonts/patrick-hand/400Regular/PatrickHand_400Regular.ttf';

export const FACE_ASSETS: Record<FaceName, number> = {
  AtkinsonHyperlegibleNext_400Regular,
  AtkinsonHyperlegibleNext_700Bold,
  Fredoka_400Regular,
  Fredoka_600SemiBold,
  Lexend_400Regular,
  Lexend_600SemiBold,
  LibreBaskerville_400Regular,
  LibreBaskerville_700Bold,
  NotoSans_400Regular,
  NotoSans_700Bold,
  PatrickHand_400Regular,
};
