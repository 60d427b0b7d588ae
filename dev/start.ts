import { once } from 'node:events';
import { z } from 'zod';
import { startProductServer } from './product-server/start-product-server';
import { spawnExpo } from './spawn-expo';

const portSchema = z.coerce.number().int().min(1).max(65_535);

const environmentSchema = z.object({
  METRO_PORT: portSchema.default(8081),
  /** By default the system picks a free port. */
  PRODUCT_SERVER_PORT: portSchema.default(0),
  PRODUCT_RECORDS_FILE: z.string().optional(),
  USE_OPEN_FOOD_FACTS: z.stringbool().default(false),
});

async function runDevServers(): Promise<number> {
  const { data: environment, error } = environmentSchema.safeParse(process.env);
  if (error) throw new Error(z.prettifyError(error));

  // Like Metro, the product server listens on every interface, so that a phone can reach it.
  const productServer = await startProductServer({
    host: '0.0.0.0',
    port: environment.PRODUCT_SERVER_PORT,
    recordsFile: environment.PRODUCT_RECORDS_FILE,
  });
  console.log(`
Browser   http://localhost:${environment.METRO_PORT}
Phone     Install a development build once (npm run android, or npm run ios), then scan Metro's QR code.
Products  ${environment.USE_OPEN_FOOD_FACTS ? 'Open Food Facts' : `http://localhost:${productServer.port}`}
Panel     The grey handle at the right edge of the screen opens the dev panel.
`);

  const metro = spawnExpo(__dirname, ['start', '--dev-client', '--port', String(environment.METRO_PORT)], {
    EXPO_PUBLIC_PRODUCT_SERVER_PORT: String(productServer.port),
    EXPO_PUBLIC_USE_OPEN_FOOD_FACTS: String(environment.USE_OPEN_FOOD_FACTS),
  });
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) process.on(signal, () => metro.kill(signal));
  process.on('exit', () => metro.kill());

  await once(metro, 'exit');
  await productServer.close();
  return metro.exitCode ?? 0;
}

runDevServers().then(
  (exitCode) => process.exit(exitCode),
  (error: Error) => {
    console.error(error.message);
    process.exit(1);
  },
);
