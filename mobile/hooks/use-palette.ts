import { createContext, use } from 'react';
import { palettes, type Palette, type Scheme } from '@/constants/theme';

/** The root layout provides the user's choice. A part that is always dark provides its own. */
export const SchemeContext = createContext<Scheme>('dark');

export const usePalette = (): Palette => palettes[use(SchemeContext)];
