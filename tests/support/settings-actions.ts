import { pressButton, pressControl } from './user-actions';

/** Starts on the Settings tab. */
export async function eraseAllData(): Promise<void> {
  await pressButton('Tüm verilerimi sil');
  await pressControl('switch', 'Geri alınamayacağını biliyorum');
  await pressButton('Kalıcı olarak sil');
}
