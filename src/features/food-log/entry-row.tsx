import { router } from 'expo-router';
import type { FoodLogEntry } from '../../domain/health/food-log-entry';
import { foodLogStrings } from '../../i18n/food-log';
import { formatEnergy, formatServing } from '../../i18n/format-intake';
import { joinDetails, joinSpokenParts } from '../../i18n/join-text';
import { Badge, BadgeRow } from '../../ui/badge';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/primitives';

function describeMissingValue({ nutrients, per100 }: FoodLogEntry): string | null {
  if (nutrients.kcal !== null) return null;
  return per100.kcal === null ? foodLogStrings.missingEnergy : foodLogStrings.missingPieceSize;
}

export function EntryRow({ entry }: { entry: FoodLogEntry }) {
  const missingValue = describeMissingValue(entry);
  const energy = formatEnergy(entry.nutrients.kcal);
  const details = [
    formatServing(entry),
    entry.stockActionId !== null && foodLogStrings.fromPantry,
    entry.nutrientSource === 'estimate' && !missingValue && foodLogStrings.estimated,
  ];
  return (
    <ListRow
      title={entry.name}
      subtitle={joinDetails(details)}
      screenReaderLabel={joinSpokenParts([entry.name, ...details, missingValue ?? energy])}
      trailing={!missingValue && <Text variant="strong">{energy}</Text>}
      onPress={() => router.navigate({ pathname: '/edit-food-entry', params: { entryId: entry.id } })}
    >
      {missingValue ? (
        <BadgeRow>
          <Badge tone="warning" label={missingValue} />
        </BadgeRow>
      ) : null}
    </ListRow>
  );
}
