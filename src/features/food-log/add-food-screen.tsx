import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import type { FoodChoice } from '../../domain/health/food-log-entry';
import { MEALS } from '../../domain/health/meal';
import { MAX_NAME_LENGTH } from '../../domain/limits';
import { foodLogStrings } from '../../i18n/food-log';
import { formatRelativeDate } from '../../i18n/format-date';
import { joinDetails } from '../../i18n/join-text';
import { dayEntriesQuery } from '../../storage/queries/food-log';
import { Button } from '../../ui/button';
import { ChoiceChips } from '../../ui/choice-chips';
import { GroupedList } from '../../ui/grouped-list';
import { Icon } from '../../ui/icon';
import { IconButton } from '../../ui/icon-button';
import { Box, Text } from '../../ui/primitives';
import { Screen } from '../../ui/screen';
import { SheetHeader } from '../../ui/sheet-screen';
import { TextField } from '../../ui/text-field';
import { useDoubleTapFilter } from '../consume';
import { useStorageQuery, useToday } from '../data-access';
import { FoodOptionRow } from './food-option-row';
import { useFoodOptions } from './use-food-options';
import { useLogFoods } from './use-log-foods';
import { useMealSlotParams } from './use-meal-slot-params';

const strings = foodLogStrings.picker;

/** Chooses what to log. It stays open after a recent food is logged, because a meal has several. */
export function AddFoodScreen() {
  const today = useToday();
  const [slot, setSlot] = useState(useMealSlotParams());
  const [searchText, setSearchText] = useState('');
  const groups = useFoodOptions(searchText, slot.meal);
  const mealEntries = useStorageQuery(dayEntriesQuery, slot.date).filter(({ meal }) => meal === slot.meal);
  const logFoods = useLogFoods();
  const acceptTap = useDoubleTapFilter();

  function logChoice(choice: FoodChoice) {
    if (acceptTap()) void logFoods(slot, [choice]);
  }

  return (
    <Screen isSheet>
      <SheetHeader
        title={joinDetails([
          foodLogStrings.addFood,
          slot.date !== today && formatRelativeDate(slot.date, today),
        ])}
      />
      <Box paddingHorizontal="l" gap="xs">
        <TextField
          label={strings.search}
          placeholder={strings.search}
          isLabelHidden
          value={searchText}
          onChangeText={setSearchText}
          maxLength={MAX_NAME_LENGTH}
          autoCorrect={false}
          returnKeyType="search"
          leading={<Icon icon={Search} color="muted" size={20} />}
          trailing={
            <IconButton
              variant="plain"
              icon={ScanBarcode}
              label={strings.scan}
              onPress={() => router.navigate({ pathname: '/scan-food', params: slot })}
            />
          }
        />
        <ChoiceChips
          label={foodLogStrings.meal}
          options={MEALS}
          getOptionLabel={(meal) => foodLogStrings.meals[meal]}
          value={slot.meal}
          onChange={(meal) => setSlot({ ...slot, meal })}
          isFilter
        />
      </Box>
      <GroupedList
        groups={groups}
        getItemKey={({ foodKey }) => foodKey}
        renderItem={(option) => (
          <FoodOptionRow
            option={option}
            slot={slot}
            loggedCount={mealEntries.filter(({ foodKey }) => foodKey === option.foodKey).length}
            onLog={logChoice}
          />
        )}
        header={
          <Box alignItems="flex-start">
            <Button
              variant="text"
              icon={Pencil}
              label={strings.custom}
              onPress={() =>
                router.navigate({ pathname: '/log-custom-food', params: { ...slot, name: searchText } })
              }
            />
          </Box>
        }
        emptyState={
          <Text color="muted" textAlign="center" padding="xl">
            {searchText.trim() === '' ? strings.searchHint : strings.noResults}
          </Text>
        }
      />
    </Screen>
  );
}
