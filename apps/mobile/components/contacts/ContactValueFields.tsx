import type { ContactFormValues } from '@waxwing/core/contacts/contactForm';
import { contactLimits, type ContactFields } from '@waxwing/core/contacts/schema';
import { Button, IconButton, Row, Stack } from '@waxwing/ui';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useFieldArray, type Control } from 'react-hook-form';
import { FormTextField } from '../shared/FormTextField';

const FIELD_KINDS = {
  emails: { label: 'Email', addLabel: 'Add email', keyboardType: 'email-address' },
  phones: { label: 'Phone', addLabel: 'Add phone', keyboardType: 'phone-pad' },
} as const;

interface ContactValueFieldsProps {
  control: Control<ContactFormValues, unknown, ContactFields>;
  name: keyof typeof FIELD_KINDS;
}

export function ContactValueFields({ control, name }: ContactValueFieldsProps): ReactElement {
  const { label, addLabel, keyboardType } = FIELD_KINDS[name];
  const { fields, append, remove } = useFieldArray({ control, name });
  return (
    <Stack gap="sm">
      {fields.map((field, index) => {
        const rowLabel = index === 0 ? label : `${label} ${index + 1}`;
        return (
          <FormTextField
            key={field.id}
            control={control}
            name={`${name}.${index}.value`}
            label={rowLabel}
            keyboardType={keyboardType}
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            suffix={
              fields.length > 1 && (
                <IconButton
                  icon={X}
                  label={`Remove ${rowLabel}`}
                  iconSize={18}
                  color="textSecondary"
                  onPress={() => remove(index)}
                />
              )
            }
          />
        );
      })}
      {fields.length < contactLimits.valueCount && (
        <Row>
          <Button
            label={addLabel}
            icon={Plus}
            variant="plain"
            size="small"
            onPress={() => append({ value: '' })}
          />
        </Row>
      )}
    </Stack>
  );
}
