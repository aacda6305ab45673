import type { SkiaApi } from '@puzzle-book/engine/export/skia';
import { Skia } from '@shopify/react-native-skia';

export const loadSkia = async (): Promise<SkiaApi> => Skia;
