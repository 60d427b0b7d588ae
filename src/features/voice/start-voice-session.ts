import type { SpeechRecognizer, SpeechSession } from '../../services/speech-recognizer';
import type { VoiceFailure } from './use-voice-failure';

type VoiceListener = {
  /** Receives the whole transcript so far, which is empty when recording starts. */
  onTranscript: (transcript: string) => void;
  onEnd: (result: { status: 'recognized'; transcript: string } | { status: VoiceFailure }) => void;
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
  let isCancelled = false;

  async function startRecording(): Promise<void> {
    const failure = await findPreconditionFailure(recognizer);
    if (isCancelled) return;
    if (failure) return listener.onEnd({ status: failure });
    recording = recognizer.startListening(listener);
    listener.onTranscript('');
  }

  startRecording().catch(() => {
    if (!isCancelled) listener.onEnd({ status: 'failed' });
  });
  return {
    stop: () => recording?.stop(),
    cancel() {
      isCancelled = true;
      recording?.cancel();
    },
  };
}
