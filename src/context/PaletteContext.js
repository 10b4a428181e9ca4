import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';
import { useAppearanceStore } from '../stores/appearanceStore.js';
import { PALETTES } from '../styles/palettes.js';

const PaletteContext = createContext(PALETTES.light);

export function usePalette() {
  return useContext(PaletteContext);
}

/** Provides the palette of `scheme` ('light' or 'dark'), or else of the user's appearance setting. */
export function PaletteProvider({ scheme, children }) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const appearance = useAppearanceStore((state) => state.appearance);
  const preferredScheme = appearance === 'system' ? systemScheme : appearance;
  return <PaletteContext value={PALETTES[scheme ?? preferredScheme]}>{children}</PaletteContext>;
}
