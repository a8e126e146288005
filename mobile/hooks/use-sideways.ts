import { useWindowDimensions } from 'react-native';
import { sizes } from '@/constants/theme';
import { useWideWindow } from './use-wide-window';

/** A phone on its side, which has width to spare and no height. */
export function useSideways() {
  const { width, height } = useWindowDimensions();
  return width >= sizes.sideways.leastWidth && height <= sizes.sideways.mostHeight;
}

/** The tab bar stands at the left. */
export function useRail() {
  const sideways = useSideways();
  return useWideWindow() || sideways;
}
