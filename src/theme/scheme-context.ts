import { createContext, use } from 'react';

import { palettes, type Palette, type Scheme } from '@/theme/palette';

export const SchemeContext = createContext<Scheme>('light');

export function useScheme(): Scheme {
  return use(SchemeContext);
}

export function usePalette(): Palette {
  return palettes[useScheme()];
}
