import { createContext, use } from 'react';
import { usePalette } from '@/hooks/use-palette';

/** True inside a card or a sheet. */
export const OnCardContext = createContext(false);

/** The fill that sets a control off from whatever it lies on. */
export function useSurfaceFill() {
  const palette = usePalette();
  return use(OnCardContext) ? palette.raised : palette.card;
}
