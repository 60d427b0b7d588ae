import { useMemo } from 'react';
import type { DietPerson } from '../../domain/diet/evaluate-for-people';
import { listProductAllergens, type ProductAllergen } from '../../domain/ingredients/list-product-allergens';
import { isFoodCategory } from '../../domain/product/category';
import type { Product } from '../../domain/product/product';
import { normalizeSearchText } from '../../domain/text/normalize-search-text';
import { allergenStrings, formatAllergen } from '../../i18n/diet';
import { joinDetails } from '../../i18n/join-text';
import { allergenNames } from '../../i18n/vocabulary';
import { dietProfilesQuery } from '../../storage/queries/diet-profiles';
import { Badge, BadgeRow } from '../../ui/badge';
import { Box, Text } from '../../ui/primitives';
import { useStorageQuery } from '../data-access';

const PRESENCE_TONES = { contains: 'warning', mayContain: 'neutral' } as const;

/** Returns `null` when the cause would only repeat the allergen's name. */
function formatCause({ allergen, cause }: ProductAllergen): string | null {
  if (cause.kind === 'declared') return null;
  if (cause.kind === 'name') return allergenStrings.foundInName(cause.words);
  return normalizeSearchText(cause.words) === normalizeSearchText(allergenNames[allergen])
    ? null
    : cause.words;
}

function AllergenChip({ entry, people }: { entry: ProductAllergen; people: DietPerson[] }) {
  const allergicNames = people
    .filter(({ allergens }) => allergens.includes(entry.allergen))
    .map(({ name }) => name);
  const isSavedAllergy = allergicNames.length > 0;
  return (
    <Badge
      tone={isSavedAllergy ? 'danger' : PRESENCE_TONES[entry.presence]}
      label={joinDetails([
        formatAllergen(entry.allergen, entry.presence),
        formatCause(entry),
        isSavedAllergy && allergenStrings.savedAllergy(allergicNames),
      ])}
    />
  );
}

/** A saved allergy is marked without Premium too, because a missing mark would be read as safety. */
export function AllergenChips({ product }: { product: Product }) {
  const people = useStorageQuery(dietProfilesQuery);
  const { allergens, ingredientsStatus, unnamedSources } = useMemo(
    () => listProductAllergens(product),
    [product],
  );
  if (allergens.length === 0 && !isFoodCategory(product.category)) return null;

  const isVerified = ingredientsStatus === 'verified';
  return (
    <Box gap="xs">
      <BadgeRow>
        {allergens.map((entry) => (
          <AllergenChip key={entry.allergen} entry={entry} people={people} />
        ))}
        {isVerified && allergens.length + unnamedSources.length === 0 && (
          <Badge label={allergenStrings.noneListed} />
        )}
      </BadgeRow>
      {!isVerified && <Text variant="caption">{allergenStrings.notVerified[ingredientsStatus]}</Text>}
      {isVerified &&
        unnamedSources.map((source) => (
          <Text key={`${source.allergen} ${source.words}`} variant="caption">
            {allergenStrings.unnamedSource(source)}
          </Text>
        ))}
      {product.hiddenAllergens.length > 0 && (
        <Text variant="caption">{allergenStrings.hidden(product.hiddenAllergens)}</Text>
      )}
    </Box>
  );
}
