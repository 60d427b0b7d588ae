export { CodeCard } from './code-card';
export { CodeStep } from './code-step';
export { ProgressScreen } from './progress-screen';
export { StepScreen } from './step-screen';
export { useFileExport } from './use-file-export';
export { useFilePicker } from './use-file-picker';
export { type TaskContext, useTransferTask } from './use-transfer-task';
export { useWakeLock } from './use-wake-lock';
