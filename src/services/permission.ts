/** `undetermined` means that the system can still show its prompt; `denied` needs the system settings. */
export type PermissionStatus = 'granted' | 'undetermined' | 'denied';
