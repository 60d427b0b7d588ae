import ExternalLink from 'lucide-react-native/icons/external-link';
import { aboutStrings } from '../../i18n/settings';
import { systemStrings } from '../../i18n/system';
import { useServices } from '../../services/services-context';
import { Banner } from '../../ui/banner';
import { RowCard } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { openLink } from '../../ui/open-link';
import { Screen } from '../../ui/screen';
import { ScreenBody } from '../../ui/screen-body';
import { Section } from '../../ui/section';
import { StackHeader } from '../../ui/stack-header';

const { credits } = aboutStrings;

function LinkRow({ url, ...texts }: { title: string; subtitle: string; url: string }) {
  return (
    <ListRow
      role="link"
      {...texts}
      trailing={<Icon icon={ExternalLink} color="muted" size={18} />}
      onPress={() => openLink(url)}
    />
  );
}

export function AboutScreen() {
  const { version, contactEmail } = useServices().appInfo;
  return (
    <Screen>
      <StackHeader title={aboutStrings.title} />
      <ScreenBody>
        <RowCard>
          <ListRow title={systemStrings.appName} subtitle={aboutStrings.version(version)} />
          {contactEmail !== null && (
            <LinkRow title={aboutStrings.contact} subtitle={contactEmail} url={`mailto:${contactEmail}`} />
          )}
        </RowCard>
        <Section title={aboutStrings.dataSources}>
          <RowCard>
            <LinkRow {...credits.openFoodFacts} url="https://world.openfoodfacts.org" />
            <LinkRow {...credits.databaseLicence} url="https://opendatacommons.org/licenses/odbl/1-0/" />
            <LinkRow {...credits.contentsLicence} url="https://opendatacommons.org/licenses/dbcl/1-0/" />
            <LinkRow {...credits.foodDataCentral} url="https://fdc.nal.usda.gov" />
            <LinkRow {...credits.foodKeeper} url="https://www.foodsafety.gov/keep-food-safe/foodkeeper-app" />
          </RowCard>
        </Section>
        <Banner {...aboutStrings.disclaimer} />
        <Section title={aboutStrings.design}>
          <RowCard>
            <LinkRow {...credits.inter} url="https://github.com/rsms/inter/blob/master/LICENSE.txt" />
            <LinkRow {...credits.lucide} url="https://lucide.dev/license" />
          </RowCard>
        </Section>
      </ScreenBody>
    </Screen>
  );
}
