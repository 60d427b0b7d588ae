export const cameraStrings = {
  turnTorchOn: 'Feneri aç',
  turnTorchOff: 'Feneri kapat',
  permissionNeeded: 'Kamera izni gerekli',
  allow: 'Kameraya izin ver',
  startFailed: { title: 'Kamera açılamadı', message: 'Başka bir uygulama kamerayı kullanıyor olabilir.' },
};
