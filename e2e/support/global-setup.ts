import { once } from 'node:events';
import path from 'node:path';
import { startProductServer } from '../../dev/product-server/start-product-server';
import { spawnExpo } from '../../dev/spawn-expo';
import { LOOPBACK_HOST, startPreviewServer } from './start-preview-server';

const DEV_DIRECTORY = path.resolve(__dirname, '../../dev');

/** Exports and serves the dev entry, unless `E2E_BASE_URL` names one that is running. Returns the teardown. */
export default async function startServers() {
  if (process.env.E2E_BASE_URL) return undefined;

  const [exitCode] = await once(
    spawnExpo(DEV_DIRECTORY, ['export', '--platform', 'web', '--no-minify']),
    'exit',
  );
  if (exitCode !== 0) throw new Error(`expo export exited with code ${exitCode}`);

  const productServer = await startProductServer({
    host: LOOPBACK_HOST,
    port: 0,
    recordsFile: process.env.PRODUCT_RECORDS_FILE,
  });
  const previewServer = await startPreviewServer(path.join(DEV_DIRECTORY, 'dist'), productServer.port);
  process.env.E2E_BASE_URL = previewServer.url;

  return async () => {
    previewServer.close();
    await productServer.close();
  };
}
