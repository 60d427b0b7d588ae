import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';
import { commonStrings } from '../../i18n/common';
import { Button } from '../button';
import { RowCard } from '../card';
import { IconTile } from '../icon-tile';
import { ListRow } from '../list-row';
import { Box } from '../primitives';
import { hideToast } from '../toast/show-toast';
import { DialogContext, type Dialogs } from './dialog-context';
import { DialogFrame, type DialogFrameProps } from './dialog-frame';

function createDialogs(setDialog: (dialog: DialogFrameProps | null) => void): Dialogs {
  let resolvePreviousDialog: ((answer: null) => void) | undefined;

  function openDialog<Answer>(
    { title, message }: { title: string; message?: string },
    dismissLabel: string,
    renderContent?: (closeDialog: (answer: Answer) => void) => ReactNode,
  ): Promise<Answer | null> {
    // Both would cover the dialog's buttons.
    Keyboard.dismiss();
    hideToast();
    // A dialog that is replaced counts as dismissed, so that its caller does not wait forever.
    resolvePreviousDialog?.(null);
    return new Promise((resolve) => {
      resolvePreviousDialog = resolve;
      function closeDialog(answer: Answer | null) {
        setDialog(null);
        resolve(answer);
      }
      setDialog({
        title,
        message,
        dismissLabel,
        onDismiss: () => closeDialog(null),
        children: renderContent?.(closeDialog),
      });
    });
  }

  return {
    async askConfirmation({ confirmLabel, isDestructive, ...content }) {
      const answer = await openDialog<true>(content, commonStrings.cancel, (closeDialog) => (
        <Button
          variant={isDestructive ? 'danger' : 'primary'}
          label={confirmLabel}
          onPress={() => closeDialog(true)}
        />
      ));
      return answer === true;
    },
    askChoice: ({ options, ...content }) =>
      openDialog(content, commonStrings.cancel, (closeDialog) => (
        <RowCard>
          {options.map(({ value, label, description, icon }, index) => (
            <ListRow
              key={index}
              title={label}
              subtitle={description}
              leading={icon && <IconTile icon={icon} />}
              onPress={() => closeDialog(value)}
            />
          ))}
        </RowCard>
      )),
    showMessage: (content) => void openDialog(content, commonStrings.ok),
  };
}

/**
 * Shows the dialogs of one screen over it. They are views and not React Native modals, because iOS drops
 * a sheet's presentation or dismissal that starts while a modal is closing.
 */
export function DialogHost({ children }: PropsWithChildren) {
  const [dialog, setDialog] = useState<DialogFrameProps | null>(null);
  const [dialogs] = useState(() => createDialogs(setDialog));
  return (
    <DialogContext value={dialogs}>
      <Box flex={1} aria-hidden={dialog !== null} collapsable={false}>
        {children}
      </Box>
      {dialog && <DialogFrame {...dialog} />}
    </DialogContext>
  );
}
