import type { LucideIcon } from 'lucide-react-native';
import { createContext, use } from 'react';

export type DialogOption<Value> = { value: Value; label: string; description?: string; icon?: LucideIcon };

type Confirmation = { title: string; message: string; confirmLabel: string; isDestructive?: boolean };

type Choice<Value> = { title: string; message?: string; options: DialogOption<Value>[] };

export type Dialogs = {
  /** Resolves to `false` when the user dismisses the dialog. */
  askConfirmation(confirmation: Confirmation): Promise<boolean>;
  /** Resolves to `null` when the user dismisses the dialog. */
  askChoice<Value>(choice: Choice<Value>): Promise<Value | null>;
  showMessage(content: { title: string; message: string }): void;
};

export const DialogContext = createContext<Dialogs | null>(null);

export function useDialogs(): Dialogs {
  const dialogs = use(DialogContext);
  if (!dialogs) throw new Error('useDialogs requires a DialogHost');
  return dialogs;
}
