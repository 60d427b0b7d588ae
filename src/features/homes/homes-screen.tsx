import { router } from 'expo-router';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { homesStrings } from '../../i18n/homes';
import { homeSharesQuery } from '../../storage/queries/home-shares';
import { homesQuery } from '../../storage/queries/homes';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { RowCard } from '../../ui/card';
import { IconTile } from '../../ui/icon-tile';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { ScreenBody } from '../../ui/screen-body';
import { Section } from '../../ui/section';
import { StackHeader } from '../../ui/stack-header';
import { useActiveHome, useStorageQuery } from '../data-access';
import { openPaywall, useIsPremium } from '../premium';
import { ProgressScreen } from '../transfer';
import { HomeRow } from './home-row';
import { useHomeDeletion } from './use-home-deletion';

export function HomesScreen() {
  const homes = useStorageQuery(homesQuery);
  const shares = useStorageQuery(homeSharesQuery);
  const activeHome = useActiveHome();
  const isPremium = useIsPremium();
  const { progress, confirmDeletion } = useHomeDeletion();
  const sharedHomeIds = shares
    .filter((share) => share.lastSentAtMs ?? share.lastReceivedAtMs)
    .map((share) => share.homeId);
  const openNewHome = () => (isPremium ? router.navigate('/home-name') : openPaywall());

  if (progress) return <ProgressScreen {...progress} />;
  return (
    <Screen>
      <StackHeader title={homesStrings.title} />
      <ScreenBody
        footer={<Button variant="secondary" icon={Plus} label={homesStrings.create} onPress={openNewHome} />}
      >
        <RowCard>
          {homes.map((home) => (
            <HomeRow
              key={home.id}
              home={home}
              isShared={sharedHomeIds.includes(home.id)}
              isOnlyHome={homes.length === 1}
              onDelete={() => confirmDeletion(home)}
            />
          ))}
        </RowCard>
        <Section title={homesStrings.sharingSection}>
          <RowCard>
            <ListRow
              {...homesStrings.share(activeHome.name)}
              leading={<IconTile icon={Users} />}
              onPress={() => router.navigate('/share-home')}
            />
            <ListRow
              {...homesStrings.join}
              leading={<IconTile icon={DoorOpen} />}
              onPress={() => router.navigate('/join-home')}
            />
          </RowCard>
        </Section>
        {!isPremium && <Banner {...homesStrings.premiumNotice} />}
      </ScreenBody>
    </Screen>
  );
}
