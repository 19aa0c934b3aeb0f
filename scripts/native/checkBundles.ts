import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { before, describe, it } from 'node:test';

import { checkIosLayouts } from './checkIosLayouts';
import { runCommand, runExpo } from './runExpo';

const FORBIDDEN_SOURCE =
  /^\/(dev|test|server|scripts|plugins)\/|node_modules\/(lokijs|leaflet|react-native-web)\//;
const HERMESC_BY_HOST: Record<string, string | undefined> = {
  'linux-x64': 'linux64-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'darwin-arm64': 'osx-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

/** Returns the compiler that React Native's build scripts run, or `null` if the host has none. */
function findHermesCompiler(): string | null {
  const binaryPath = HERMESC_BY_HOST[`${process.platform}-${process.arch}`];
  const packageDirectory = path.dirname(require.resolve('hermes-compiler/package.json'));
  return binaryPath ? path.join(packageDirectory, 'hermesc', binaryPath) : null;
}

const readJson = (filePath: string) => JSON.parse(readFileSync(filePath, 'utf8'));

export function checkBundles(outputDirectory: string): void {
  const exportDirectory = path.join(outputDirectory, 'export');
  const hermesCompiler = findHermesCompiler();

  describe('Production bundles', () => {
    // Optimized bytecode takes several times as long, so it is compiled below with -O0.
    before(() =>
      runExpo([
        ...['export', '--platform', 'ios', '--platform', 'android', '--source-maps'],
        ...['--no-bytecode', '--no-minify', '--output-dir', exportDirectory],
        ...['--max-workers', String(availableParallelism())],
      ]),
    );

    for (const platform of ['ios', 'android']) {
      const getBundlePath = () => {
        const { fileMetadata } = readJson(path.join(exportDirectory, 'metadata.json'));
        return path.join(exportDirectory, fileMetadata[platform].bundle);
      };

      it(`${platform} holds no development, test or server code`, () => {
        const sources: string[] = readJson(`${getBundlePath()}.map`).sources;
        // Guards the path format that FORBIDDEN_SOURCE depends on.
        assert.ok(sources.includes('/native/nativePorts.ts'));
        assert.deepEqual(
          sources.filter((source) => FORBIDDEN_SOURCE.test(source)),
          [],
        );
      });

      it(`${platform} compiles to Hermes bytecode`, async (context) => {
        if (!hermesCompiler) return context.skip('hermes-compiler has no binary for this host');
        const bundlePath = getBundlePath();
        const args = ['-emit-binary', '-O0', '-w', '-out', `${bundlePath}.hbc`, bundlePath];
        await assert.doesNotReject(runCommand(hermesCompiler, args));
      });

      if (platform === 'ios') checkIosLayouts(getBundlePath);
    }
  });
}
