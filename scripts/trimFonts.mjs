/** Cuts the app's fonts down to what it draws. mobile/src/theme/fonts.ts imports the results. */
import fs from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import subsetFont from 'subset-font';

const require = createRequire(new URL('../mobile/', import.meta.url));
const { ICONS } = require('./src/theme/icons.ts');

const FOLDER = new URL('../mobile/trimmed/', import.meta.url);
const VECTOR_ICONS = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const WEIGHTS = ['400Regular', '500Medium', '600SemiBold', '700Bold'];

// The system's font draws whatever is left out.
const LETTERS = {
  'Latin, with its extensions': [0x20, 0x2ff],
  'Combining accents': [0x300, 0x36f],
  Greek: [0x370, 0x3ff],
  Cyrillic: [0x400, 0x52f],
  'More Latin, with Vietnamese': [0x1e00, 0x1eff],
  'Greek with its older accents': [0x1f00, 0x1fff],
  Punctuation: [0x2000, 0x206f],
  Currencies: [0x20a0, 0x20bf],
  'Numero and trade mark': [0x2116, 0x2122],
  Arrows: [0x2190, 0x2193],
  Minus: [0x2212, 0x2212],
};
// Most of Inter's bulk is alternative glyphs that only other features reach.
const keepFeatures = ['calt', 'ccmp', 'kern', 'locl', 'mark', 'mkmk', 'tnum'];

// Another Metro may be reading or watching these files.
function saveIfChanged(name, bytes) {
  const file = new URL(name, FOLDER);
  if (!fs.existsSync(file) || !fs.readFileSync(file).equals(bytes)) fs.writeFileSync(file, bytes);
}

async function trim(source, codePoints) {
  const font = fs.readFileSync(require.resolve(source));
  const text = String.fromCodePoint(...codePoints);
  const trimmed = await subsetFont(font, text, { targetFormat: 'sfnt', keepFeatures, noHinting: true });
  saveIfChanged(path.basename(source), trimmed);
}

fs.mkdirSync(FOLDER, { recursive: true });

const letters = Object.values(LETTERS).flatMap(([first, last]) =>
  Array.from({ length: last - first + 1 }, (_, offset) => first + offset),
);
for (const weight of WEIGHTS) await trim(`@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`, letters);

const everyIcon = require(`${VECTOR_ICONS}/glyphmaps/Ionicons.json`);
const icons = Object.fromEntries(ICONS.map((name) => [name, everyIcon[name]]));
await trim(`${VECTOR_ICONS}/Fonts/Ionicons.ttf`, Object.values(icons));
saveIfChanged('Ionicons.json', Buffer.from(JSON.stringify(icons)));
