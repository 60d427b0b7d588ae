import { useQuery } from '@tanstack/react-query';
import { collectBytes } from '../../domain/transfer/bytes';
import { createDataFrames } from '../../domain/transfer/qr-frames';
import { sharingStrings } from '../../i18n/sharing';
import { useServices } from '../../services/services-context';
import type { HomeShare } from '../../storage/queries/home-shares';
import { exportRequest } from '../../storage/transfer/export-request';
import { Button } from '../../ui/button';
import { Text } from '../../ui/primitives';
import { queryKeys, useConnection } from '../data-access';
import { QrSequence } from './qr-sequence';
import { ReceiveFlow } from './receive-flow';
import { ActiveShareGuard } from './sharing-guard';
import { SharingScreen } from './sharing-screen';

function RequestCode({ share: { homeId, pairingCode: code } }: { share: HomeShare }) {
  const { crypto } = useServices();
  const connection = useConnection();
  const { data: frames } = useQuery({
    queryKey: queryKeys.serviceState(`requestFrames:${homeId}`),
    queryFn: () =>
      collectBytes((writeBytes) => exportRequest(connection, homeId, { crypto, code, writeBytes })).then(
        createDataFrames,
      ),
    gcTime: 0,
    throwOnError: true,
  });
  return frames ? <QrSequence frames={frames} /> : null;
}

export function ReceiveQrScreen() {
  return (
    <ActiveShareGuard>
      {(share) => (
        <ReceiveFlow>
          {({ startScanning }) => (
            <SharingScreen
              title={sharingStrings.receiveQr}
              footer={<Button label={sharingStrings.scan} onPress={startScanning} />}
            >
              <Text color="muted">{sharingStrings.requestInstruction}</Text>
              <RequestCode share={share} />
            </SharingScreen>
          )}
        </ReceiveFlow>
      )}
    </ActiveShareGuard>
  );
}
