import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactElement, ReactNode } from 'react';
import type { LocalDate } from '../../domain/calendar/local-date';
import type { FoodLogEntry, MealSlot } from '../../domain/health/food-log-entry';
import { MEALS } from '../../domain/health/meal';
import { sumNutrient } from '../../domain/health/nutrient-totals';
import { foodLogStrings } from '../../i18n/food-log';
import { formatTotal } from '../../i18n/format-intake';
import { joinDetails, joinSpokenParts } from '../../i18n/join-text';
import { RowCard } from '../../ui/card';
import { FloatingButton } from '../../ui/floating-button';
import { GroupedList, type ListGroup } from '../../ui/grouped-list';
import { IconTile } from '../../ui/icon-tile';
import { ListRow } from '../../ui/list-row';
import { Box } from '../../ui/primitives';
import { Section } from '../../ui/section';
import { EntryRow } from './entry-row';
import { RepeatMeals } from './repeat-meals';

function openFoodPicker(params: Partial<MealSlot>): void {
  router.navigate({ pathname: '/add-food', params });
}

function createMealGroup(dayEntries: FoodLogEntry[], slot: MealSlot): ListGroup<FoodLogEntry> {
  const items = dayEntries.filter(({ meal }) => meal === slot.meal);
  const energy = sumNutrient(items, 'kcal');
  return {
    title: joinDetails([
      foodLogStrings.meals[slot.meal],
      energy.value !== null && formatTotal('kcal', energy),
    ]),
    action: {
      label: foodLogStrings.add,
      screenReaderLabel: joinSpokenParts([foodLogStrings.add, foodLogStrings.meals[slot.meal]]),
      onPress: () => openFoodPicker(slot),
    },
    items,
  };
}

type FoodLogListProps = { date: LocalDate; entries: FoodLogEntry[]; header: ReactElement; footer: ReactNode };

/** The `entries` of `date` by meal, with the button that adds one. */
export function FoodLogList({ date, entries, header, footer }: FoodLogListProps) {
  return (
    <>
      <GroupedList
        groups={MEALS.map((meal) => createMealGroup(entries, { date, meal }))}
        getItemKey={({ id }) => id}
        renderItem={(entry) => <EntryRow entry={entry} />}
        header={header}
        emptyState={
          <Section title={foodLogStrings.title}>
            <RowCard>
              <ListRow
                leading={<IconTile icon={Utensils} />}
                title={foodLogStrings.emptyTitle}
                subtitle={foodLogStrings.emptyMessage}
              />
            </RowCard>
          </Section>
        }
        footer={
          <Box gap="l" paddingTop="m">
            <RepeatMeals date={date} entries={entries} />
            {footer}
          </Box>
        }
      />
      <FloatingButton icon={Plus} label={foodLogStrings.addFood} onPress={() => openFoodPicker({ date })} />
    </>
  );
}
