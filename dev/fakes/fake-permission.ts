import type { PermissionRequester, PermissionStatus } from '../../src/services/permission';
import { createObservable, type Observable } from './observable';

export type FakePermission = PermissionRequester & {
  /** Initially `granted`. */
  permission: Observable<PermissionStatus>;
  /** `promptAnswer` is the status that a request yields while `status` is `undetermined`. */
  setPermission(status: PermissionStatus, promptAnswer?: PermissionStatus): void;
};

export function createFakePermission(): FakePermission {
  const permission = createObservable<PermissionStatus>('granted');
  let nextAnswer: PermissionStatus = 'granted';
  return {
    permission,
    getPermission: async () => permission.get(),
    async requestPermission() {
      if (permission.get() === 'undetermined') permission.set(nextAnswer);
      return permission.get();
    },
    setPermission(status, promptAnswer = 'granted') {
      nextAnswer = promptAnswer;
      permission.set(status);
    },
  };
}
