import type { Page } from '@playwright/test';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';
import { createFrameCollector } from '../../src/domain/transfer/qr-frames';
import { getDevPanel } from './dev-panel';

/** Decodes screenshots of the QR loop on `sourcePage`, and shows each frame to the camera of `cameraPage`. */
export async function scanQrFrames(sourcePage: Page, cameraPage: Page): Promise<number> {
  const image = sourcePage.getByRole('img', { name: 'Karekod' }).last();
  await image.waitFor();
  const collectFrame = createFrameCollector();
  const dataFrames: string[] = [];
  let isComplete = false;
  while (!isComplete) {
    const { data, width, height } = PNG.sync.read(
      await sourcePage.screenshot({ clip: (await image.boundingBox())! }),
    );
    const text = jsQR(new Uint8ClampedArray(data), width, height)?.data ?? '';
    const progress = collectFrame(text);
    if (progress) dataFrames.push(text);
    isComplete ||= Boolean(progress?.containerBytes);
  }

  for (const text of dataFrames) await getDevPanel(cameraPage).scanQrCode(text);
  return dataFrames.length;
}
