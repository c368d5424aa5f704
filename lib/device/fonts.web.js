// Also runs in the painter's worker, which has no document.

export const fontFamilies = {
  system: 'system-ui, sans-serif',
  serif: 'Lora-Regular',
  mono: 'JetBrainsMono-Regular',
  rounded: 'Nunito-SemiBold',
};

const FILES = {
  serif: new URL('../../assets/fonts/Lora-Regular.ttf', import.meta.url),
  mono: new URL(
    '../../assets/fonts/JetBrainsMono-Regular.ttf',
    import.meta.url,
  ),
  rounded: new URL('../../assets/fonts/Nunito-SemiBold.ttf', import.meta.url),
};

// A face is fetched only once something uses or loads it.
const faces = new Map(
  Object.entries(FILES).map(([font, url]) => [
    font,
    new FontFace(fontFamilies[font], `url("${url}")`),
  ]),
);
faces.forEach((face) => (globalThis.document ?? globalThis).fonts.add(face));

export async function loadFont(font) {
  try {
    await faces.get(font)?.load();
  } catch {
    // Text in the fallback font is better than none.
  }
}
