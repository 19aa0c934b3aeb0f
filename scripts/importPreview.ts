// npm run -s import:preview -- FILE prints the app's reading of a CSV, XLSX or GPX file as JSON.
import { statSync } from 'node:fs';

import { previewFile } from './import/previewFile';

async function main([filePath, ...extraArguments]: string[]) {
  if (!filePath || extraArguments.length > 0) {
    console.error('Usage: npm run -s import:preview -- FILE');
    process.exitCode = 2;
    return;
  }
  if (!statSync(filePath, { throwIfNoEntry: false })?.isFile()) {
    console.error(`File not found: ${filePath}`);
    process.exitCode = 2;
    return;
  }

  const { reading, isRefused } = await previewFile(filePath);
  console.log(JSON.stringify(reading, null, 2));
  if (isRefused) {
    console.error(reading.problems[0]?.message);
    process.exitCode = 1;
  }
}

void main(process.argv.slice(2));
