import { joinSpokenParts } from '../i18n/join-text';
import { Card } from './card';
import { Text } from './primitives';
import { useIsLargeText } from './use-is-large-text';

/** One figure. In a wrapping row, the cards share the width. */
export function StatCard({ label, value, caption }: { label: string; value: string; caption?: string }) {
  const isLargeText = useIsLargeText();
  return (
    <Card
      accessible
      role="group"
      aria-label={joinSpokenParts([label, value, caption])}
      flexGrow={1}
      flexBasis={isLargeText ? '100%' : 136}
    >
      <Text variant="caption">{label}</Text>
      <Text variant="heading" maxFontSizeMultiplier={1.4}>
        {value}
      </Text>
      {caption ? <Text variant="caption">{caption}</Text> : null}
    </Card>
  );
}
