import { router } from 'expo-router';
import { useState } from 'react';
import { mergeHome } from '../../commands/transfer/merge-home';
import { runLongCommand } from '../../commands/transfer/run-long-command';
import { commonStrings } from '../../i18n/common';
import { formatNumber } from '../../i18n/format-number';
import { joinSpokenParts } from '../../i18n/join-text';
import { sharingStrings } from '../../i18n/sharing';
import { findUnusedHome } from '../../storage/queries/home-contents';
import { CHANGE_KINDS, type MergePreview } from '../../storage/transfer/preview-merge';
import type { HomeTransfer } from '../../storage/transfer/read-home-changes';
import { Button } from '../../ui/button';
import { RowCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/primitives';
import { SwitchRow } from '../../ui/switch-row';
import { showToast } from '../../ui/toast/show-toast';
import { useConnection } from '../data-access';
import { ProgressScreen, StepScreen, useTransferTask } from '../transfer';

const strings = sharingStrings.preview;

function getTexts({ isNewHome, changeCounts }: MergePreview): { message: string; buttonLabel: string } {
  if (isNewHome) return { message: strings.newHome, buttonLabel: strings.join };
  if (Object.keys(changeCounts).length > 0) return { message: strings.changes, buttonLabel: strings.merge };
  return { message: strings.noChanges, buttonLabel: commonStrings.ok };
}

/** Shows what `transfer` would change, and merges it when the user agrees. */
export function MergeStep({
  transfer,
  preview,
  onBack,
}: {
  transfer: HomeTransfer;
  preview: MergePreview;
  onBack: () => void;
}) {
  const connection = useConnection();
  const { progress, runTask } = useTransferTask();
  const [unusedHome] = useState(() => (preview.isNewHome ? findUnusedHome(connection) : null));
  const [removesUnusedHome, setRemovesUnusedHome] = useState(true);

  async function applyMerge(): Promise<void> {
    const replacedHomeId = removesUnusedHome ? unusedHome?.id : undefined;
    const outcome = await runTask(sharingStrings.merging, (task) =>
      runLongCommand({ ...task, connection }, mergeHome, { ...transfer, replacedHomeId }),
    );
    if (!outcome) return;
    router.dismissTo('/');
    const sendAction = { label: sharingStrings.sendInReturn, onPress: () => router.navigate('/share-home') };
    showToast(sharingStrings.merged(preview.homeName), preview.isNewHome ? undefined : sendAction);
  }

  if (progress) return <ProgressScreen {...progress} />;
  const { message, buttonLabel } = getTexts(preview);
  return (
    <StepScreen
      title={preview.homeName}
      message={message}
      onBack={onBack}
      footer={<Button label={buttonLabel} onPress={applyMerge} />}
    >
      <RowCard>
        {CHANGE_KINDS.map((kind) => {
          const count = preview.changeCounts[kind];
          if (!count) return null;
          const title = strings.changeKinds[kind];
          return (
            <ListRow
              key={kind}
              title={title}
              screenReaderLabel={joinSpokenParts([title, String(count)])}
              trailing={
                <Text variant="strong" color="primary">
                  {formatNumber(count)}
                </Text>
              }
            />
          );
        })}
      </RowCard>
      {unusedHome && (
        <RowCard>
          <SwitchRow
            {...strings.removeUnusedHome(unusedHome.name)}
            isOn={removesUnusedHome}
            onChange={setRemovesUnusedHome}
          />
        </RowCard>
      )}
    </StepScreen>
  );
}
