import { router } from 'expo-router';
import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import QrCode from 'lucide-react-native/icons/qr-code';
import ScanLine from 'lucide-react-native/icons/scan-line';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { formatExchangeTime, sharingStrings } from '../../i18n/sharing';
import type { HomeShare } from '../../storage/queries/home-shares';
import { RowCard } from '../../ui/card';
import { IconTile } from '../../ui/icon-tile';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/primitives';
import { Section } from '../../ui/section';
import { SwitchRow } from '../../ui/switch-row';
import { useActiveHome, useToday } from '../data-access';
import { ProgressScreen } from '../transfer';
import { ReceiveFlow } from './receive-flow';
import { ActiveShareGuard } from './sharing-guard';
import { SharingScreen } from './sharing-screen';
import { useHomeExport } from './use-home-export';

function ShareOptions({ share, onReceiveFile }: { share: HomeShare; onReceiveFile: () => void }) {
  const home = useActiveHome();
  const today = useToday();
  const { progress, shareFile } = useHomeExport(share);
  const [includesFinances, setIncludesFinances] = useState(false);

  if (progress) return <ProgressScreen {...progress} />;
  return (
    <SharingScreen title={sharingStrings.title}>
      <Text color="muted">{sharingStrings.introduction(home.name)}</Text>
      <RowCard>
        <ListRow
          {...sharingStrings.invite}
          leading={<IconTile icon={UserPlus} />}
          onPress={() => router.navigate('/invite')}
        />
      </RowCard>
      <Section title={sharingStrings.lastSent(formatExchangeTime(share.lastSentAtMs, today))}>
        <RowCard>
          <ListRow
            {...sharingStrings.sendQr}
            leading={<IconTile icon={QrCode} />}
            onPress={() => router.navigate('/send-qr')}
          />
          <ListRow
            {...sharingStrings.sendFile}
            leading={<IconTile icon={FileUp} />}
            onPress={() => shareFile(includesFinances)}
          />
          <SwitchRow
            {...sharingStrings.includeFinances}
            isOn={includesFinances}
            onChange={setIncludesFinances}
          />
        </RowCard>
      </Section>
      <Section title={sharingStrings.lastReceived(formatExchangeTime(share.lastReceivedAtMs, today))}>
        <RowCard>
          <ListRow
            title={sharingStrings.receiveQr}
            leading={<IconTile icon={ScanLine} />}
            onPress={() => router.navigate('/receive-qr')}
          />
          <ListRow
            title={sharingStrings.receiveFile}
            leading={<IconTile icon={FileDown} />}
            onPress={onReceiveFile}
          />
        </RowCard>
      </Section>
    </SharingScreen>
  );
}

export function ShareHomeScreen() {
  return (
    <ReceiveFlow>
      {({ receiveFile }) => (
        <ActiveShareGuard>
          {(share) => <ShareOptions share={share} onReceiveFile={receiveFile} />}
        </ActiveShareGuard>
      )}
    </ReceiveFlow>
  );
}
