import type { PhotoModelName, RunModel } from '@/types/photoAnalysis';
import { memoizeAsync } from '@/utils/memoizeAsync';

interface LiteRtHost {
  /** Prepares the global scope for LiteRT. Returns the location of its `wasm` directory. */
  prepareRuntime(): string;
  /** Returns the model's URL or its bytes. */
  getModelSource(name: PhotoModelName): string | Uint8Array;
}

/** Runs the bundled models on LiteRT's WebAssembly build. Create one runner for each process. */
export function createLiteRtRunner(host: LiteRtHost): RunModel {
  const loadRuntime = memoizeAsync(async () => {
    const liteRt = await import('@litertjs/core');
    // Emscripten reads its options from this global. By default it logs INFO lines as errors.
    Object.assign(globalThis, { Module: { printErr: logRuntimeError } });
    // Loading always probes for WebGPU, which is not used here, and warns with a stack trace.
    const { warn } = console;
    console.warn = () => undefined;
    try {
      await liteRt.loadLiteRt(host.prepareRuntime());
    } finally {
      console.warn = warn;
    }
    return liteRt;
  });
  const loadModel = memoizeAsync(async (name: PhotoModelName) => {
    const { loadAndCompile } = await loadRuntime();
    return loadAndCompile(host.getModelSource(name), { accelerator: 'wasm' });
  });

  return async (name, input) => {
    const [{ Tensor }, model] = await Promise.all([loadRuntime(), loadModel(name)]);
    const inputs = model.getInputDetails().map(({ shape }) => new Tensor(input, shape));
    const outputs = await model.run(inputs);
    const values = outputs.map((output) => new Float32Array(output.toTypedArray()));
    for (const tensor of [...inputs, ...outputs]) tensor.delete();
    return values;
  };
}

function logRuntimeError(line: string): void {
  if (!/^(INFO|WARNING)/.test(line)) console.error(line);
}
