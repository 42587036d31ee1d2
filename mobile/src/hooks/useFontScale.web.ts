const DEFAULT_FONT_PX = 16;

// React Native for Web always reports 1, so the browser's own text size setting is read instead.
const scale = parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_PX;

export const useFontScale = () => scale;
