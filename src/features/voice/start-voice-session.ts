import type { SpeechRecognizer, SpeechSession } from '../../services/speech-recognizer';
import type { VoiceFailure } from './use-voice-failure';

/** The time that the recognizer has to deliver its final result after `stop`. */
const STOP_TIMEOUT_MS = 3000;

type VoiceResult = { status: 'recognized'; transcript: string } | { status: VoiceFailure };

type VoiceListener = {
  /** Receives the whole transcript so far, which is empty when recording starts. */
  onTranscript: (transcript: string) => void;
  onEnd: (result: VoiceResult) => void;
};

/** The model is checked first, so that a phone that cannot recognise Turkish gets no permission prompt. */
async function findPreconditionFailure(recognizer: SpeechRecognizer): Promise<VoiceFailure | null> {
  const modelStatus = await recognizer.getModelStatus();
  if (modelStatus === 'unsupported') return 'unavailable';
  if (modelStatus === 'downloadable') return 'modelMissing';
  return (await recognizer.requestPermission()) === 'granted' ? null : 'permissionDenied';
}

/** Checks the model and the permission, then records. The session can be cancelled during the checks too. */
export function startVoiceSession(recognizer: SpeechRecognizer, listener: VoiceListener): SpeechSession {
  let recording: SpeechSession | null = null;
  let stopTimer: ReturnType<typeof setTimeout> | undefined;
  let transcript = '';
  let isClosed = false;

  function closeSession(): void {
    isClosed = true;
    clearTimeout(stopTimer);
    recording?.cancel();
  }

  function endSession(result: VoiceResult): void {
    if (isClosed) return;
    closeSession();
    listener.onEnd(result);
  }

  function updateTranscript(newTranscript: string): void {
    transcript = newTranscript;
    listener.onTranscript(transcript);
  }

  async function startRecording(): Promise<void> {
    const failure = await findPreconditionFailure(recognizer);
    if (failure) endSession({ status: failure });
    if (isClosed) return;
    recording = recognizer.startListening({ onTranscript: updateTranscript, onEnd: endSession });
    updateTranscript('');
  }

  function stopRecording(): void {
    stopTimer ??= setTimeout(
      () => endSession(transcript ? { status: 'recognized', transcript } : { status: 'failed' }),
      STOP_TIMEOUT_MS,
    );
    recording?.stop();
  }

  startRecording().catch(() => endSession({ status: 'failed' }));
  return { stop: stopRecording, cancel: closeSession };
}
