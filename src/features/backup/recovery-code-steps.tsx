import { useState } from 'react';
import { z } from 'zod';
import { normalizeCodeText, splitTransferCode, type TransferCode } from '../../domain/transfer/transfer-code';
import { backupStrings } from '../../i18n/backup';
import { transferStrings } from '../../i18n/transfer';
import { useServices } from '../../services/services-context';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { showToast } from '../../ui/toast/show-toast';
import { FormTextField, useAppForm } from '../forms';
import { CodeCard, StepScreen } from '../transfer';

type StepProps = { code: TransferCode; onBack: () => void };

export function RecoveryCodeStep({ code, onBack, onProceed }: StepProps & { onProceed?: () => void }) {
  const { sharing } = useServices();
  const shareCode = () =>
    sharing
      .shareText(splitTransferCode(code).join(' '))
      .catch(() => showToast(transferStrings.failures.unknown.title));
  return (
    <StepScreen
      title={backupStrings.recoveryCode}
      onBack={onBack}
      footer={onProceed && <Button label={backupStrings.codeSaved} onPress={onProceed} />}
    >
      <CodeCard label={backupStrings.recoveryCode} code={code} />
      <Banner tone="warning" {...backupStrings.codeWarning} />
      <Button variant="secondary" label={backupStrings.saveCode} onPress={shareCode} />
    </StepScreen>
  );
}

/** Shows a new code, then hides it and asks for its last group, so that the user has to keep a copy. */
export function NewRecoveryCodeSteps({ code, onBack, saveCode }: StepProps & { saveCode: () => boolean }) {
  const { codeCheck } = backupStrings;
  const [isCodeShown, setIsCodeShown] = useState(true);
  const lastGroup = splitTransferCode(code).at(-1) ?? code;
  const { control, submitForm } = useAppForm({
    schema: z.object({
      text: z.string().refine((text) => normalizeCodeText(text).endsWith(lastGroup), codeCheck.mismatch),
    }),
    defaultValues: { text: '' },
    saveValues: saveCode,
  });

  if (isCodeShown)
    return <RecoveryCodeStep code={code} onBack={onBack} onProceed={() => setIsCodeShown(false)} />;
  return (
    <StepScreen
      title={backupStrings.recoveryCode}
      message={codeCheck.message}
      onBack={() => setIsCodeShown(true)}
      footer={<Button label={backupStrings.backUp} onPress={submitForm} />}
    >
      <FormTextField
        control={control}
        name="text"
        label={codeCheck.label}
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={submitForm}
      />
      <Button variant="text" label={codeCheck.showAgain} onPress={() => setIsCodeShown(true)} />
    </StepScreen>
  );
}
