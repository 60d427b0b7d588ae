import { useState } from 'react';
import { deleteDietMember } from '../../commands/diet-profiles';
import { commonStrings } from '../../i18n/common';
import { dietStrings } from '../../i18n/diet';
import { type DietProfile, dietProfilesQuery } from '../../storage/queries/diet-profiles';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { ChoiceChips } from '../../ui/choice-chips';
import { Text } from '../../ui/primitives';
import { Screen } from '../../ui/screen';
import { ScreenBody } from '../../ui/screen-body';
import { Section } from '../../ui/section';
import { StackHeader } from '../../ui/stack-header';
import { useExecuteCommand, useStorageQuery } from '../data-access';
import { PremiumGuard, useIsPremium } from '../premium';
import { MemberForm } from './member-form';
import { RestrictionToggles } from './restriction-toggles';

function getProfileName({ name }: DietProfile): string {
  return name ?? dietStrings.ownProfile;
}

function DietPreferences() {
  const executeCommand = useExecuteCommand();
  const profiles = useStorageQuery(dietProfilesQuery);
  const [ownProfile] = profiles;
  const [selectedId, setSelectedId] = useState(ownProfile.id);
  const [isAddingMember, setIsAddingMember] = useState(false);
  const getProfile = (profileId: string) => profiles.find(({ id }) => id === profileId) ?? ownProfile;
  const profile = getProfile(selectedId);

  function selectProfile(profileId: string): void {
    setSelectedId(profileId);
    setIsAddingMember(false);
  }

  return (
    <>
      <Section
        title={dietStrings.person}
        action={{
          label: isAddingMember ? commonStrings.cancel : dietStrings.addMember,
          onPress: () => setIsAddingMember(!isAddingMember),
        }}
      >
        <ChoiceChips
          label={dietStrings.person}
          options={profiles.map(({ id }) => id)}
          getOptionLabel={(profileId) => getProfileName(getProfile(profileId))}
          value={isAddingMember ? null : profile.id}
          onChange={selectProfile}
          isFilter
        />
      </Section>
      {isAddingMember ? (
        <MemberForm takenNames={profiles.map(getProfileName)} onAdded={selectProfile} />
      ) : (
        <>
          <RestrictionToggles profile={profile} />
          <Text variant="caption">{dietStrings.disclaimer}</Text>
          {profile !== ownProfile && (
            <Button
              variant="danger"
              label={dietStrings.deleteMember}
              onPress={() =>
                executeCommand(deleteDietMember, profile.id, () =>
                  dietStrings.memberDeleted(getProfileName(profile)),
                )
              }
            />
          )}
        </>
      )}
    </>
  );
}

/** Lists the allergies that still raise alerts while the screen is locked. */
function ActiveAllergyAlerts() {
  const lines = useStorageQuery(dietProfilesQuery)
    .filter(({ allergens }) => allergens.length > 0)
    .map((profile) => dietStrings.personAllergies(getProfileName(profile), profile.allergens));
  if (lines.length === 0) return null;
  return <Banner title={dietStrings.activeAllergyAlerts} message={lines.join('\n')} />;
}

export function DietScreen() {
  const isPremium = useIsPremium();
  return (
    <Screen>
      <StackHeader title={dietStrings.title} />
      <ScreenBody>
        {!isPremium && <ActiveAllergyAlerts />}
        <PremiumGuard featureName={dietStrings.title} description={dietStrings.description}>
          <DietPreferences />
        </PremiumGuard>
      </ScreenBody>
    </Screen>
  );
}
