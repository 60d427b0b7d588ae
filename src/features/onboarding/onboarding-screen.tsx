import Refrigerator from 'lucide-react-native/icons/refrigerator';
import { z } from 'zod';
import { createHome } from '../../commands/create-home';
import { appearanceStrings } from '../../i18n/appearance';
import { backupStrings } from '../../i18n/backup';
import { onboardingStrings } from '../../i18n/onboarding';
import { sharingStrings } from '../../i18n/sharing';
import { Button } from '../../ui/button';
import { RowCard } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Box, Text } from '../../ui/primitives';
import { Screen } from '../../ui/screen';
import { ScreenBody } from '../../ui/screen-body';
import { Section } from '../../ui/section';
import { FREE_THEME_NAMES, LargeTouchRow, ThemePicker } from '../appearance';
import { RestoreFlow } from '../backup';
import { useConnection, useExecuteCommand } from '../data-access';
import { FormTextField, nameSchema, useAppForm } from '../forms';
import { useJoinAfterOnboarding } from './use-join-after-onboarding';

const homeSchema = z.object({ name: nameSchema });

function WelcomeScreen({ onRestore }: { onRestore: () => void }) {
  const setIsJoining = useJoinAfterOnboarding();
  const executeCommand = useExecuteCommand();
  const { control, submitForm } = useAppForm({
    schema: homeSchema,
    defaultValues: { name: onboardingStrings.defaultHomeName },
    saveValues: (values) => executeCommand(createHome, values).isSaved,
  });

  function submitHome(isJoining: boolean): void {
    setIsJoining(isJoining);
    submitForm();
  }

  return (
    <Screen>
      <ScreenBody
        footer={
          <>
            <Button label={onboardingStrings.start} onPress={() => submitHome(false)} />
            <Box flexDirection="row" flexWrap="wrap" justifyContent="space-evenly">
              <Button variant="text" label={sharingStrings.join.title} onPress={() => submitHome(true)} />
              <Button variant="text" label={backupStrings.restore.title} onPress={onRestore} />
            </Box>
          </>
        }
      >
        <Box alignItems="flex-start" gap="s" paddingTop="xxl">
          <Box padding="l" marginBottom="s" borderRadius="card" backgroundColor="primary">
            <Icon icon={Refrigerator} color="onPrimary" size={32} />
          </Box>
          <Text variant="title" role="heading">
            {onboardingStrings.title}
          </Text>
          <Text color="muted">{onboardingStrings.introduction}</Text>
        </Box>
        <Section title={appearanceStrings.theme}>
          <ThemePicker themeNames={FREE_THEME_NAMES} />
        </Section>
        <RowCard>
          <LargeTouchRow />
        </RowCard>
        <FormTextField
          control={control}
          name="name"
          label={onboardingStrings.homeName}
          selectTextOnFocus
          onSubmitEditing={() => submitHome(false)}
        />
      </ScreenBody>
    </Screen>
  );
}

export function OnboardingScreen() {
  const connection = useConnection();
  return (
    <RestoreFlow getConnection={() => connection}>
      {(startRestore) => <WelcomeScreen onRestore={startRestore} />}
    </RestoreFlow>
  );
}
