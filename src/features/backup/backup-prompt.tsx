import { router } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { updateBackupState } from '../../commands/update-backup-state';
import { backupStrings } from '../../i18n/backup';
import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { Box, Text } from '../../ui/primitives';
import { useExecuteCommand, useToday } from '../data-access';
import { useBackupState } from './use-backup-state';

export function BackupPrompt() {
  const { isPromptDue, statusText } = useBackupState();
  const executeCommand = useExecuteCommand();
  const today = useToday();
  if (!isPromptDue) return null;
  return (
    <Box
      flexDirection="row"
      alignItems="center"
      gap="xs"
      marginTop="s"
      paddingLeft="l"
      borderRadius="card"
      backgroundColor="card"
    >
      <Text variant="caption" flex={1} paddingVertical="s">
        {statusText}
      </Text>
      <Button variant="text" label={backupStrings.backUp} onPress={() => router.navigate('/backup')} />
      <IconButton
        icon={X}
        variant="plain"
        label={backupStrings.prompt.dismiss}
        onPress={() => executeCommand(updateBackupState, { promptDismissedOn: today })}
      />
    </Box>
  );
}
