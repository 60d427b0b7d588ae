import { splitTransferCode, type TransferCode } from '../../domain/transfer/transfer-code';
import { joinSpokenParts } from '../../i18n/join-text';
import { Card } from '../../ui/card';
import { Text } from '../../ui/primitives';

const GROUPS_PER_LINE = 3;

export function CodeCard({ label, code }: { label: string; code: TransferCode }) {
  const groups = splitTransferCode(code);
  const lines = [groups.slice(0, GROUPS_PER_LINE), groups.slice(GROUPS_PER_LINE)];
  const spelledGroups = groups.map((group) => [...group].join(' '));
  return (
    <Card accessible role="group" aria-label={joinSpokenParts([label, ...spelledGroups])}>
      <Text variant="heading" textAlign="center" letterSpacing={1} lineHeight={34} selectable>
        {lines.map((line) => line.join(' ')).join('\n')}
      </Text>
    </Card>
  );
}
