import { PixelRatio } from 'react-native';

declare global {
  interface Window {
    /** Set by a browser test before the bundle loads. */
    kaarnaFontScale?: number;
  }
}

/** Reports a test's font scale to the layouts that read it. react-native-web always reports 1. */
export function applyTestFontScale(): void {
  const fontScale = window.kaarnaFontScale;
  if (fontScale) PixelRatio.getFontScale = () => fontScale;
}
