import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { calculateServingNutrients } from '../../domain/health/food';
import type { FoodChoice, MealSlot } from '../../domain/health/food-log-entry';
import { foodLogStrings } from '../../i18n/food-log';
import { formatEnergy, formatServing } from '../../i18n/format-intake';
import { formatQuantity } from '../../i18n/format-quantity';
import { joinDetails, joinSpokenParts } from '../../i18n/join-text';
import { Badge, BadgeRow } from '../../ui/badge';
import { IconButton } from '../../ui/icon-button';
import { ListRow } from '../../ui/list-row';
import type { FoodOption } from './use-food-options';

const strings = foodLogStrings.picker;

function listChoiceDetails({ food, serving, changesStock }: FoodChoice) {
  const { kcal } = calculateServingNutrients(food, serving);
  return [
    formatServing(serving),
    formatEnergy(kcal),
    food.nutrientSource === 'estimate' && kcal !== null && foodLogStrings.estimated,
    changesStock && foodLogStrings.fromPantry,
  ];
}

type FoodOptionRowProps = {
  option: FoodOption;
  slot: MealSlot;
  /** How often `slot` already holds the food. */
  loggedCount: number;
  onLog: (choice: FoodChoice) => void;
};

/** The row opens the amount form. A recent food also has a button that logs its last amount at once. */
export function FoodOptionRow({ option, slot, loggedCount, onLog }: FoodOptionRowProps) {
  const foodParams = {
    foodKey: option.foodKey,
    ...(option.kind === 'recent' && { entryId: option.entryId }),
  };
  const openForm = () => router.navigate({ pathname: '/log-food', params: { ...slot, ...foodParams } });

  if (option.kind === 'pantry') {
    const { product, remainingMilli } = option.item;
    const remaining = strings.remaining(formatQuantity({ amountMilli: remainingMilli, unit: product.unit }));
    return (
      <ListRow title={product.name} subtitle={joinDetails([product.brand, remaining])} onPress={openForm} />
    );
  }

  const { choice } = option;
  const { name } = choice.food;
  const details = listChoiceDetails(choice);
  const loggedNote = loggedCount > 0 && strings.inMeal(loggedCount);
  return (
    <ListRow
      title={name}
      subtitle={joinDetails(details)}
      screenReaderLabel={joinSpokenParts([name, ...details, loggedNote])}
      onPress={openForm}
      accessory={
        option.kind === 'recent' && (
          <IconButton
            variant="secondary"
            icon={Plus}
            label={strings.logAgain(name, formatServing(choice.serving))}
            onPress={() => onLog(choice)}
          />
        )
      }
    >
      {loggedNote ? (
        <BadgeRow>
          <Badge tone="primary" label={loggedNote} />
        </BadgeRow>
      ) : null}
    </ListRow>
  );
}
