import { useWindowDimensions } from 'react-native';
import { sizes } from '@/constants/theme';

export const useWideWindow = () => useWindowDimensions().width >= sizes.wideWindow;
