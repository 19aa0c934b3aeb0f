import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { compileFunction } from 'node:vm';

import { createLiteRtRunner } from '../createLiteRtRunner';

const PROJECT_ROOT = path.join(__dirname, '../..');

/** LiteRT loads its Emscripten script as a web worker would, and then reads `ModuleFactory`. */
function importScripts(scriptPath: string): void {
  const source = `${readFileSync(scriptPath, 'utf8')}; globalThis.ModuleFactory = ModuleFactory;`;
  const runScript = compileFunction(source, ['require', '__dirname']);
  runScript(createRequire(scriptPath), path.dirname(scriptPath));
}

export const runNodeModel = createLiteRtRunner({
  prepareRuntime() {
    Object.assign(globalThis, { self: globalThis, importScripts });
    return path.join(PROJECT_ROOT, 'node_modules/@litertjs/core/wasm');
  },
  getModelSource: (name) => readFileSync(path.join(PROJECT_ROOT, `assets/models/${name}.tflite`)),
});
