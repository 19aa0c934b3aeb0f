// npm run art -- KIND [ID…] renders drawings into assets/, and contact sheets into out/sheets/.
import { mkdir, writeFile } from 'node:fs/promises';

import { format, resolveConfig } from 'prettier';
import sharp from 'sharp';

import { INK, PAPER, type Drawing } from './ink/drawing';

const KINDS = ['fish', 'lure', 'bait', 'prey', 'insect'];
const FULL = { width: 1080, height: 540, margin: 36 };
const THUMB_WIDTH = 440;
const SHEET = { columns: 3, rows: 4, width: 540, height: 296 };

async function onPaper(drawing: Drawing): Promise<Buffer> {
  const { width, height, margin } = FULL;
  const large = await sharp(Buffer.from(drawing()))
    .resize({ width: width * 2.5 })
    .png({ compressionLevel: 0 })
    .toBuffer();
  const trimmed = await sharp(large).trim().png({ compressionLevel: 0 }).toBuffer();
  return sharp(trimmed)
    .flatten({ background: PAPER })
    .resize(width - 2 * margin, height - 2 * margin, { fit: 'contain', background: PAPER })
    .extend({ top: margin, bottom: margin, left: margin, right: margin, background: PAPER })
    .png({ compressionLevel: 1 })
    .toBuffer();
}

async function writeSheet(file: string, pictures: [id: string, picture: Buffer][]) {
  const { columns, width, height } = SHEET;
  const cells = await Promise.all(
    pictures.map(async ([id, picture], index) => {
      const [left, top] = [(index % columns) * width, Math.floor(index / columns) * height];
      const caption = `<svg width="${width}" height="24"><text x="50%" y="16" text-anchor="middle" font-size="16" font-family="sans-serif" fill="${INK}">${id}</text></svg>`;
      return [
        { input: await sharp(picture).resize({ width }).toBuffer(), left, top },
        { input: Buffer.from(caption), left, top: top + height - 32 },
      ];
    }),
  );
  const size = { width: columns * width, height: Math.ceil(pictures.length / columns) * height };
  await sharp({ create: { ...size, channels: 3, background: PAPER } })
    .composite(cells.flat())
    .toFile(file);
}

async function writeIndex(kind: string, ids: string[]) {
  const file = `assets/guide/${kind}/index.ts`;
  const rows = ids.map(
    (id) => `'${id}': { full: require('./${id}.webp'), thumb: require('./${id}-thumb.webp') },`,
  );
  const source = `// Written by \`npm run art\`.\nexport const PICTURES = {\n${rows.join('\n')}\n};`;
  await writeFile(file, await format(source, { ...(await resolveConfig(file)), filepath: file }));
}

async function main([kind = '', ...chosen]: string[]) {
  if (!KINDS.includes(kind)) throw new Error(`Name one of: ${KINDS.join(', ')}.`);
  const { DRAWINGS }: { DRAWINGS: Record<string, Drawing> } = await import(`./${kind}/index`);
  const folder = `assets/guide/${kind}`;
  await Promise.all([folder, `out/sheets/${kind}`].map((path) => mkdir(path, { recursive: true })));

  const pictures: [string, Buffer][] = [];
  for (const id of chosen.length > 0 ? chosen : Object.keys(DRAWINGS)) {
    const drawing = DRAWINGS[id];
    if (!drawing) throw new Error(`There is no drawing of the ${kind} "${id}".`);
    const picture = await onPaper(drawing);
    await sharp(picture).toFile(`out/sheets/${kind}/${id}.png`);
    await sharp(picture).webp({ quality: 72 }).toFile(`${folder}/${id}.webp`);
    await sharp(picture)
      .resize({ width: THUMB_WIDTH })
      .webp({ quality: 78 })
      .toFile(`${folder}/${id}-thumb.webp`);
    pictures.push([id, picture]);
  }

  await writeIndex(kind, Object.keys(DRAWINGS));
  for (let page = 1; pictures.length > 0; page++) {
    const file = `out/sheets/${kind}-${page}.png`;
    await writeSheet(file, pictures.splice(0, SHEET.columns * SHEET.rows));
    console.log(file);
  }
}

void main(process.argv.slice(2));
