import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import subsetFont from 'subset-font';
import { GLYPHS } from '../../map/symbols/glyphs';
import { BUILD_DIRECTORY } from '../paths';

const OUTPUT_DIRECTORY = path.join(BUILD_DIRECTORY, 'map-fonts');

function listCharacters(firstCodePoint: number, lastCodePoint: number): string {
  const length = lastCodePoint - firstCodePoint + 1;
  return String.fromCodePoint(...Array.from({ length }, (_, index) => firstCodePoint + index));
}

/** Latin up to Extended-A, and punctuation. The system font draws any other character of a name. */
const TEXT_CHARACTERS = listCharacters(0x20, 0x17f) + listCharacters(0x2010, 0x203a);

async function writeSubset(fontPath: string, characters: string): Promise<void> {
  const subset = await subsetFont(await readFile(fontPath), characters, {
    keepFeatures: ['kern'],
    noHinting: true,
  });
  await writeFile(path.join(OUTPUT_DIRECTORY, path.basename(fontPath)), subset);
}

/** Writes the fonts that page.css embeds. The whole fonts would delay the first map. */
export async function buildMapFonts(): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await writeSubset('assets/fonts/Barlow-Medium.ttf', TEXT_CHARACTERS);
  await writeSubset('assets/fonts/Barlow-SemiBold.ttf', TEXT_CHARACTERS);
  await writeSubset(
    require.resolve('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf'),
    Object.values(GLYPHS).join(''),
  );
}
