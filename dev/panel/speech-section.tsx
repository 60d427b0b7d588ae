import { useState } from 'react';
import type { FakeSpeechRecognizer } from '../fakes/fake-speech-recognizer';
import { SAMPLE_TRANSCRIPT } from '../sample-data/sample-texts';
import { PanelButton, PanelInput, PanelText, RadioGroup, Section } from './controls';

type SpeechSectionProps = { speechRecognizer: FakeSpeechRecognizer; onDone: () => void };

export function SpeechSection({ speechRecognizer, onDone }: SpeechSectionProps) {
  const [transcript, setTranscript] = useState(SAMPLE_TRANSCRIPT);

  function sendTranscript() {
    onDone();
    speechRecognizer.emitTranscript(transcript);
  }

  return (
    <Section title="Speech">
      <PanelText>The transcript goes to the active recording, or else to the next one.</PanelText>
      <PanelInput label="Transcript" value={transcript} onChangeText={setTranscript} />
      <PanelButton label="Send transcript" onPress={sendTranscript} />
      <RadioGroup
        label="Speech model"
        observable={speechRecognizer.modelStatus}
        options={['ready', 'downloadable', 'unsupported']}
      />
    </Section>
  );
}
