import type { DateTimePickerProps, HtmlViewProps } from '@waxwing/mobile/services';
import type { ReactElement } from 'react';
import { Text, TextInput } from 'react-native';

/** Shows the document's source: `fireEvent(view, 'linkPress', url)` follows a link. */
export function SourceHtmlView({ html, label }: HtmlViewProps): ReactElement {
  return <Text aria-label={label}>{html}</Text>;
}

/** `fireEvent.changeText(screen.getByLabelText('Date picker'), '2027-01-05T09:30')` picks a value. */
export function TextDateTimePicker({ onConfirm }: DateTimePickerProps): ReactElement {
  return <TextInput aria-label="Date picker" onChangeText={(text) => onConfirm(new Date(text))} />;
}
