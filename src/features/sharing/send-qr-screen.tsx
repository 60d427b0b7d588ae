import FileUp from 'lucide-react-native/icons/file-up';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useState } from 'react';
import type { ByteSource } from '../../domain/transfer/bytes';
import { openContainer, unlockContainer } from '../../domain/transfer/container-header';
import { catchFailure } from '../../domain/transfer/transfer-error';
import { sharingStrings } from '../../i18n/sharing';
import { useServices } from '../../services/services-context';
import type { HomeShare } from '../../storage/queries/home-shares';
import { readManifest, requestManifestSchema } from '../../storage/transfer/manifests';
import { Button } from '../../ui/button';
import { closeScreen } from '../../ui/close-screen';
import { EmptyState } from '../../ui/empty-state';
import { Text } from '../../ui/primitives';
import { ProgressScreen, type TaskContext } from '../transfer';
import { FrameScanner } from './frame-scanner';
import { QrSequence } from './qr-sequence';
import { ActiveShareGuard } from './sharing-guard';
import { SharingScreen } from './sharing-screen';
import { useHomeExport } from './use-home-export';

function SendQrFlow({ share }: { share: HomeShare }) {
  const { crypto } = useServices();
  const { progress, runTask, shareFile, createFrames, recordSent } = useHomeExport(share);
  const [answer, setAnswer] = useState<string[] | 'wrongRequest' | 'notPrepared' | null>(null);

  async function createAnswer(task: TaskContext, source: ByteSource) {
    const lockedRequest = await catchFailure(openContainer(crypto, source, 'request'), 'wrongKind');
    const request = lockedRequest && (await unlockContainer(lockedRequest, [share.pairingCode]));
    if (!request) return 'wrongRequest';
    return createFrames(task, (await readManifest(request, requestManifestSchema)).versionVector);
  }

  async function answerRequest(source: ByteSource): Promise<void> {
    const outcome = await runTask(sharingStrings.preparing, (task) => createAnswer(task, source));
    const result = outcome?.result ?? 'notPrepared';
    setAnswer(result);
    // The other device asked for these frames, so showing them counts as sending.
    if (typeof result !== 'string' && result.length > 0) recordSent();
  }

  if (progress) return <ProgressScreen {...progress} />;
  const fileButton = (
    <Button variant="secondary" label={sharingStrings.sendFile.title} onPress={() => shareFile()} />
  );
  if (answer === null)
    return (
      <FrameScanner
        instruction={sharingStrings.scanRequestInstruction}
        footer={fileButton}
        onContainerScanned={answerRequest}
      />
    );

  if (typeof answer === 'string') {
    return (
      <SharingScreen>
        <EmptyState icon={QrCode} {...sharingStrings[answer]}>
          <Button label={sharingStrings.scan} onPress={() => setAnswer(null)} />
        </EmptyState>
      </SharingScreen>
    );
  }
  if (answer.length === 0) {
    return (
      <SharingScreen>
        <EmptyState icon={FileUp} {...sharingStrings.tooLargeForQr}>
          {fileButton}
        </EmptyState>
      </SharingScreen>
    );
  }
  return (
    <SharingScreen
      title={sharingStrings.sendQr.title}
      footer={<Button label={sharingStrings.done} onPress={closeScreen} />}
    >
      <Text color="muted">{sharingStrings.framesInstruction}</Text>
      <QrSequence frames={answer} />
    </SharingScreen>
  );
}

export function SendQrScreen() {
  return <ActiveShareGuard>{(share) => <SendQrFlow share={share} />}</ActiveShareGuard>;
}
