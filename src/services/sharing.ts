import type { ExportedFile } from './file-storage';

/** The system share sheet. It does not report whether the user completed the share. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  shareFile(file: ExportedFile): Promise<void>;
}
