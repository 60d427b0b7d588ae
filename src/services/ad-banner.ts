import type { ComponentType } from 'react';

export interface AdBanner {
  /** A non-personalised banner with no height until an ad loads. Its first mount gathers consent and starts the SDK. */
  Banner: ComponentType;
  /** Whether the user's region requires a control that calls `showPrivacyOptions`. Does not start the SDK. */
  isPrivacyOptionsRequired(): Promise<boolean>;
  showPrivacyOptions(): Promise<void>;
}
