import type { FakeServices } from '../../../dev/fakes/create-fake-services';
import { grantPremium } from '../../support/premium';
import type { TestHome } from '../../support/test-database';

export type TestApp = { services: FakeServices; home: TestHome };

export type ServiceScenario = {
  url: string;
  /** Each is `<service>.<member>`, and fails in its own test unless `failsTogether` is set. */
  members: string[];
  failsTogether?: boolean;
  prepareApp?(app: TestApp): unknown;
  /** Button names and functions, which lead from `url` to the call. */
  steps?: (string | RegExp | ((app: TestApp) => unknown))[];
  /** The button through which the user continues or leaves after the failure. */
  expectedButton: string | RegExp;
  expectedText?: string | RegExp;
};

export const BARCODE = '8690000000012';

export const addSubscription = ({ services }: TestApp) => grantPremium(services);
