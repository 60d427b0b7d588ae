import type { NutriScoreGrade } from '../domain/product/scores';
import { formatNutriScore } from '../i18n/vocabulary';
import { Box, Text } from './primitives';

/** Shows the grade's letter inside a ring of its colour, or a question mark for an unknown grade. */
export function ScoreRing({ grade, isLarge }: { grade: NutriScoreGrade | null; isLarge?: boolean }) {
  const diameter = isLarge ? 60 : 42;
  return (
    <Box
      accessible
      role="img"
      aria-label={formatNutriScore(grade)}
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
    </Box>
  );
}
