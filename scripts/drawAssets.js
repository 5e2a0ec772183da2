/** Writes app/assets: the icons and splash, drawn from the mark, and the fonts, cut down to the letters we show. */
import { readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import subsetFont from 'subset-font';

const require = createRequire(import.meta.url);
const mark = require('../app/src/theme/mark.json');
const asset = (name) => fileURLToPath(new URL(`../app/assets/${name}`, import.meta.url));

const NAVY = '#0033A0';

function drawMark(name, { pixels, scale = 1, ground = 'none', corner = 0 }) {
  const { size, path, strokeWidth } = mark;
  const margin = (size * (1 - scale)) / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 ${size} ${size}">
    <rect width="${size}" height="${size}" rx="${corner}" fill="${ground}"/>
    <path d="${path}" transform="translate(${margin} ${margin}) scale(${scale})"
      fill="none" stroke="white" stroke-width="${strokeWidth}" stroke-linecap="round"/>
  </svg>`;
  return sharp(Buffer.from(svg)).png({ palette: true }).toFile(asset(name));
}

const range = (first, last) => String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_, i) => first + i));

// Other scripts are drawn with the device's own font.
const WESTERN = `${range(0x20, 0x7e)}${range(0xa0, 0xff)}–—‘’“”•…€−→≈≤≥`;
const LATIN = `${WESTERN}${range(0x100, 0x17f)}ƠơƯưȘșȚț${range(0x1ea0, 0x1ef9)}`;

async function cutFont(source, name, letters) {
  const font = await readFile(require.resolve(source));
  const options = { targetFormat: 'sfnt', noLayoutClosure: true, noHinting: true };
  await writeFile(asset(`fonts/${name}.ttf`), await subsetFont(font, letters, options));
}

async function cutFamily(packageName, family, weights, letters) {
  for (const weight of weights) {
    const source = `@expo-google-fonts/${packageName}/${weight}/${family}_${weight}.ttf`;
    await cutFont(source, `${family}-${weight.replace(/^\d+/, '')}`, letters);
  }
}

/** Keeps the outlined Ionicons under their plain names, and the filled star of a rating. */
async function cutIcons() {
  const directory = '@expo/vector-icons/build/vendor/react-native-vector-icons';
  const all = require(`${directory}/glyphmaps/Ionicons.json`);
  const outlined = Object.entries(all)
    .filter(([name]) => name.endsWith('-outline'))
    .map(([name, code]) => [name.replace(/-outline$/, ''), code]);
  const glyphs = { ...Object.fromEntries(outlined), 'star-filled': all.star };
  await writeFile(asset('fonts/Ionicons-Outline.json'), `${JSON.stringify(glyphs, null, 2)}\n`);
  await cutFont(`${directory}/Fonts/Ionicons.ttf`, 'Ionicons-Outline', String.fromCodePoint(...Object.values(glyphs)));
}

await drawMark('icon.png', { pixels: 1024, scale: 0.9, ground: NAVY });
await drawMark('adaptive-icon.png', { pixels: 1024, scale: 0.6 });
await drawMark('splash.png', { pixels: 512 });
await drawMark('favicon.png', { pixels: 96, ground: NAVY, corner: 9 });
await cutFamily('chivo', 'Chivo', ['800ExtraBold', '900Black'], LATIN);
await cutFamily('ibm-plex-sans', 'IBMPlexSans', ['400Regular', '600SemiBold'], LATIN);
await cutFamily('jetbrains-mono', 'JetBrainsMono', ['400Regular', '600SemiBold'], WESTERN);
await cutIcons();
