import { useWindowDimensions } from 'react-native';

/** The person's text size setting, where 1 is the default. */
export const useFontScale = () => useWindowDimensions().fontScale;
