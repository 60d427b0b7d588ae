export const cameraStrings = {
  turnTorchOn: 'Feneri aç',
  turnTorchOff: 'Feneri kapat',
  permissionNeeded: 'Kamera izni gerekiyor',
  allow: 'Kameraya izin ver',
  startFailed: { title: 'Kamera açılamadı', message: 'Başka bir uygulama kamerayı kullanıyor olabilir.' },
};
