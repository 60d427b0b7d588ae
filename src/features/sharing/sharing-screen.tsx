import type { PropsWithChildren, ReactNode } from 'react';
import { Screen } from '../../ui/screen';
import { ScreenBody } from '../../ui/screen-body';
import { StackHeader } from '../../ui/stack-header';

export function SharingScreen({
  title,
  footer,
  children,
}: PropsWithChildren<{ title?: string; footer?: ReactNode }>) {
  return (
    <Screen>
      <StackHeader title={title} />
      <ScreenBody footer={footer}>{children}</ScreenBody>
    </Screen>
  );
}
