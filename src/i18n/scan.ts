export const scanStrings = {
  instruction: 'Barkodu çerçeveye getirin',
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
