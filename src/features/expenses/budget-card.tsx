import { router } from 'expo-router';
import { budgetStrings } from '../../i18n/expenses';
import { formatWholeLira } from '../../i18n/format-rounded';
import { formStrings } from '../../i18n/forms';
import { joinSpokenParts } from '../../i18n/join-text';
import { monthlyBudgetQuery } from '../../storage/queries/expenses';
import { Box, Text, useAppTheme } from '../../ui/primitives';
import { ProgressBar } from '../../ui/progress-bar';
import { Touchable } from '../../ui/touchable';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { useActiveHome, useStorageQuery } from '../data-access';

function describeBudget(budgetKurus: number | null, spentKurus: number) {
  if (budgetKurus === null)
    return { value: budgetStrings.set, status: formStrings.optional, isExceeded: false };
  const isExceeded = spentKurus > budgetKurus;
  const status = isExceeded
    ? budgetStrings.exceeded(spentKurus - budgetKurus)
    : budgetStrings.remaining(budgetKurus - spentKurus);
  return { value: formatWholeLira(budgetKurus), status, isExceeded };
}

export function BudgetCard({ spentKurus }: { spentKurus: number }) {
  const { colors } = useAppTheme();
  const isLargeText = useIsLargeText();
  const budgetKurus = useStorageQuery(monthlyBudgetQuery, useActiveHome().id);
  const { value, status, isExceeded } = describeBudget(budgetKurus, spentKurus);

  return (
    <Touchable
      accessibilityRole="button"
      label={joinSpokenParts([budgetStrings.title, value, status])}
      onPress={() => router.navigate('/budget')}
      flexGrow={1}
      flexBasis={isLargeText ? '100%' : 136}
      backgroundColor="card"
      borderRadius="card"
      padding="l"
    >
      <Text variant="caption">{budgetStrings.title}</Text>
      <Text variant="heading" color={budgetKurus === null ? 'primary' : 'text'} maxFontSizeMultiplier={1.4}>
        {value}
      </Text>
      <Text variant="caption" color={isExceeded ? 'danger' : 'muted'}>
        {status}
      </Text>
      {budgetKurus !== null && (
        <Box paddingTop="xs">
          <ProgressBar fraction={spentKurus / budgetKurus} color={isExceeded ? colors.danger : undefined} />
        </Box>
      )}
    </Touchable>
  );
}
