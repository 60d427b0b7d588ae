import { getCheckedAmountMilli, STOCK_LEVELS, type StockCheckAnswer } from '../../domain/stock/stock-check';
import { formatQuantity } from '../../i18n/format-quantity';
import { joinSpokenParts } from '../../i18n/join-text';
import { stockCheckStrings } from '../../i18n/stock-check';
import type { StockCheckQuestion } from '../../storage/queries/stock-check';
import { Button } from '../../ui/button';
import { Box, Text } from '../../ui/primitives';
import { Touchable } from '../../ui/touchable';

type AnswerButtonsProps = {
  question: StockCheckQuestion;
  onAnswer: (answer: StockCheckAnswer) => void;
  onSkip: () => void;
};

export function AnswerButtons({ question: { product, packages }, onAnswer, onSkip }: AnswerButtonsProps) {
  const { answers, skip } = stockCheckStrings;

  return (
    <>
      <Box flexDirection="row" flexWrap="wrap" gap="s">
        {STOCK_LEVELS.map((level) => {
          const amountMilli = getCheckedAmountMilli(packages, product.unit, level);
          const amountText = amountMilli > 0 && formatQuantity({ amountMilli, unit: product.unit });
          return (
            <Touchable
              accessibilityRole="button"
              key={level}
              label={joinSpokenParts([answers[level], amountText])}
              onPress={() => onAnswer(level)}
              flexBasis="40%"
              flexGrow={1}
              alignItems="center"
              justifyContent="center"
              padding="s"
              borderRadius="card"
              backgroundColor="softPrimary"
            >
              <Text variant="strong" color="primary">
                {answers[level]}
              </Text>
              {amountText ? (
                <Text variant="caption" color="primary">
                  {amountText}
                </Text>
              ) : null}
            </Touchable>
          );
        })}
      </Box>
      <Box flexDirection="row" gap="s">
        <Box flex={1}>
          <Button variant="text" label={skip} onPress={onSkip} />
        </Box>
        <Box flex={1}>
          <Button variant="text" label={answers.unchanged} onPress={() => onAnswer('unchanged')} />
        </Box>
      </Box>
    </>
  );
}
