/** `undetermined` means that the system can still show its prompt; `denied` needs the system settings. */
export type PermissionStatus = 'granted' | 'undetermined' | 'denied';

export interface PermissionRequester {
  getPermission(): Promise<PermissionStatus>;
  /** Shows the system prompt while the status is `undetermined`, and returns the resulting status. */
  requestPermission(): Promise<PermissionStatus>;
}
