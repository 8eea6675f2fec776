import { useImperativeHandle, useState, type ReactElement } from 'react';
import { TextInput } from 'react-native';
import type { EnrichedTextInputInstance, EnrichedTextInputProps } from 'react-native-enriched-html';

type ChangeHtmlEvent = Parameters<NonNullable<EnrichedTextInputProps['onChangeHtml']>>[0];

/** A text input whose value is the editor's HTML: `fireEvent.changeText(editor, '<p>Hello</p>')`. */
export function MockRichTextInput({
  ref,
  defaultValue = '',
  placeholder,
  onChangeHtml,
  accessibilityLabel: label,
}: EnrichedTextInputProps): ReactElement {
  const [html, setHtml] = useState(defaultValue);
  useImperativeHandle(ref, () => {
    const methods: Partial<EnrichedTextInputInstance> = {
      focus() {},
      blur() {},
      setValue: setHtml,
      getHTML: async () => html,
    };
    return methods as EnrichedTextInputInstance;
  });
  return (
    <TextInput
      aria-label={label}
      placeholder={placeholder}
      value={html}
      onChangeText={(value) => {
        setHtml(value);
        onChangeHtml?.({ nativeEvent: { value } } as ChangeHtmlEvent);
      }}
    />
  );
}
