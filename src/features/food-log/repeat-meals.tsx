import Repeat from 'lucide-react-native/icons/repeat';
import { addDays, type LocalDate } from '../../domain/calendar/local-date';
import { groupBy } from '../../domain/collections/group-by';
import type { FoodLogEntry } from '../../domain/health/food-log-entry';
import { type Meal, MEALS } from '../../domain/health/meal';
import { foodLogStrings } from '../../i18n/food-log';
import { getRepeatedChoice } from '../../storage/queries/food-choices';
import { dayEntriesQuery } from '../../storage/queries/food-log';
import { RowCard } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { useDoubleTapFilter } from '../consume';
import { useActiveHome, useConnection, useStorageQuery, useToday } from '../data-access';
import { useLogFoods } from './use-log-foods';

/** Offers each meal of the day before `date` that `entries`, the entries of `date`, do not have yet. */
export function RepeatMeals({ date, entries }: { date: LocalDate; entries: FoodLogEntry[] }) {
  const connection = useConnection();
  const homeId = useActiveHome().id;
  const isToday = date === useToday();
  const logFoods = useLogFoods();
  const acceptTap = useDoubleTapFilter();
  const previousMeals = groupBy(useStorageQuery(dayEntriesQuery, addDays(date, -1)), ({ meal }) => meal);
  const meals = MEALS.filter(
    (meal) => previousMeals.has(meal) && !entries.some((entry) => entry.meal === meal),
  );
  if (meals.length === 0) return null;

  function repeatMeal(meal: Meal, previousEntries: FoodLogEntry[]) {
    if (!acceptTap()) return;
    const choices = previousEntries.map((entry) => getRepeatedChoice(connection, homeId, entry));
    void logFoods({ date, meal }, choices);
  }

  return (
    <RowCard>
      {meals.map((meal) => {
        const previousEntries = previousMeals.get(meal) ?? [];
        return (
          <ListRow
            key={meal}
            leading={<Icon icon={Repeat} color="primary" size={20} />}
            title={foodLogStrings.repeatMeal(meal, isToday)}
            subtitle={previousEntries.map(({ name }) => name).join(', ')}
            onPress={() => repeatMeal(meal, previousEntries)}
          />
        );
      })}
    </RowCard>
  );
}
