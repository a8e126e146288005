import { useWindowDimensions } from 'react-native';

/** How much the phone's settings enlarge text. A browser zooms the whole page instead. */
export const useTextScale = () => useWindowDimensions().fontScale;
