export const systemSettingsStrings = {
  openFailed: 'Telefon ayarları açılamadı. İzni, Ayarlar uygulamasından verebilirsiniz.',
};
