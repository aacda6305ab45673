import { createPainter, type Painter } from '@puzzle-book/engine/export/painter';
import { Skia } from '@shopify/react-native-skia';

export const loadPainter = async (): Promise<Painter> => createPainter(Skia);
