import type { ComponentProps, PropsWithChildren } from 'react';
import { Box } from './primitives';
import { SectionHeader } from './section-header';

export function Section({
  children,
  ...headerProps
}: PropsWithChildren<ComponentProps<typeof SectionHeader>>) {
  return (
    <Box>
      <SectionHeader {...headerProps} />
      {children}
    </Box>
  );
}
