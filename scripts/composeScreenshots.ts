// Composes docs/screenshots.webp from the output of `npm run screens`.
import sharp from 'sharp';

const SCREENSHOTS = [
  'season-night/home',
  'season-night/fish-catch',
  'season-night/guide-lure',
  'season-night/lure',
  'season-daylight/rig',
  'season-night/day-chart-marine',
  'season-night/log-insights',
  'season-daylight/log-map',
];
const OUTPUT_PATH = 'docs/screenshots.webp';
const COLUMN_COUNT = 4;
const WIDTH = 390;
const HEIGHT = 844;
const GAP = 24;
const CORNER_MASK = Buffer.from(
  `<svg width="${WIDTH}" height="${HEIGHT}"><rect width="100%" height="100%" rx="20"/></svg>`,
);

async function createTile(name: string, index: number) {
  const screenshot = sharp(`out/screens/${name}.png`);
  return {
    input: await screenshot.composite([{ input: CORNER_MASK, blend: 'dest-in' }]).toBuffer(),
    left: GAP + (index % COLUMN_COUNT) * (WIDTH + GAP),
    top: GAP + Math.floor(index / COLUMN_COUNT) * (HEIGHT + GAP),
  };
}

async function composeScreenshots() {
  const rowCount = Math.ceil(SCREENSHOTS.length / COLUMN_COUNT);
  const width = GAP + COLUMN_COUNT * (WIDTH + GAP);
  const height = GAP + rowCount * (HEIGHT + GAP);
  const { size } = await sharp({ create: { width, height, channels: 3, background: '#39404D' } })
    .composite(await Promise.all(SCREENSHOTS.map(createTile)))
    .webp({ quality: 92, smartSubsample: true })
    .toFile(OUTPUT_PATH);
  console.log(`${OUTPUT_PATH}: ${Math.round(size / 1000)} kB`);
}

void composeScreenshots();
