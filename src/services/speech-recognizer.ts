import type { PermissionRequester } from './permission';

/** iOS cannot query the model: it reports `ready`, and a session then ends with `unavailable`. */
export type SpeechModelStatus = 'ready' | 'downloadable' | 'unsupported';

export type SpeechFailure = 'noSpeech' | 'permissionDenied' | 'unavailable' | 'failed';

export type SpeechResult = { status: 'recognized'; transcript: string } | { status: SpeechFailure };

export type SpeechListener = {
  /** Receives the whole transcript so far. */
  onTranscript: (transcript: string) => void;
  /** Called once, unless the session is cancelled. */
  onEnd: (result: SpeechResult) => void;
};

export type SpeechSession = {
  /** Stops recording. `onEnd` follows. */
  stop(): void;
  /** Stops recording with no further callback. Does nothing after the session has ended. */
  cancel(): void;
};

/** Turkish speech recognition. Audio never leaves the device. The permission is the microphone's. */
export interface SpeechRecognizer extends PermissionRequester {
  getModelStatus(): Promise<SpeechModelStatus>;
  /** After `pending` the system continues the download, and `getModelStatus` reports its completion. */
  downloadModel(): Promise<'installed' | 'pending' | 'failed'>;
  /** Records until the speaker pauses or the session is stopped. */
  startListening(listener: SpeechListener): SpeechSession;
}
