import type { NutriScoreGrade } from '../domain/product/scores';
import { formatGrade } from '../i18n/scores';
import { Box, Text } from './primitives';

type ScoreRingProps = { grade: NutriScoreGrade | null; isCalculated?: boolean; isLarge?: boolean };

/** Shows the grade's letter inside a ring of its colour, or a question mark. A calculated grade carries `≈`. */
export function ScoreRing({ grade, isCalculated, isLarge }: ScoreRingProps) {
  const diameter = isLarge ? 60 : 42;
  return (
    <Box
      accessible
      role="img"
      aria-label={formatGrade(grade, isCalculated)}
      width={diameter}
      height={diameter}
      borderRadius="full"
      borderWidth={4}
      borderColor={grade ? `score${grade}` : 'outline'}
      alignItems="center"
      justifyContent="center"
    >
      <Text variant={isLarge ? 'heading' : 'strong'} maxFontSizeMultiplier={1.4}>
        {grade ?? '?'}
      </Text>
      {isCalculated && (
        <Box
          position="absolute"
          right={-8}
          bottom={-6}
          width={18}
          height={18}
          borderRadius="full"
          backgroundColor="subtle"
          alignItems="center"
          justifyContent="center"
        >
          <Text variant="badge" allowFontScaling={false}>
            ≈
          </Text>
        </Box>
      )}
    </Box>
  );
}
