import type { Share } from '../../domain/health/create-month-report';
import { formatPercent } from '../../i18n/format-rounded';
import { healthStrings } from '../../i18n/health';
import { Card } from '../../ui/card';
import { ProgressBar } from '../../ui/progress-bar';
import { Section } from '../../ui/section';
import { ValueRow } from '../../ui/value-row';

type ShareSectionProps<Key> = {
  title: string;
  shares: Share<Key>[];
  previousShares?: Share<Key>[];
  getLabel: (key: Key) => string;
  getColor: (key: Key) => string | undefined;
};

export function ShareSection<Key>({
  title,
  shares,
  previousShares,
  getLabel,
  getColor,
}: ShareSectionProps<Key>) {
  if (shares.length === 0) return null;
  return (
    <Section title={title}>
      <Card gap="m">
        {shares.map(({ key, fraction }) => {
          const previousShare = previousShares?.find((share) => share.key === key);
          if (fraction === 0 && !previousShare?.fraction) return null;
          return (
            <ValueRow
              key={getLabel(key)}
              label={getLabel(key)}
              value={formatPercent(fraction)}
              note={
                previousShare && healthStrings.report.previousShare(formatPercent(previousShare.fraction))
              }
            >
              <ProgressBar fraction={fraction} color={getColor(key)} />
            </ValueRow>
          );
        })}
      </Card>
    </Section>
  );
}
