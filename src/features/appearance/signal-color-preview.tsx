import { NUTRI_SCORE_GRADES } from '../../domain/product/scores';
import { appearanceStrings } from '../../i18n/appearance';
import { Badge, BadgeRow } from '../../ui/badge';
import { Box, useAppTheme } from '../../ui/primitives';
import { ScoreRing } from '../../ui/score-ring';

/** Samples of everything that a colour-blindness mode remaps: score rings, badges and chart series. */
export function SignalColorPreview() {
  const { chartColors } = useAppTheme();
  return (
    <Box gap="m" padding="l">
      <Box flexDirection="row" justifyContent="space-between">
        {NUTRI_SCORE_GRADES.map((grade) => (
          <ScoreRing key={grade} grade={grade} />
        ))}
      </Box>
      <Box aria-hidden gap="m">
        <BadgeRow>
          <Badge tone="danger" label={appearanceStrings.sampleBadges.danger} />
          <Badge tone="warning" label={appearanceStrings.sampleBadges.warning} />
          <Badge label={appearanceStrings.sampleBadges.neutral} />
        </BadgeRow>
        <Box flexDirection="row" gap="xxs" borderRadius="full" overflow="hidden">
          {chartColors.map((color) => (
            <Box key={color} flex={1} height={8} style={{ backgroundColor: color }} />
          ))}
        </Box>
      </Box>
    </Box>
  );
}
