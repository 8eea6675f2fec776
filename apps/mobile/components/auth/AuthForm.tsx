import {
  Button,
  FieldError,
  FormScreen,
  Header,
  IconTile,
  Stack,
  Text,
  type IconComponent,
} from '@waxwing/ui';
import type { ReactElement, ReactNode } from 'react';

interface AuthFormProps {
  icon: IconComponent;
  title: string;
  message: ReactNode;
  onBack: () => void;
  submitLabel?: string;
  isDestructive?: boolean;
  submit: () => void;
  isSubmitting: boolean;
  submitError: string | undefined;
  children: ReactNode;
}

/** The layout of each step before Home, and of the account's forms in Settings. */
export function AuthForm({
  icon,
  title,
  message,
  onBack,
  submitLabel = 'Continue',
  isDestructive,
  submit,
  isSubmitting,
  submitError,
  children,
}: AuthFormProps): ReactElement {
  return (
    <FormScreen
      header={<Header onBack={onBack} />}
      footer={
        <Stack gap="sm">
          <FieldError message={submitError} />
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={submitLabel}
            isLoading={isSubmitting}
            onPress={submit}
          />
        </Stack>
      }
    >
      <IconTile icon={icon} />
      <Stack gap="sm">
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text color="textSecondary">{message}</Text>
      </Stack>
      {children}
    </FormScreen>
  );
}
