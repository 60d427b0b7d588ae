export const scanStrings = {
  mode: 'Okutma türü',
  modes: { single: 'Tek', batch: 'Seri', consume: 'Tüket' },
  instructions: {
    single: 'Barkodu çerçeveye getirin',
    batch: 'Barkodları art arda okutun',
    consume: 'Tükettiğiniz ürünü okutun',
  },
  scanned: (name: string, packageCount: number) => `${name}, ${packageCount} paket`,
  finishPackage: 'Paket bitti',
  notInPantry: 'Bu ürün kilerde yok',
  permissionReason:
    'Kamera yalnızca barkodu okumak için kullanılır; görüntü kaydedilmez. İsterseniz barkodu aşağıya yazabilirsiniz.',
  typeBarcode: 'Barkodu yaz',
  barcode: 'Barkod',
  findProduct: 'Ürünü bul',
  checkDigitConfirmation: {
    title: 'Barkod hatalı olabilir',
    message: 'Son rakam diğerleriyle uyuşmuyor; bir rakam yanlış ya da eksik yazılmış olabilir.',
    confirmLabel: 'Yine de ara',
  },
};
