import { useState } from 'react';
import type { Clock } from '../../src/services/clock';
import type { FakeTextRecognizer } from '../fakes/fake-text-recognizer';
import {
  createSampleDateStamp,
  createSampleReceipt,
  SAMPLE_NUTRITION_LABEL,
} from '../sample-data/sample-texts';
import { PanelButton, PanelInput, PanelText, Row, Section } from './controls';

type OcrSectionProps = { textRecognizer: FakeTextRecognizer; clock: Clock; onDone: () => void };

export function OcrSection({ textRecognizer, clock, onDone }: OcrSectionProps) {
  const [text, setText] = useState('');

  function submitResult(result: string | Error) {
    textRecognizer.setResult(result);
    onDone();
  }

  return (
    <Section title="Text recognition">
      <PanelText>Sets what the following photos contain.</PanelText>
      <Row>
        <PanelButton label="Sample label" onPress={() => setText(SAMPLE_NUTRITION_LABEL)} />
        <PanelButton
          label="Sample receipt"
          onPress={() => setText(createSampleReceipt(clock.getCurrentTime()))}
        />
        <PanelButton
          label="Sample date"
          onPress={() => setText(createSampleDateStamp(clock.getCurrentTime()))}
        />
      </Row>
      <PanelInput label="OCR text" multiline numberOfLines={4} value={text} onChangeText={setText} />
      <Row>
        <PanelButton label="Set OCR text" onPress={() => submitResult(text)} />
        <PanelButton label="Fail recognition" onPress={() => submitResult(new Error('Recognition failed'))} />
      </Row>
    </Section>
  );
}
