import { useState, type ReactElement } from 'react';
import { Stack } from '../base/layout';
import { Button } from '../controls/Button';
import { TextField, type TextFieldProps } from '../forms/TextField';
import { Sheet } from './Sheet';

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface PromptOptions extends Omit<ConfirmOptions, 'confirmLabel'> {
  /** The label of the field. */
  label: string;
  confirmLabel?: string;
  initialValue?: string;
  /** Returns the error to show beside the field, or undefined to accept the text. */
  validate?: (text: string) => string | undefined;
  inputProps?: Omit<TextFieldProps, 'label' | 'value' | 'onChangeText' | 'error'>;
}

interface DialogSheetProps<Options, Result> {
  visible: boolean;
  options: Options;
  onResult: (result: Result) => void;
}

interface DialogButtonsProps {
  options: Partial<ConfirmOptions>;
  onConfirm: () => void;
  onCancel: () => void;
}

function DialogButtons({ options, onConfirm, onCancel }: DialogButtonsProps): ReactElement {
  return (
    <Stack gap="sm" paddingY="xs">
      <Button
        label={options.confirmLabel ?? 'Save'}
        variant={options.isDestructive ? 'danger' : 'primary'}
        onPress={onConfirm}
      />
      <Button label={options.cancelLabel ?? 'Cancel'} variant="secondary" onPress={onCancel} />
    </Stack>
  );
}

export function ConfirmSheet({
  visible,
  options,
  onResult,
}: DialogSheetProps<ConfirmOptions, boolean>): ReactElement {
  return (
    <Sheet visible={visible} title={options.title} message={options.message} onClose={() => onResult(false)}>
      <DialogButtons options={options} onConfirm={() => onResult(true)} onCancel={() => onResult(false)} />
    </Sheet>
  );
}

export function PromptSheet({
  visible,
  options,
  onResult,
}: DialogSheetProps<PromptOptions, string | undefined>): ReactElement {
  const [text, setText] = useState(options.initialValue ?? '');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const error = hasSubmitted ? options.validate?.(text) : undefined;

  function submitText(): void {
    setHasSubmitted(true);
    if (options.validate?.(text) === undefined) onResult(text);
  }

  return (
    <Sheet
      visible={visible}
      title={options.title}
      message={options.message}
      onClose={() => onResult(undefined)}
    >
      <TextField
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={submitText}
        {...options.inputProps}
        label={options.label}
        value={text}
        onChangeText={setText}
        error={error}
      />
      <DialogButtons options={options} onConfirm={submitText} onCancel={() => onResult(undefined)} />
    </Sheet>
  );
}
