import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { normalizeBarcode } from '../../domain/barcode/parse-barcode';
import { foodLogStrings } from '../../i18n/food-log';
import { findFoodChoice, getRepeatedChoice } from '../../storage/queries/food-choices';
import { findFoodLogEntry } from '../../storage/queries/food-log';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { LoadingState } from '../../ui/loading-state';
import { NotFoundScreen } from '../../ui/not-found-screen';
import { SheetScreen } from '../../ui/sheet-screen';
import { useActiveHome, useConnection } from '../data-access';
import { useBarcodeLookup } from '../lookup';
import { CustomEntryForm, NewEntryForm } from './new-entry-form';

type FoodReference = { foodKey?: string; entryId?: string };

function KnownFoodSheet({ foodKey = '', entryId = '' }: FoodReference) {
  const connection = useConnection();
  const homeId = useActiveHome().id;
  const [choice] = useState(() => {
    const entry = findFoodLogEntry(connection, entryId);
    return entry ? getRepeatedChoice(connection, homeId, entry) : findFoodChoice(connection, homeId, foodKey);
  });
  return choice ? <NewEntryForm choice={choice} /> : <NotFoundScreen />;
}

function ScannedFoodSheet({ barcode }: { barcode: string }) {
  const { status, product, skipLookup } = useBarcodeLookup(barcode);
  // A late answer does not replace the form in which the user is typing.
  const [isCustom, setIsCustom] = useState(false);
  if (!isCustom && status !== 'searching' && status !== 'found') setIsCustom(true);

  if (isCustom)
    return <CustomEntryForm name="" notice={<Banner {...foodLogStrings.form.unknownBarcode} />} />;
  if (status === 'found' && product) return <KnownFoodSheet key={product.name} foodKey={product.id} />;
  return (
    <SheetScreen
      title={foodLogStrings.addFood}
      footer={<Button variant="secondary" label={foodLogStrings.picker.custom} onPress={skipLookup} />}
    >
      <LoadingState message={foodLogStrings.form.searching} />
    </SheetScreen>
  );
}

/** Takes a `barcode` to look up, a `foodKey`, or the `entryId` of an entry to log again. */
export function LogFoodScreen() {
  const {
    barcode: barcodeText = '',
    foodKey,
    entryId,
  } = useLocalSearchParams<FoodReference & { barcode?: string }>();
  const barcode = normalizeBarcode(barcodeText);
  if (barcode) return <ScannedFoodSheet key={barcode} barcode={barcode} />;
  return <KnownFoodSheet key={entryId ?? foodKey} foodKey={foodKey} entryId={entryId} />;
}
