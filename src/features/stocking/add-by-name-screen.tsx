import { router, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { ensureProduct, type ProductReference } from '../../commands/ensure-product';
import { formStrings } from '../../i18n/forms';
import { stockingStrings } from '../../i18n/stocking';
import { voiceStrings } from '../../i18n/voice';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { closeScreen } from '../../ui/close-screen';
import { useDialogs } from '../../ui/dialog/dialog-context';
import { Box } from '../../ui/primitives';
import { Screen } from '../../ui/screen';
import { ScreenList } from '../../ui/screen-list';
import { SheetHeader } from '../../ui/sheet-screen';
import { useExecuteCommand } from '../data-access';
import { FormTextField, useAppForm } from '../forms';
import { useVoiceInput, VoiceButton } from '../voice';
import { productNameSchema } from './product-search-sheet';
import { ProductSuggestions } from './product-suggestions';
import { createProposalEntries } from './proposal-entries';
import { StockButton } from './stock-button';
import { useSentenceReview } from './use-sentence-review';

/** One name continues to Add Package. A sentence with amounts or several products is stocked from here. */
export function AddByNameScreen() {
  const executeCommand = useExecuteCommand();
  const navigation = useNavigation();
  const { askConfirmation } = useDialogs();
  const isSaved = useRef(false);

  function chooseProduct(reference: ProductReference): boolean {
    const outcome = executeCommand(ensureProduct, reference);
    isSaved.current = outcome.isSaved;
    if (outcome.isSaved) router.replace({ pathname: '/add-package', params: { productId: outcome.result } });
    return outcome.isSaved;
  }

  const { control, submitForm, getValues, setValue } = useAppForm({
    schema: productNameSchema,
    defaultValues: { name: '' },
    saveValues: ({ name }) => chooseProduct({ kind: 'name', name }),
  });
  const text = useWatch({ control, name: 'name' });
  const { review, error } = useSentenceReview(text);
  const { listRef } = review;
  const isSentence = review.proposals.length > 0;
  const voice = useVoiceInput((transcript) => {
    Keyboard.dismiss();
    setValue('name', [getValues('name').trim(), transcript].filter(Boolean).join(', '));
  });

  function closeAfterSaving(): void {
    isSaved.current = true;
    closeScreen();
  }

  usePreventRemove(isSentence, async ({ data }) => {
    if (isSaved.current || (await askConfirmation(formStrings.discardConfirmation)))
      navigation.dispatch(data.action);
  });

  const nameField = (
    <FormTextField
      control={control}
      name="name"
      label={stockingStrings.productName}
      placeholder={stockingStrings.namePlaceholder}
      hint={voice.isListening ? voice.partialTranscript || voiceStrings.listening : stockingStrings.nameHint}
      autoFocus
      returnKeyType={isSentence ? 'done' : 'next'}
      onSubmitEditing={isSentence ? undefined : submitForm}
      trailing={
        <Box padding="xs">
          <VoiceButton voice={voice} />
        </Box>
      }
    />
  );

  return (
    <Screen isSheet>
      <SheetHeader title={stockingStrings.addByName} />
      <ScreenList
        ref={listRef}
        contentAbove={
          <>
            {nameField}
            {error ? <Banner tone="warning" title={error} /> : null}
          </>
        }
        entries={createProposalEntries(review)}
        contentBelow={
          isSentence ? (
            <Button variant="text" label={stockingStrings.addAsOneProduct} onPress={submitForm} />
          ) : (
            <ProductSuggestions text={text} onChoose={chooseProduct} />
          )
        }
        footer={
          isSentence ? (
            <StockButton source="manual" review={review} onSaved={closeAfterSaving} />
          ) : (
            <Button label={stockingStrings.continue} onPress={submitForm} />
          )
        }
      />
    </Screen>
  );
}
