import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { startSharing } from '../../commands/home-shares';
import { createTransferCode } from '../../domain/transfer/transfer-code';
import { sharingStrings } from '../../i18n/sharing';
import { useServices } from '../../services/services-context';
import { type HomeShare, homeSharesQuery } from '../../storage/queries/home-shares';
import { useActiveHome, useExecuteCommand, useStorageQuery } from '../data-access';
import { PremiumGuard, useIsPremium } from '../premium';
import { SharingScreen } from './sharing-screen';

export function SharingGuard({ children }: PropsWithChildren) {
  if (useIsPremium()) return children;
  return (
    <SharingScreen>
      <PremiumGuard {...sharingStrings.premium} />
    </SharingScreen>
  );
}

/** Passes the active home's share to `children`. A home gets its pairing code here, at first need. */
export function ActiveShareGuard({ children }: { children: (share: HomeShare) => ReactNode }) {
  const { crypto } = useServices();
  const executeCommand = useExecuteCommand();
  const homeId = useActiveHome().id;
  const share = useStorageQuery(homeSharesQuery).find((candidate) => candidate.homeId === homeId);
  const needsCode = useIsPremium() && !share;

  useEffect(() => {
    if (needsCode) executeCommand(startSharing, { homeId, pairingCode: createTransferCode(crypto) });
  }, [crypto, executeCommand, homeId, needsCode]);

  return <SharingGuard>{share ? children(share) : <SharingScreen />}</SharingGuard>;
}
