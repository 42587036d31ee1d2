import { useWindowDimensions } from 'react-native';
import { size } from '../theme';
import { useFontScale } from './useFontScale';

/** From here on, things that sat side by side need a line each. */
const LARGE_TEXT_SCALE = 1.3;

export function useLayout() {
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  return { width, fontScale, wide: width >= size.wide, largeText: fontScale >= LARGE_TEXT_SCALE };
}
