import { isValidAddress } from '@waxwing/core/emailAddress';
import type { ComposeForm, RecipientFieldValue } from '@waxwing/core/mail/composeForm';
import {
  Avatar,
  Chip,
  createStyles,
  FieldError,
  Icon,
  Input,
  ListRow,
  Row,
  sizes,
  spacing,
  Stack,
  Text,
  useDialogs,
} from '@waxwing/ui';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import X from 'lucide-react-native/icons/x';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import type { TextInput } from 'react-native';
import { useSession } from '../../../hooks/useSession';
import { changeRecipientText, commitText } from './compose.model';

const MAX_SHOWN_SUGGESTION_COUNT = 5;

interface RecipientFieldProps {
  form: UseFormReturn<ComposeForm>;
  name: 'to' | 'cc' | 'bcc';
  label: string;
  autoFocus?: boolean;
  action?: ReactNode;
  /** The return key was pressed with nothing typed. */
  onDone: () => void;
}

export function RecipientField({
  form: { control, clearErrors },
  name,
  label,
  autoFocus,
  action,
  onDone,
}: RecipientFieldProps): ReactElement {
  const styles = useStyles();
  const dialogs = useDialogs();
  const { mail, contacts } = useSession();
  const inputRef = useRef<TextInput>(null);
  const { field, fieldState } = useController({ control, name });
  const { entries, text } = field.value;
  const suggestions = contacts.suggestAddresses(text, entries).slice(0, MAX_SHOWN_SUGGESTION_COUNT);

  function setValue(value: RecipientFieldValue): void {
    field.onChange(value);
    clearErrors(name);
  }

  function showEntryMenu(entry: string): void {
    const otherEntries = entries.filter((other) => other !== entry);
    const editEntry = (): void => {
      setValue({ entries: commitText({ entries: otherEntries, text }).entries, text: entry });
      inputRef.current?.focus();
    };
    dialogs.showActions(
      [
        { label: 'Edit', icon: Pencil, onPress: editEntry },
        {
          label: 'Remove',
          icon: X,
          isDestructive: true,
          onPress: () => setValue({ entries: otherEntries, text }),
        },
      ],
      { title: entry },
    );
  }

  function renderChip(entry: string): ReactElement {
    const { name: entryName, memberId } = mail.recipients.resolve(entry);
    const appearance = isValidAddress(entry)
      ? memberId !== null && ({ icon: Lock, iconColor: 'success' } as const)
      : ({ icon: CircleAlert, tone: 'danger' } as const);
    return <Chip key={entry} label={entryName} {...appearance} onPress={() => showEntryMenu(entry)} />;
  }

  return (
    <Stack style={styles.divider}>
      <Row align="flex-start" style={styles.field}>
        <Row style={styles.label}>
          <Text color="textTertiary" aria-hidden>
            {label}
          </Text>
        </Row>
        <Row wrap flex={1} style={styles.entries}>
          {entries.map(renderChip)}
          <Input
            ref={inputRef}
            aria-label={label}
            value={text}
            autoFocus={autoFocus}
            autoCapitalize="none"
            autoCorrect={false}
            autoComplete="off"
            keyboardType="email-address"
            returnKeyType="next"
            submitBehavior="submit"
            onChangeText={(nextText) => setValue(changeRecipientText(field.value, nextText))}
            onKeyPress={({ nativeEvent }) =>
              nativeEvent.key === 'Backspace' &&
              text === '' &&
              setValue({ entries: entries.slice(0, -1), text })
            }
            onSubmitEditing={() => (text.trim() === '' ? onDone() : setValue(commitText(field.value)))}
            // A partial name stays as text, because the tap that blurs the field may be on a suggestion.
            onBlur={() => isValidAddress(text) && setValue(commitText(field.value))}
            style={[styles.input, text !== '' && styles.inputWithText]}
          />
        </Row>
        {action}
      </Row>
      {fieldState.error && (
        <Stack paddingX="gutter" style={styles.error}>
          <FieldError message={fieldState.error.message} />
        </Stack>
      )}
      {suggestions.map(({ name: suggestedName, email, memberId }) => (
        <ListRow
          key={email}
          title={suggestedName}
          subtitle={email}
          leading={<Avatar name={suggestedName} size={36} />}
          indicator={
            memberId !== null && <Icon icon={Lock} size={16} color="success" label="End-to-end encrypted" />
          }
          onPress={() => setValue(commitText({ entries, text: email }))}
        />
      ))}
    </Stack>
  );
}

const useStyles = createStyles(({ colors }) => ({
  divider: { borderBottomWidth: 1, borderColor: colors.border },
  field: { paddingStart: spacing.gutter, paddingEnd: spacing.sm, paddingVertical: spacing.xs },
  label: { minWidth: 36, minHeight: sizes.touchTarget, paddingEnd: spacing.sm },
  entries: { columnGap: 6 },
  input: { flexGrow: 1, flexBasis: 8, width: 8, minHeight: sizes.touchTarget },
  inputWithText: { flexBasis: 180 },
  error: { paddingBottom: spacing.sm },
}));
