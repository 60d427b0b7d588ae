// Exports the production entry to Hermes bytecode and prints each size.
// Fails on a module from dev/, and on a bundle larger than MAX_SIZE_MB.
import { once } from 'node:events';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { spawnExpo } from '../dev/spawn-expo';

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dist');
const MAX_SIZE_MB = 8;

const readJson = (filePath: string) => JSON.parse(readFileSync(filePath, 'utf8'));

function checkBundle(platform: 'android' | 'ios'): void {
  const { fileMetadata } = readJson(path.join(OUTPUT_DIRECTORY, 'metadata.json'));
  const bundlePath = path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
  const modulePaths: string[] = readJson(`${bundlePath}.map`).sources;
  const sizeMb = statSync(bundlePath).size / 1_000_000;
  console.log(`${platform}: ${sizeMb.toFixed(2)} MB of bytecode (limit: ${MAX_SIZE_MB} MB)`);

  if (!modulePaths.includes('/src/app-root.tsx')) {
    throw new Error(`The ${platform} source map lacks /src/app-root.tsx, so its path format has changed`);
  }
  const devModulePaths = modulePaths.filter((modulePath) => modulePath.startsWith('/dev/'));
  if (devModulePaths.length > 0) {
    throw new Error(`The ${platform} bundle contains development modules: ${devModulePaths.join(', ')}`);
  }
  if (sizeMb > MAX_SIZE_MB) {
    throw new Error(`The ${platform} bundle exceeds ${MAX_SIZE_MB} MB; see docs/performance.md#bytecode`);
  }
}

async function checkBundles(): Promise<void> {
  const [exitCode] = await once(spawnExpo(PROJECT_DIRECTORY, ['export', '--source-maps']), 'exit');
  if (exitCode !== 0) throw new Error(`expo export exited with code ${exitCode}`);
  checkBundle('android');
  checkBundle('ios');
}

void checkBundles();
