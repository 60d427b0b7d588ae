import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { joinDetails } from '../../i18n/join-text';
import { shoppingListStrings } from '../../i18n/shopping-list';
import { categoryNames } from '../../i18n/vocabulary';
import { GroupedList } from '../../ui/grouped-list';
import { ListRow } from '../../ui/list-row';
import { Box } from '../../ui/primitives';
import { ProductAvatar } from '../../ui/product-avatar';
import { formatBrandedName } from './format-branded-name';
import { ItemInputBar } from './item-input-bar';
import { type ItemInput, useItemInput } from './use-item-input';

function CompletionList({ input: { completions, chooseCompletion } }: { input: ItemInput }) {
  return (
    <GroupedList
      groups={[{ title: shoppingListStrings.suggestions, items: completions }]}
      getItemKey={({ productId, name }) => productId ?? name}
      renderItem={(completion) => (
        <ListRow
          leading={<ProductAvatar product={completion} />}
          title={completion.name}
          subtitle={joinDetails([completion.brand, categoryNames[completion.category]])}
          screenReaderLabel={shoppingListStrings.addNamed(formatBrandedName(completion))}
          onPress={() => chooseCompletion(completion)}
        />
      )}
    />
  );
}

/**
 * Keeps the input under `children` and above the keyboard, and covers `children` with suggestions.
 * It owns the typed text, so that a keystroke does not render the list.
 */
export function ItemComposer({ children }: PropsWithChildren) {
  const input = useItemInput();
  const hasCompletions = input.completions.length > 0;
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <Box flex={1}>
        <Box flex={1} aria-hidden={hasCompletions}>
          {children}
        </Box>
        {hasCompletions && (
          <Box position="absolute" top={0} right={0} bottom={0} left={0} backgroundColor="background">
            <CompletionList input={input} />
          </Box>
        )}
      </Box>
      <ItemInputBar input={input} />
    </KeyboardAvoidingView>
  );
}
