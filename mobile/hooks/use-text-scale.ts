import { useWindowDimensions } from 'react-native';

/** How much the phone's settings enlarge text. A browser zooms the whole page instead. */
export const useTextScale = () => useWindowDimensions().fontScale;

/** Text so large that it would get a word or less to a line beside a button or a pill. */
export const useLargeText = () => useTextScale() > 1.3;
