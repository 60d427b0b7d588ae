import { router } from 'expo-router';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { useState } from 'react';
import { getDefaultOutcome } from '../../domain/product/product';
import type { ConsumptionOutcome } from '../../domain/stock/consumption';
import {
  type ConsumptionPreset,
  listConsumptionPresets,
  type PresetKind,
} from '../../domain/stock/consumption-presets';
import { getUsualAmountMilli } from '../../domain/stock/usual-amount';
import { consumeStrings } from '../../i18n/consume';
import { formatQuantity } from '../../i18n/format-quantity';
import type { ProductStock } from '../../storage/queries/product-stock';
import { Button } from '../../ui/button';
import { Chip, ChipRow } from '../../ui/chip';
import { useDialogs } from '../../ui/dialog/dialog-context';
import { Box } from '../../ui/primitives';
import { listOutcomes } from './list-outcomes';
import { useConsume } from './use-consume';
import { useDoubleTapFilter } from './use-double-tap-filter';

/** Consumes a preset amount in one tap. It renders nothing for a product without stock. */
export function ConsumeBar({ stock }: { stock: ProductStock }) {
  const { product, packages, recentConsumption } = stock;
  const consume = useConsume();
  const acceptTap = useDoubleTapFilter();
  const { askChoice } = useDialogs();
  const [chosenKind, setChosenKind] = useState<PresetKind | null>(null);
  const [chosenOutcome, setChosenOutcome] = useState<ConsumptionOutcome | null>(null);

  const presets = listConsumptionPresets(product, packages, getUsualAmountMilli(recentConsumption));
  const preset = presets.find(({ kind }) => kind === chosenKind) ?? presets[0];
  const outcome = chosenOutcome ?? getDefaultOutcome(product);
  if (!preset) return null;

  async function chooseOutcome() {
    const options = listOutcomes(product.category).map((value) => ({
      value,
      ...consumeStrings.outcomes[value],
    }));
    setChosenOutcome((await askChoice({ title: consumeStrings.outcome, options })) ?? chosenOutcome);
  }

  async function consumePreset({ request }: ConsumptionPreset) {
    if (!acceptTap()) return;
    // Discarding applies to one action. The other outcomes are remembered with the product.
    if (await consume(stock, { ...request, outcome })) setChosenOutcome(null);
  }

  return (
    <>
      <Box flexDirection="row" gap="s">
        <Box role="radiogroup" aria-label={consumeStrings.presetAmounts} flexShrink={1} overflow="hidden">
          <ChipRow isScrollable>
            {presets.map(({ kind }) => (
              <Chip
                key={kind}
                role="radio"
                label={consumeStrings.presets[kind]}
                isSelected={kind === preset.kind}
                onPress={() => setChosenKind(kind)}
              />
            ))}
          </ChipRow>
        </Box>
        <Chip
          label={consumeStrings.otherAmount}
          onPress={() =>
            router.navigate({ pathname: '/consume', params: { productId: product.id, outcome } })
          }
        />
      </Box>
      <Box flexDirection="row" flexWrap="wrap" alignItems="center" gap="s">
        <Chip
          icon={ChevronsUpDown}
          label={consumeStrings.outcomes[outcome].label}
          screenReaderLabel={consumeStrings.changeOutcome(outcome)}
          onPress={chooseOutcome}
        />
        <Box flexGrow={1} flexBasis={120}>
          <Button
            label={consumeStrings.submitAmount(
              formatQuantity({ amountMilli: preset.amountMilli, unit: product.unit }),
              outcome,
            )}
            onPress={() => consumePreset(preset)}
          />
        </Box>
      </Box>
    </>
  );
}
