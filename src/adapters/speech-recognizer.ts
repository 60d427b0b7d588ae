import type { ExpoSpeechRecognitionErrorCode } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import type {
  SpeechFailure,
  SpeechListener,
  SpeechModelStatus,
  SpeechRecognizer,
  SpeechSession,
} from '../services/speech-recognizer';
import { loadSpeechModule } from './lazy-modules';
import { getPermissionStatus } from './permission-status';

const LOCALE = 'tr-TR';
const ANDROID_13_API_LEVEL = 33;

const FAILURES_BY_ERROR_CODE: Partial<Record<ExpoSpeechRecognitionErrorCode, SpeechFailure>> = {
  'no-speech': 'noSpeech',
  'speech-timeout': 'noSpeech',
  'not-allowed': 'permissionDenied',
  'language-not-supported': 'unavailable',
  'service-not-allowed': 'unavailable',
};

/**
 * Before Android 13, `requiresOnDeviceRecognition` is only a hint. On iOS the patch in patches/ makes `start`
 * fail where the library would use a server.
 */
function isOnDeviceModeEnforced(): boolean {
  if (Platform.OS !== 'android') return true;
  return Platform.Version >= ANDROID_13_API_LEVEL && loadSpeechModule().supportsOnDeviceRecognition();
}

async function getModelStatus(): Promise<SpeechModelStatus> {
  if (!isOnDeviceModeEnforced()) return 'unsupported';
  const support = await loadSpeechModule()
    .getSupportedLocales({})
    .catch(() => null);
  if (support?.installedLocales.includes(LOCALE)) return 'ready';
  return support?.locales.includes(LOCALE) ? 'downloadable' : 'unsupported';
}

function startUnavailableSession({ onEnd }: SpeechListener): SpeechSession {
  const timer = setTimeout(() => onEnd({ status: 'unavailable' }));
  return { stop: () => undefined, cancel: () => clearTimeout(timer) };
}

function startNativeSession({ onTranscript, onEnd }: SpeechListener): SpeechSession {
  const speech = loadSpeechModule();
  let finalizedText = '';
  let transcript = '';
  let failure: SpeechFailure = 'noSpeech';
  let isActive = true;

  const subscriptions = [
    speech.addListener('result', ({ results, isFinal }) => {
      // After a final result, iOS 18 reports only the words that follow it.
      transcript = (finalizedText + (results[0]?.transcript ?? '')).trim();
      if (isFinal) finalizedText = transcript;
      onTranscript(transcript);
    }),
    speech.addListener('error', ({ error }) => {
      failure = FAILURES_BY_ERROR_CODE[error] ?? 'failed';
    }),
    speech.addListener('end', () => {
      closeSession();
      onEnd(transcript ? { status: 'recognized', transcript } : { status: failure });
    }),
  ];

  function closeSession(): void {
    isActive = false;
    for (const subscription of subscriptions) subscription.remove();
  }

  speech.start({ lang: LOCALE, requiresOnDeviceRecognition: true, interimResults: true, continuous: false });
  return {
    stop() {
      if (isActive) speech.stop();
    },
    cancel() {
      if (!isActive) return;
      closeSession();
      speech.abort();
    },
  };
}

export const speechRecognizer: SpeechRecognizer = {
  getPermission: () => loadSpeechModule().getMicrophonePermissionsAsync().then(getPermissionStatus),
  requestPermission: () => loadSpeechModule().requestMicrophonePermissionsAsync().then(getPermissionStatus),
  getModelStatus,
  async downloadModel() {
    try {
      const { status } = await loadSpeechModule().androidTriggerOfflineModelDownload({ locale: LOCALE });
      return status === 'download_success' ? 'installed' : 'pending';
    } catch {
      return 'failed';
    }
  },
  startListening: (listener) =>
    isOnDeviceModeEnforced() ? startNativeSession(listener) : startUnavailableSession(listener),
};
