import {createContext, useContext} from 'react';
import {palettes} from '../theme';

export const PaletteContext = createContext(palettes.light);

export default function usePalette() {
  return useContext(PaletteContext);
}
