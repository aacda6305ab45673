import { useEffect, useState } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';

const LEAST_HEIGHT_FOR_PREVIEW = 520;

/** The height of a preview above its settings, or 0 where they need it all, as with the keyboard up. */
export function usePreviewHeight(): number {
  const { height } = useWindowDimensions();
  const [keyboardShown, setKeyboardShown] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () => setKeyboardShown(true)),
      Keyboard.addListener('keyboardDidHide', () => setKeyboardShown(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return keyboardShown || height < LEAST_HEIGHT_FOR_PREVIEW ? 0 : height * (height > 700 ? 0.42 : 0.36);
}
