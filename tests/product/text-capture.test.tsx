import type { TextLine } from '../../src/domain/ocr/text-line';
import { openTextCapture } from '../../src/features/text-capture';
import { createTestApp, launchApp } from '../support/test-app';
import { emitDeviceEvent, pressButton } from '../support/user-actions';

/** Takes the first photo of a capture that goes on until a photo has the line `TOPLAM`. */
async function takeFirstPhoto() {
  const { services } = await createTestApp();
  const onCaptured = jest.fn();
  await launchApp(services);
  await emitDeviceEvent(() =>
    openTextCapture({
      instruction: 'Fişi çerçeveye alın',
      aspectRatio: 0.7,
      parsePhotos: (photos: TextLine[][]) => photos.map((lines) => lines.map(({ text }) => text)),
      needsAnotherPhoto: (texts) => !texts.flat().includes('TOPLAM'),
      onCaptured,
    }),
  );
  services.textRecognizer.setResult('EKMEK');
  await pressButton('Fotoğraf çek');
  return { textRecognizer: services.textRecognizer, onCaptured };
}

test('a failed photo is dropped and the others are handed back in order', async () => {
  const { textRecognizer, onCaptured } = await takeFirstPhoto();

  textRecognizer.setResult(new Error('RECOGNITION_FAILED'));
  await pressButton('Devamını çek');
  textRecognizer.setResult('TOPLAM');
  await pressButton('Devamını çek');

  expect(onCaptured.mock.calls).toEqual([[[['EKMEK'], ['TOPLAM']]]]);
});

test('the user can finish with the photos so far', async () => {
  const { onCaptured } = await takeFirstPhoto();

  await pressButton('Bitti');

  expect(onCaptured).toHaveBeenCalledWith([['EKMEK']]);
});
