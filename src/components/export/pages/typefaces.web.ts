// The pages' fonts, each followed by its nearest kin on other systems.
const CHINESE = '"PingFang SC", "Noto Sans CJK SC"';
const SERIF = `"Liberation Serif", "Noto Serif CJK SC", serif`;

export const TYPEFACES = {
  book: `Palatino, "Palatino Linotype", P052, ${SERIF}`,
  script: `"Snell Roundhand", "Segoe Script", Z003, ${SERIF}`,
  till: `Menlo, Consolas, "DejaVu Sans Mono", ${CHINESE}, monospace`,
  keys: `"Avenir Next", Inter, ${CHINESE}, sans-serif`,
  news: `Georgia, C059, ${SERIF}`,
  masthead: `Didot, "Bodoni MT", "Nimbus Roman", ${SERIF}`,
  typewriter: `"American Typewriter", "Courier New", ${CHINESE}, monospace`,
};
