import { EventEmitter } from 'node:events';
import { readFileSync } from 'node:fs';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import { speechRecognizer } from './speech-recognizer';

jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: {
    abort: jest.fn(),
    addListener: jest.fn(),
    androidTriggerOfflineModelDownload: jest.fn(),
    getSupportedLocales: jest.fn(),
    start: jest.fn(),
    supportsOnDeviceRecognition: () => true,
  },
}));

const library = jest.mocked(ExpoSpeechRecognitionModule);
const events = new EventEmitter();
const listener = { onTranscript: jest.fn(), onEnd: jest.fn() };

const emitResult = (transcript: string, isFinal: boolean) =>
  events.emit('result', { results: [{ transcript }], isFinal });
const setApiLevel = (apiLevel: number) => jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);

beforeEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
  events.removeAllListeners();
  setApiLevel(33);
  library.addListener.mockImplementation((name, handler) => {
    events.on(name, handler);
    return { remove: () => events.off(name, handler) };
  });
});

test('the installed iOS source refuses to fall back to a server', () => {
  const source = readFileSync('node_modules/expo-speech-recognition/ios/ExpoSpeechRecognizer.swift', 'utf8');
  const patchedCondition =
    'if options.requiresOnDeviceRecognition && !recognizer.supportsOnDeviceRecognition {';
  expect(source.includes(patchedCondition)).toBe(true);
});

test('recognition starts in Turkish and on the device only', () => {
  speechRecognizer.startListening(listener);
  expect(library.start).toHaveBeenCalledWith(
    expect.objectContaining({ lang: 'tr-TR', requiresOnDeviceRecognition: true }),
  );
});

test('Android 12 never starts the recognizer', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  setApiLevel(32);
  const result = await new Promise((onEnd) => speechRecognizer.startListening({ ...listener, onEnd }));
  expect(result).toEqual({ status: 'unavailable' });
  expect(library.start).not.toHaveBeenCalled();
});

test.each([
  [{ locales: ['tr-TR'], installedLocales: ['tr-TR'] }, 'ready'],
  [{ locales: ['tr-TR'], installedLocales: ['en-US'] }, 'downloadable'],
  [{ locales: ['en-US'], installedLocales: ['en-US'] }, 'unsupported'],
])('with %j the model is %s', async (support, expected) => {
  library.getSupportedLocales.mockResolvedValue(support);
  expect(await speechRecognizer.getModelStatus()).toBe(expected);
});

test.each([
  ['download_success', 'installed'],
  ['opened_dialog', 'pending'],
] as const)('the download status %s is %s', async (status, expected) => {
  library.androidTriggerOfflineModelDownload.mockResolvedValue({ status, message: '' });
  expect(await speechRecognizer.downloadModel()).toBe(expected);
});

test('the transcript replaces interim results and joins final ones', () => {
  speechRecognizer.startListening(listener);
  emitResult('iki', false);
  emitResult('iki ekmek', true);
  emitResult(' süt', true);
  events.emit('end');
  expect(listener.onEnd).toHaveBeenCalledWith({ status: 'recognized', transcript: 'iki ekmek süt' });
});

test.each([
  ['no-speech', 'noSpeech'],
  ['not-allowed', 'permissionDenied'],
  ['service-not-allowed', 'unavailable'],
  ['busy', 'failed'],
])('the error %s ends the session as %s', (error, status) => {
  speechRecognizer.startListening(listener);
  events.emit('error', { error });
  events.emit('end');
  expect(listener.onEnd.mock.calls).toEqual([[{ status }]]);
});

test('a cancelled session aborts without calling onEnd', () => {
  speechRecognizer.startListening(listener).cancel();
  events.emit('end');
  expect(library.abort).toHaveBeenCalled();
  expect(listener.onEnd).not.toHaveBeenCalled();
});
