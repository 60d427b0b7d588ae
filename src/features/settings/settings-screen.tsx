import { router } from 'expo-router';
import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import House from 'lucide-react-native/icons/house';
import Info from 'lucide-react-native/icons/info';
import Leaf from 'lucide-react-native/icons/leaf';
import Palette from 'lucide-react-native/icons/palette';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserRound from 'lucide-react-native/icons/user-round';
import { ScrollView } from 'react-native';
import { backupStrings } from '../../i18n/backup';
import { homesStrings } from '../../i18n/homes';
import { settingsStrings } from '../../i18n/settings';
import { undoHistoryStrings } from '../../i18n/undo-history';
import { useServices } from '../../services/services-context';
import { Button } from '../../ui/button';
import { RowCard } from '../../ui/card';
import { Box } from '../../ui/primitives';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { TabHeader } from '../../ui/tab-header';
import { useBackupState } from '../backup';
import { openPaywall, PremiumStatusCard } from '../premium';
import { RemindersRow } from './reminders-row';
import { SettingsRow } from './settings-row';

const { sections, rows } = settingsStrings;
const COMING_SOON_BADGE = { label: settingsStrings.comingSoon };

export function SettingsScreen() {
  const { productDatabase } = useServices();
  const backupState = useBackupState();
  return (
    <Screen>
      <TabHeader title={settingsStrings.title} />
      <ScrollView>
        <Box gap="s" paddingHorizontal="l">
          <PremiumStatusCard onPress={openPaywall} />
          <Section title={sections.preferences}>
            <RowCard>
              <RemindersRow />
              <SettingsRow icon={UserRound} {...rows.profile} href="/profile" />
              <SettingsRow icon={Leaf} {...rows.diet} href="/diet" />
              <SettingsRow icon={Palette} {...rows.appearance} href="/appearance" />
              <SettingsRow icon={PersonStanding} {...rows.accessibility} href="/accessibility" />
            </RowCard>
          </Section>
          <Section title={sections.data}>
            <RowCard>
              <SettingsRow
                icon={Undo2}
                title={undoHistoryStrings.title}
                subtitle={undoHistoryStrings.subtitle}
                href="/undo-history"
              />
              <SettingsRow icon={House} {...homesStrings.settingsRow} href="/homes" />
              <SettingsRow
                icon={DatabaseBackup}
                title={backupStrings.title}
                subtitle={backupState.statusText}
                href="/backup"
              />
              <SettingsRow
                icon={HeartHandshake}
                {...rows.contributions}
                badge={productDatabase.isContributionAvailable ? undefined : COMING_SOON_BADGE}
                href="/contributions"
              />
              <SettingsRow icon={RefreshCw} {...rows.liveSync} badge={COMING_SOON_BADGE} />
            </RowCard>
          </Section>
          <Section title={sections.app}>
            <RowCard>
              <SettingsRow icon={ShieldCheck} {...rows.privacy} href="/privacy" />
              <SettingsRow icon={Info} {...rows.about} href="/about" />
            </RowCard>
          </Section>
          <Box paddingTop="l" paddingBottom="xl">
            <Button
              variant="danger"
              label={settingsStrings.erase}
              onPress={() => router.navigate('/erase-data')}
            />
          </Box>
        </Box>
      </ScrollView>
    </Screen>
  );
}
