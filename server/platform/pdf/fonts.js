import { createRequire } from 'node:module';
import { openSync } from 'fontkit';

const require = createRequire(import.meta.url);

const FACES = {
  text: { fallback: 'text', file: 'ibm-plex-sans/400Regular/IBMPlexSans_400Regular.ttf' },
  strong: { fallback: 'strong', file: 'ibm-plex-sans/600SemiBold/IBMPlexSans_600SemiBold.ttf' },
  title: { fallback: 'strong', file: 'chivo/800ExtraBold/Chivo_800ExtraBold.ttf' },
  mono: { fallback: 'text', file: 'jetbrains-mono/400Regular/JetBrainsMono_400Regular.ttf' },
  monoStrong: { fallback: 'strong', file: 'jetbrains-mono/700Bold/JetBrainsMono_700Bold.ttf' },
};

let slices;

/** Noto's Chinese, Japanese and Korean fonts come in about 100 small slices each, of which a document needs a few. */
function notoSlices() {
  slices ??= ['sc', 'tc', 'jp', 'kr'].flatMap((region) => {
    const family = `noto-sans-${region}`;
    return Object.entries(require(`@fontsource-variable/${family}/unicode.json`)).map(([name, ranges]) => ({
      file: `@fontsource-variable/${family}/files/${family}-${name.replace(/[[\]]/g, '')}-wght-normal.woff2`,
      ranges: ranges.split(',').map((range) =>
        range
          .slice(2)
          .split('-')
          .map((hex) => parseInt(hex, 16)),
      ),
    }));
  });
  return slices;
}

const holds = (ranges, codePoint) => ranges.some((range) => range[0] <= codePoint && codePoint <= range.at(-1));

/** Gives the function that names, among one document's fonts, the first that has a character, or null. */
export function fontFinder(pdf) {
  const opened = new Map();
  const found = new Map();

  function has(name, codePoint, open) {
    if (!opened.has(name)) {
      opened.set(name, open());
      pdf.registerFont(name, opened.get(name));
    }
    return opened.get(name).hasGlyphForCodePoint(codePoint);
  }

  function search(face, codePoint) {
    const own = [face, FACES[face].fallback].find((name) =>
      has(name, codePoint, () => openSync(require.resolve(`@expo-google-fonts/${FACES[name].file}`))),
    );
    if (own) return own;
    // One weight only: pdfkit takes two weights of a variable font for the same font.
    const slice = notoSlices().find(
      ({ file, ranges }) =>
        holds(ranges, codePoint) &&
        has(file, codePoint, () => openSync(require.resolve(file)).getVariation({ wght: 400 })),
    );
    return slice?.file ?? null;
  }

  return (face, character) => {
    const key = face + character;
    if (!found.has(key)) found.set(key, search(face, character.codePointAt(0)));
    return found.get(key);
  };
}
