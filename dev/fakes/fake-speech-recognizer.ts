import type {
  SpeechFailure,
  SpeechListener,
  SpeechModelStatus,
  SpeechRecognizer,
  SpeechResult,
} from '../../src/services/speech-recognizer';
import { createFakePermission, type FakePermission } from './fake-permission';
import { createObservable, type Observable } from './observable';

export type FakeSpeechRecognizer = SpeechRecognizer &
  FakePermission & {
    modelStatus: Observable<SpeechModelStatus>;
    isListening(): boolean;
    /** Ends the active session, or else the next one, with `transcript`. */
    emitTranscript(transcript: string): void;
    /** Ends the active session, or else the next one, with `status`. */
    emitFailure(status: SpeechFailure): void;
  };

export function createFakeSpeechRecognizer(): FakeSpeechRecognizer {
  const microphone = createFakePermission();
  const modelStatus = createObservable<SpeechModelStatus>('ready');
  let activeListener: SpeechListener | null = null;
  let queuedResult: SpeechResult | null = null;

  function endSession(listener: SpeechListener, result: SpeechResult): void {
    if (listener !== activeListener) return;
    activeListener = null;
    queuedResult = null;
    if (result.status === 'recognized') listener.onTranscript(result.transcript);
    listener.onEnd(result);
  }

  function emitResult(result: SpeechResult): void {
    if (activeListener) endSession(activeListener, result);
    else queuedResult = result;
  }

  function findImmediateResult(): SpeechResult | null {
    if (modelStatus.get() !== 'ready') return { status: 'unavailable' };
    if (microphone.permission.get() !== 'granted') return { status: 'permissionDenied' };
    return queuedResult;
  }

  return {
    ...microphone,
    modelStatus,
    isListening: () => activeListener !== null,
    emitTranscript: (transcript) => emitResult({ status: 'recognized', transcript }),
    emitFailure: (status) => emitResult({ status }),
    getModelStatus: async () => modelStatus.get(),
    async downloadModel() {
      if (modelStatus.get() === 'unsupported') return 'failed';
      modelStatus.set('ready');
      return 'installed';
    },
    startListening(listener) {
      activeListener = listener;
      const result = findImmediateResult();
      // Like the real recognizer, it never calls the listener before it has returned the session.
      if (result) void Promise.resolve().then(() => endSession(listener, result));
      return {
        stop: () => endSession(listener, { status: 'noSpeech' }),
        cancel() {
          if (listener === activeListener) activeListener = null;
        },
      };
    },
  };
}
