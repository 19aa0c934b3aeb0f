// npm run fonts cuts Inter down to the characters and features that the app's languages use.
import { copyFile, readFile, writeFile } from 'node:fs/promises';

import subsetFont from 'subset-font';

const SOURCE = 'node_modules/@expo-google-fonts/inter';
const WEIGHTS = { Regular: 400, SemiBold: 600, Bold: 700 };
const LATIN = String.fromCodePoint(...Array.from({ length: 0x160 }, (_, index) => 0x20 + index));
const SIGNS = '\u2009\u202f‑–—‘’‚“”„•…′″‹›⁄€⅓⅔⅛⅜⅝⅞←↑→↓↗↘−≈≤≥✓';

async function main() {
  for (const [name, weight] of Object.entries(WEIGHTS)) {
    const whole = await readFile(`${SOURCE}/${weight}${name}/Inter_${weight}${name}.ttf`);
    const part = await subsetFont(whole, LATIN + SIGNS, { targetFormat: 'sfnt' });
    await writeFile(`assets/fonts/Inter-${name}.ttf`, part);
  }
  await copyFile(`${SOURCE}/LICENSE_FONT`, 'assets/fonts/LICENSE');
}

void main();
