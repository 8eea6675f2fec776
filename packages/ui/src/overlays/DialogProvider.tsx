import {
  createContext,
  Fragment,
  use,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ActionSheet, type SheetAction } from './ActionSheet';
import { ConfirmSheet, PromptSheet, type ConfirmOptions, type PromptOptions } from './dialogSheets';

export interface Dialogs {
  /** Resolves to false when the user cancels. */
  confirm: (options: ConfirmOptions) => Promise<boolean>;
  /** Resolves to undefined when the user cancels. */
  promptText: (options: PromptOptions) => Promise<string | undefined>;
  showActions: (actions: readonly SheetAction[], heading?: { title?: string; message?: string }) => void;
}

interface DialogState {
  id: number;
  visible: boolean;
  render: (visible: boolean) => ReactElement;
}

const DialogContext = createContext<Dialogs | undefined>(undefined);

export function useDialogs(): Dialogs {
  const dialogs = use(DialogContext);
  if (!dialogs) throw new Error('useDialogs requires a UiProvider ancestor');
  return dialogs;
}

/** Shows one dialog at a time: opening another cancels the current one. */
export function DialogProvider({ children }: { children: ReactNode }): ReactElement {
  const [dialog, setDialog] = useState<DialogState>();
  const cancelCurrentRef = useRef<() => void>(undefined);

  const dialogs = useMemo<Dialogs>(() => {
    function openDialog<Result>(
      cancelResult: Result,
      renderDialog: (visible: boolean, onResult: (result: Result) => void) => ReactElement,
    ): Promise<Result> {
      cancelCurrentRef.current?.();
      return new Promise((resolve) => {
        function closeDialog(result: Result): void {
          setDialog((current) => (current?.render === render ? { ...current, visible: false } : current));
          resolve(result);
        }
        function render(visible: boolean): ReactElement {
          return renderDialog(visible, closeDialog);
        }
        cancelCurrentRef.current = () => resolve(cancelResult);
        setDialog((previous) => ({ id: (previous?.id ?? 0) + 1, visible: true, render }));
      });
    }

    return {
      confirm: (options) =>
        openDialog<boolean>(false, (visible, onResult) => (
          <ConfirmSheet visible={visible} options={options} onResult={onResult} />
        )),
      promptText: (options) =>
        openDialog<string | undefined>(undefined, (visible, onResult) => (
          <PromptSheet visible={visible} options={options} onResult={onResult} />
        )),
      showActions: (actions, heading) => {
        void openDialog(undefined, (visible, onResult) => (
          <ActionSheet visible={visible} {...heading} actions={actions} onClose={() => onResult(undefined)} />
        ));
      },
    };
  }, []);

  return (
    <DialogContext value={dialogs}>
      {children}
      {dialog && <Fragment key={dialog.id}>{dialog.render(dialog.visible)}</Fragment>}
    </DialogContext>
  );
}
