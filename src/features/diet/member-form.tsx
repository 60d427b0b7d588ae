import { z } from 'zod';
import { addDietMember } from '../../commands/diet-profiles';
import { normalizeSearchText } from '../../domain/text/normalize-search-text';
import { dietStrings } from '../../i18n/diet';
import { Button } from '../../ui/button';
import { Box } from '../../ui/primitives';
import { useExecuteCommand } from '../data-access';
import { FormTextField, nameSchema, useAppForm } from '../forms';

type MemberFormProps = { takenNames: string[]; onAdded: (profileId: string) => void };

export function MemberForm({ takenNames, onAdded }: MemberFormProps) {
  const executeCommand = useExecuteCommand();
  const isNameFree = (name: string) =>
    !takenNames.map(normalizeSearchText).includes(normalizeSearchText(name));
  const { control, submitForm } = useAppForm({
    schema: z.object({ name: nameSchema.refine(isNameFree, dietStrings.duplicateMember) }),
    defaultValues: { name: '' },
    saveValues({ name }) {
      const outcome = executeCommand(addDietMember, name);
      if (outcome.isSaved) onAdded(outcome.result);
      return outcome.isSaved;
    },
  });

  return (
    <FormTextField
      control={control}
      name="name"
      label={dietStrings.memberName}
      autoFocus
      autoCapitalize="words"
      returnKeyType="done"
      onSubmitEditing={submitForm}
      trailing={
        <Box paddingRight="s">
          <Button variant="text" label={dietStrings.confirmMember} onPress={submitForm} />
        </Box>
      }
    />
  );
}
