import { useEffect, useEffectEvent, useState } from 'react';
import { createPairingFrames } from '../../domain/transfer/qr-frames';
import { commonStrings } from '../../i18n/common';
import { sharingStrings } from '../../i18n/sharing';
import type { HomeShare } from '../../storage/queries/home-shares';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { closeScreen } from '../../ui/close-screen';
import { Text } from '../../ui/primitives';
import { Section } from '../../ui/section';
import { CodeCard, ProgressScreen } from '../transfer';
import { QrSequence } from './qr-sequence';
import { ActiveShareGuard } from './sharing-guard';
import { SharingScreen } from './sharing-screen';
import { useHomeExport } from './use-home-export';

/** A new phone has nothing, so it needs no request: one scan hands over the code and the whole home. */
function Invitation({ share }: { share: HomeShare }) {
  const { progress, runTask, shareFile, createFrames, recordSent } = useHomeExport(share);
  const [dataFrames, setDataFrames] = useState<string[] | null>(null);

  const prepareFrames = () =>
    void runTask(sharingStrings.preparing, (task) => createFrames(task, []).then(setDataFrames));
  const prepareFirstFrames = useEffectEvent(prepareFrames);
  useEffect(() => prepareFirstFrames(), []);

  // This device cannot tell whether its QR code was scanned.
  function confirmScanned(): void {
    recordSent();
    closeScreen();
  }

  if (progress) return <ProgressScreen {...progress} />;
  const needsFile = dataFrames?.length === 0;
  return (
    <SharingScreen
      title={sharingStrings.invite.title}
      footer={
        <Button
          variant={needsFile ? 'primary' : 'secondary'}
          label={sharingStrings.sendFile.title}
          onPress={() => shareFile()}
        />
      }
    >
      <Text color="muted">{sharingStrings.inviteInstruction}</Text>
      {dataFrames ? (
        <QrSequence frames={createPairingFrames(dataFrames, share.pairingCode)} />
      ) : (
        <Button variant="text" label={commonStrings.retry} onPress={prepareFrames} />
      )}
      {dataFrames && !needsFile && (
        <Button variant="text" label={sharingStrings.inviteScanned} onPress={confirmScanned} />
      )}
      {needsFile && <Banner tone="primary" {...sharingStrings.inviteNeedsFile} />}
      <Section title={sharingStrings.remoteInvite}>
        <CodeCard label={sharingStrings.pairingCode} code={share.pairingCode} />
      </Section>
      <Text variant="caption">{sharingStrings.remoteInviteMessage}</Text>
    </SharingScreen>
  );
}

export function InviteScreen() {
  return <ActiveShareGuard>{(share) => <Invitation share={share} />}</ActiveShareGuard>;
}
