import Refrigerator from 'lucide-react-native/icons/refrigerator';
import { z } from 'zod';
import { createHome } from '../../commands/create-home';
import { appearanceStrings } from '../../i18n/appearance';
import { onboardingStrings } from '../../i18n/onboarding';
import { Button } from '../../ui/button';
import { RowCard } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Box, Text } from '../../ui/primitives';
import { Screen } from '../../ui/screen';
import { ScreenBody } from '../../ui/screen-body';
import { Section } from '../../ui/section';
import { FREE_THEME_NAMES, LargeTouchRow, ThemePicker } from '../appearance';
import { useExecuteCommand } from '../data-access';
import { FormTextField, nameSchema, useAppForm } from '../forms';

const homeSchema = z.object({ name: nameSchema });

export function OnboardingScreen() {
  const executeCommand = useExecuteCommand();
  const { control, submitForm } = useAppForm({
    schema: homeSchema,
    defaultValues: { name: onboardingStrings.defaultHomeName },
    saveValues: (values) => executeCommand(createHome, values).isSaved,
  });

  return (
    <Screen>
      <ScreenBody footer={<Button label={onboardingStrings.start} onPress={submitForm} />}>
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
          onSubmitEditing={submitForm}
        />
      </ScreenBody>
    </Screen>
  );
}
