import type { ReactNode } from 'react';
import { sharingStrings } from '../../i18n/sharing';
import { Button } from '../../ui/button';
import { Text } from '../../ui/primitives';
import { CodeStep, ProgressScreen } from '../transfer';
import { FrameScanner } from './frame-scanner';
import { MergeStep } from './merge-step';
import { START_STEP, useHomeReceiver } from './use-home-receiver';

type ReceiveActions = { startScanning: () => void; receiveFile: () => void };

/** `children` renders the screen on which the flow starts. */
export function ReceiveFlow({ children }: { children: (actions: ReceiveActions) => ReactNode }) {
  const { step, progress, setStep, receiveFile, receiveFrames, receiveCode, receivePairingFrame } =
    useHomeReceiver();
  const returnToStart = () => setStep(START_STEP);
  if (progress) return <ProgressScreen {...progress} />;

  switch (step.name) {
    case 'start':
      return children({ startScanning: () => setStep({ name: 'scan' }), receiveFile });
    case 'scan':
      return (
        <FrameScanner
          instruction={sharingStrings.scanInstruction}
          footer={
            <>
              {step.needsFile && (
                <Text variant="label" color="primary" textAlign="center">
                  {sharingStrings.codeScanned}
                </Text>
              )}
              <Button variant="secondary" label={sharingStrings.receiveFile} onPress={receiveFile} />
            </>
          }
          onContainerScanned={receiveFrames}
          onCodeScanned={receivePairingFrame}
          onClose={returnToStart}
        />
      );
    case 'code':
      return (
        <CodeStep
          codeName={sharingStrings.pairingCode}
          message={sharingStrings.codeRequest}
          container={step.container}
          onUnlocked={(container) => receiveCode(container.code, container)}
          onBack={returnToStart}
        >
          <Button
            variant="text"
            label={sharingStrings.scan}
            onPress={() => setStep({ ...step, name: 'scan' })}
          />
        </CodeStep>
      );
    case 'preview':
      return <MergeStep transfer={step.transfer} preview={step.preview} onBack={returnToStart} />;
  }
}
