import { useIsFocused } from '@react-navigation/native';
import { AdBanner } from '../platform/ads';

/** A screen stays mounted under an editor, where it must not go on loading ads. */
export const AdSlot = () => (useIsFocused() ? <AdBanner /> : null);
