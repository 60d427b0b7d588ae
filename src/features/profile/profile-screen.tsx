import { useWatch } from 'react-hook-form';
import { saveProfile } from '../../commands/save-profile';
import { calculateCalorieTarget } from '../../domain/health/calorie-target';
import { ACTIVITY_LEVELS, GOALS, type Profile, SEXES } from '../../domain/health/profile';
import { commonStrings } from '../../i18n/common';
import { joinSpokenParts } from '../../i18n/join-text';
import { profileStrings } from '../../i18n/profile';
import { formatNutrient } from '../../i18n/vocabulary';
import { profileQuery } from '../../storage/queries/profile';
import { Button } from '../../ui/button';
import { Box, Text } from '../../ui/primitives';
import { Screen } from '../../ui/screen';
import { ScreenBody } from '../../ui/screen-body';
import { StackHeader } from '../../ui/stack-header';
import { useAnnouncement } from '../../ui/use-announcement';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { useExecuteCommand, useStorageQuery } from '../data-access';
import { ChoiceField, FormTextField, useSheetForm } from '../forms';
import { createProfileInput, profileSchema } from './profile-schema';
import { TargetExplanation } from './target-explanation';

const MEASUREMENT_FIELDS = [
  { name: 'heightCm', label: profileStrings.height, keyboardType: 'decimal-pad' },
  { name: 'weightKg', label: profileStrings.weight, keyboardType: 'decimal-pad' },
  { name: 'age', label: profileStrings.age, keyboardType: 'number-pad' },
] as const;

function formatTarget(profile: Profile): string {
  return formatNutrient('kcal', calculateCalorieTarget(profile));
}

function LiveTarget({ profile }: { profile?: Profile }) {
  useAnnouncement(profile && joinSpokenParts([profileStrings.target, formatTarget(profile)]));
  if (!profile) return <Text variant="caption">{profileStrings.targetPending}</Text>;
  return (
    <Box accessible flexDirection="row" flexWrap="wrap" alignItems="center" justifyContent="space-between">
      <Text variant="label">{profileStrings.target}</Text>
      <Text variant="heading" maxFontSizeMultiplier={1.4}>
        {formatTarget(profile)}
      </Text>
    </Box>
  );
}

export function ProfileScreen() {
  const isLargeText = useIsLargeText();
  const executeCommand = useExecuteCommand();
  const { control, submitForm } = useSheetForm({
    schema: profileSchema,
    defaultValues: createProfileInput(useStorageQuery(profileQuery)),
    saveValues: (values) =>
      executeCommand(saveProfile, values, () => profileStrings.saved(formatTarget(values))).isSaved,
  });
  const profile = profileSchema.safeParse(useWatch({ control })).data;
  const activity = useWatch({ control, name: 'activity' });

  return (
    <Screen>
      <StackHeader title={profileStrings.title} />
      <ScreenBody
        footer={
          <>
            <LiveTarget profile={profile} />
            <Button label={commonStrings.save} onPress={submitForm} />
          </>
        }
      >
        <Box flexDirection="row" flexWrap="wrap" gap="m">
          {MEASUREMENT_FIELDS.map((field) => (
            <Box key={field.name} flexGrow={1} flexBasis={isLargeText ? '100%' : 88}>
              <FormTextField control={control} selectTextOnFocus {...field} />
            </Box>
          ))}
        </Box>
        <ChoiceField
          control={control}
          name="sex"
          label={profileStrings.sex}
          options={SEXES}
          getOptionLabel={(option) => profileStrings.sexes[option]}
        />
        <ChoiceField
          control={control}
          name="activity"
          label={profileStrings.activity}
          hint={profileStrings.activityLevels[activity].description}
          options={ACTIVITY_LEVELS}
          getOptionLabel={(option) => profileStrings.activityLevels[option].label}
        />
        <ChoiceField
          control={control}
          name="goal"
          label={profileStrings.goal}
          options={GOALS}
          getOptionLabel={(option) => profileStrings.goals[option]}
        />
        {profile && <TargetExplanation profile={profile} />}
        <Text variant="caption">{profileStrings.disclaimer}</Text>
      </ScreenBody>
    </Screen>
  );
}
