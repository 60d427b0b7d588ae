/** Text that the operating system shows: the launcher label, permission prompts and notification settings. */
export const systemStrings = {
  appName: 'Akıllı Kiler',
  cameraPermission:
    'Kamera; barkod, karekod, etiket ve fiş okumak için kullanılır. Fotoğraflar telefonunuzda işlenir ve hemen silinir.',
  microphonePermission:
    'Mikrofon, ürünleri sesinizle eklemeniz için kullanılır. Sesiniz kaydedilmez ve telefonunuzdan çıkmaz.',
  speechRecognitionPermission: 'Söylediğiniz ürünler yalnızca telefonunuzda yazıya çevrilir.',
  reminderChannelName: 'Son kullanma hatırlatmaları',
};
