import { createStyles, IconButton, spacing, useDialogs, type IconComponent } from '@waxwing/ui';
import Bold from 'lucide-react-native/icons/bold';
import Heading from 'lucide-react-native/icons/heading';
import Italic from 'lucide-react-native/icons/italic';
import Link from 'lucide-react-native/icons/link';
import List from 'lucide-react-native/icons/list';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import type { EnrichedTextInputInstance } from 'react-native-enriched-html';
import { useStore } from 'zustand';
import type { RichTextController } from './RichTextEditor';
import { toLinkUrl } from './RichTextToolbar.model';

type Format = 'h2' | 'bold' | 'italic' | 'unorderedList' | 'orderedList' | 'checkboxList';

interface FormatButton {
  label: string;
  icon: IconComponent;
  toggle: (input: EnrichedTextInputInstance) => void;
}

const FORMAT_BUTTONS: Record<Format, FormatButton> = {
  h2: { label: 'Heading', icon: Heading, toggle: (input) => input.toggleH2() },
  bold: { label: 'Bold', icon: Bold, toggle: (input) => input.toggleBold() },
  italic: { label: 'Italic', icon: Italic, toggle: (input) => input.toggleItalic() },
  unorderedList: { label: 'Bulleted list', icon: List, toggle: (input) => input.toggleUnorderedList() },
  orderedList: { label: 'Numbered list', icon: ListOrdered, toggle: (input) => input.toggleOrderedList() },
  checkboxList: { label: 'Checklist', icon: ListChecks, toggle: (input) => input.toggleCheckboxList(false) },
};

interface RichTextToolbarProps {
  controller: RichTextController;
  /** The link button always follows them. */
  formats: readonly Format[];
  /** The screen's own buttons, such as Attach. */
  leading?: ReactNode;
}

export function RichTextToolbar({ controller, formats, leading }: RichTextToolbarProps): ReactElement {
  const styles = useStyles();
  const dialogs = useDialogs();
  const { inputRef, store } = controller;
  const formatStates = useStore(store, (state) => state.formats);
  const isInLink = formatStates?.link.isActive ?? false;

  async function toggleLink(): Promise<void> {
    const { start, end, text } = store.getState().selection;
    if (isInLink) return inputRef.current?.removeLink(start, end);
    const input = await dialogs.promptText({
      title: 'Add link',
      label: 'Web address',
      confirmLabel: 'Add',
      validate: (value) => (toLinkUrl(value) ? undefined : 'Enter an address such as example.com'),
      inputProps: { keyboardType: 'url', autoCapitalize: 'none', autoCorrect: false },
    });
    const url = input && toLinkUrl(input);
    if (!url) return;
    inputRef.current?.setLink(start, end, text || input.trim(), url);
    inputRef.current?.focus();
  }

  return (
    <ScrollView
      horizontal
      role="toolbar"
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.buttons}
    >
      {leading}
      {formats.map((format) => {
        const { label, icon, toggle } = FORMAT_BUTTONS[format];
        return (
          <IconButton
            key={format}
            icon={icon}
            iconSize={22}
            label={label}
            isSelected={formatStates?.[format].isActive ?? false}
            isDisabled={formatStates?.[format].isBlocking}
            onPress={() => inputRef.current && toggle(inputRef.current)}
          />
        );
      })}
      <IconButton
        icon={Link}
        iconSize={22}
        label={isInLink ? 'Remove link' : 'Add link'}
        isSelected={isInLink}
        onPress={toggleLink}
      />
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { flexGrow: 0, flexShrink: 0, borderTopWidth: 1, borderTopColor: colors.border },
  buttons: {
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
}));
