import { cameraStrings } from '../../../src/i18n/camera';
import { textCaptureStrings } from '../../../src/i18n/text-capture';
import { showBarcode } from '../../support/user-actions';
import { BARCODE, addSubscription, type ServiceScenario, type TestApp } from './service-scenario';

const showBarcodeToCamera = ({ services }: TestApp) => showBarcode(services, BARCODE);

export const CAMERA_SCREENS = [
  { url: '/scan', preview: 'camera.BarcodeScanner' },
  { url: '/scan-food', preview: 'camera.BarcodeScanner' },
  { url: '/expenses', steps: ['Fiş tara'], preview: 'camera.PhotoCapture' },
  { url: '/send-qr', preview: 'camera.QrScanner' },
  { url: '/join-home', steps: ['Karekodu okut'], preview: 'camera.QrScanner' },
];

export const CAMERA_SCENARIOS: ServiceScenario[] = [
  ...CAMERA_SCREENS.flatMap(({ preview, ...cameraScreen }) => [
    {
      ...cameraScreen,
      members: ['camera.getPermission'],
      prepareApp: addSubscription,
      expectedButton: 'Kapat',
      expectedText: cameraStrings.permissionNeeded,
    },
    {
      ...cameraScreen,
      members: [preview],
      prepareApp: addSubscription,
      expectedButton: 'Yeniden dene',
      expectedText: cameraStrings.startFailed.title,
    },
  ]),
  {
    url: '/scan',
    members: ['camera.requestPermission'],
    prepareApp: ({ services }) => services.camera.setPermission('undetermined'),
    expectedButton: 'Kapat',
    expectedText: cameraStrings.permissionNeeded,
  },
  {
    url: '/scan',
    members: ['productDatabase.lookUpProduct', 'haptics.playFeedback'],
    steps: [showBarcodeToCamera],
    expectedButton: 'Kilere ekle',
  },
  {
    url: '/scan-food',
    members: ['productDatabase.lookUpProduct'],
    steps: [showBarcodeToCamera],
    expectedButton: 'Kapat',
  },
  {
    url: '/expenses',
    members: ['textRecognizer.recognizeText'],
    steps: ['Fiş tara', 'Fotoğraf çek'],
    expectedButton: 'Elle yaz',
    expectedText: textCaptureStrings.failures.failed.title,
  },
  {
    url: '/scan',
    members: ['datePicker.Calendar'],
    steps: [showBarcodeToCamera, /takvimden seç$/],
    expectedButton: 'Kilere ekle',
  },
];
