import { useWindowDimensions } from 'react-native';
import { MAX_PACKAGE_COUNT } from '../../domain/limits';
import { getPackagePriceKurus } from '../../domain/stocking/stocking-draft';
import { isIncluded } from '../../domain/stocking/stocking-proposal';
import { formatMoney } from '../../i18n/format-number';
import { formatQuantity } from '../../i18n/format-quantity';
import { joinDetails, joinSpokenParts } from '../../i18n/join-text';
import { formatGrade } from '../../i18n/scores';
import { stockingStrings } from '../../i18n/stocking';
import { Badge, BadgeRow } from '../../ui/badge';
import { Box, Text, useAppTheme } from '../../ui/primitives';
import { ProductAvatar } from '../../ui/product-avatar';
import { Stepper } from '../../ui/stepper';
import { Touchable } from '../../ui/touchable';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { useToday } from '../data-access';
import { useDietStatusMark } from '../diet';
import { type EditRequest, openDraftEditor } from './edit-request';
import { listProposalBadges } from './list-proposal-badges';

/** A narrower window has no room for the avatar beside the name and the stepper. */
const MIN_AVATAR_WINDOW_WIDTH = 360;

/** One proposal with its package count. Pressing it opens the editor. */
export function ProposalRow({
  proposal,
  changeDraft,
  lookupStatus,
}: EditRequest & { lookupStatus?: string }) {
  const { draft, product, size } = proposal;
  const { receiptLine } = draft;
  const { sizes, spacing } = useAppTheme();
  const isLargeText = useIsLargeText();
  const hasAvatar = useWindowDimensions().width >= MIN_AVATAR_WINDOW_WIDTH && !isLargeText;
  const dietMark = useDietStatusMark(product.id);
  const badges = listProposalBadges(proposal, useToday());
  const details = [
    product.brand,
    lookupStatus ?? formatQuantity(size),
    receiptLine && formatMoney(getPackagePriceKurus(receiptLine, size)),
  ];
  const printedName = receiptLine && stockingStrings.printedName(receiptLine.name);
  const stepperWidth = 2 * sizes.touchTarget + spacing.xl;
  // The stepper overlays the row, so that the badges can use the full width. Large text moves it below the row.
  const stepperLayout = isLargeText
    ? ({ alignSelf: 'flex-end', marginRight: 'm', marginBottom: 'm' } as const)
    : ({ position: 'absolute', top: spacing.m, right: spacing.m } as const);

  return (
    <Box>
      <Touchable
        accessibilityRole="button"
        label={joinSpokenParts([
          product.name,
          dietMark?.label,
          ...details,
          printedName,
          ...badges.map(({ label }) => label),
          product.nutriScore && formatGrade(product.nutriScore, product.isNutriScoreCalculated),
        ])}
        onPress={() => openDraftEditor({ proposal, changeDraft })}
        flexDirection="row"
        gap="m"
        paddingHorizontal="l"
        paddingVertical="m"
      >
        {hasAvatar && <ProductAvatar product={product} />}
        <Box flex={1} gap="xs">
          <Box
            justifyContent="center"
            minHeight={sizes.touchTarget}
            style={{ marginRight: isLargeText ? 0 : stepperWidth }}
          >
            <Text variant="strong" color={isIncluded(proposal) ? 'text' : 'muted'} numberOfLines={3}>
              {product.name}
            </Text>
            <Text variant="caption">{joinDetails(details)}</Text>
          </Box>
          {printedName ? <Text variant="caption">{printedName}</Text> : null}
          <BadgeRow>
            {dietMark && <Badge {...dietMark} />}
            {badges.map((badge) => (
              <Badge key={badge.label} {...badge} />
            ))}
          </BadgeRow>
        </Box>
      </Touchable>
      <Box {...stepperLayout}>
        <Stepper
          // A recycled row must not continue the previous row's held button.
          key={draft.id}
          label={stockingStrings.packageCount(product.name)}
          value={draft.packageCount}
          minimum={0}
          maximum={MAX_PACKAGE_COUNT}
          onChange={(packageCount) => changeDraft({ ...draft, packageCount })}
        />
      </Box>
    </Box>
  );
}
