import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { useServices } from '../../services/services-context';
import type { SpeechSession } from '../../services/speech-recognizer';
import { startVoiceSession } from './start-voice-session';
import { useVoiceFailure } from './use-voice-failure';

export type VoiceInput = {
  isListening: boolean;
  /** The words recognised so far. */
  partialTranscript: string;
  toggleListening: () => void;
};

/** Records one sentence and passes it to `onRecognized`. It reports failures itself, and stops when the screen is left. */
export function useVoiceInput(onRecognized: (transcript: string) => void): VoiceInput {
  const { speechRecognizer, haptics } = useServices();
  const reportFailure = useVoiceFailure();
  const [transcript, setTranscript] = useState<string | null>(null);
  const session = useRef<SpeechSession | null>(null);
  const isListening = transcript !== null;

  useFocusEffect(
    useCallback(
      () => () => {
        session.current?.cancel();
        setTranscript(null);
      },
      [],
    ),
  );

  function toggleListening(): void {
    if (isListening) return session.current?.stop();
    haptics.playFeedback('selection');
    session.current?.cancel();
    session.current = startVoiceSession(speechRecognizer, {
      onTranscript: setTranscript,
      onEnd(result) {
        setTranscript(null);
        if (result.status === 'recognized') onRecognized(result.transcript);
        else void reportFailure(result.status);
      },
    });
  }

  return { isListening, partialTranscript: transcript ?? '', toggleListening };
}
