import type { FakeSharing } from '../fakes/fake-sharing';
import { useObservable } from '../fakes/use-observable';
import { PanelText, Section } from './controls';

export function SharingSection({ sharing }: { sharing: FakeSharing }) {
  const text = useObservable(sharing.lastSharedText);
  const file = useObservable(sharing.lastSharedFile);
  return (
    <Section title="Last shared">
      {text === null ? <PanelText>No text</PanelText> : <PanelText testID="shared-text">{text}</PanelText>}
      <PanelText>{file ? `${file.name} (${file.bytes.length} bytes)` : 'No file'}</PanelText>
    </Section>
  );
}
