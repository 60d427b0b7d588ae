import type { PropsWithChildren } from 'react';
import { z } from 'zod';
import {
  type Container,
  type LockedContainer,
  unlockContainer,
} from '../../domain/transfer/container-header';
import { parseTransferCode } from '../../domain/transfer/transfer-code';
import { transferStrings } from '../../i18n/transfer';
import { Button } from '../../ui/button';
import { FormTextField, useAppForm } from '../forms';
import { StepScreen } from './step-screen';

const codeSchema = z.object({
  code: z.string().transform(parseTransferCode).pipe(z.string(transferStrings.incompleteCode)),
});

type CodeStepProps = PropsWithChildren<{
  codeName: string;
  message: string;
  container: LockedContainer;
  onUnlocked: (container: Container) => void;
  onBack: () => void;
}>;

/** Asks for the code that opens `container`. */
export function CodeStep({ codeName, message, container, onUnlocked, onBack, children }: CodeStepProps) {
  const { control, submitForm, setError } = useAppForm({
    schema: codeSchema,
    defaultValues: { code: '' },
    async saveValues({ code }): Promise<boolean> {
      const unlockedContainer = await unlockContainer(container, [code]);
      if (unlockedContainer) onUnlocked(unlockedContainer);
      else setError('code', { message: transferStrings.wrongCode });
      return unlockedContainer !== null;
    },
  });

  return (
    <StepScreen
      title={codeName}
      message={message}
      onBack={onBack}
      footer={<Button label={transferStrings.proceed} onPress={submitForm} />}
    >
      <FormTextField
        control={control}
        name="code"
        label={codeName}
        isLabelHidden
        placeholder={codeName}
        hint={transferStrings.codeHint}
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={submitForm}
      />
      {children}
    </StepScreen>
  );
}
