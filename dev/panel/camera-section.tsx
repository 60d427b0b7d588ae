import { useState } from 'react';
import { normalizeBarcode } from '../../src/domain/barcode/parse-barcode';
import type { FakeCamera } from '../fakes/fake-camera';
import { useObservable } from '../fakes/use-observable';
import { SAMPLE_RECORDS } from '../sample-data/sample-records';
import { PanelButton, PanelInput, PanelText, Row, Section } from './controls';

export function CameraSection({ camera, onDone }: { camera: FakeCamera; onDone: () => void }) {
  const [text, setText] = useState('');
  const [areSamplesShown, setAreSamplesShown] = useState(false);
  const mountedPreview = useObservable(camera.mountedPreview);
  const typedBarcode = normalizeBarcode(text);

  function scanBarcode(barcode: string) {
    onDone();
    // The continuous modes count a barcode on its second frame.
    camera.scanBarcode(barcode);
    camera.scanBarcode(barcode);
  }

  return (
    <Section title="Camera">
      <PanelText>Mounted preview: {mountedPreview ?? 'none (open a scanner in the app first)'}</PanelText>
      <PanelInput label="Barcode or QR text" value={text} onChangeText={setText} />
      <Row>
        <PanelButton
          label="Scan barcode"
          isDisabled={mountedPreview !== 'barcode' || !typedBarcode}
          onPress={() => typedBarcode && scanBarcode(typedBarcode)}
        />
        <PanelButton
          label="Scan QR code"
          isDisabled={mountedPreview !== 'qrCode'}
          onPress={() => {
            onDone();
            camera.scanQrCode(text);
          }}
        />
        <PanelButton label="Samples" onPress={() => setAreSamplesShown(!areSamplesShown)} />
      </Row>
      {areSamplesShown &&
        SAMPLE_RECORDS.map(({ barcode, name }) => (
          <PanelButton
            key={barcode}
            label={`${barcode} ${name ?? '(no name)'}`}
            isDisabled={mountedPreview !== 'barcode'}
            onPress={() => scanBarcode(barcode)}
          />
        ))}
    </Section>
  );
}
