export { BackupPrompt } from './backup-prompt';
export { RestoreFlow } from './restore-flow';
export { useBackupState } from './use-backup-state';
