import { getContactName, type ContactFields } from '@waxwing/core/contacts/schema';
import {
  Avatar,
  Button,
  Card,
  CardRow,
  IconButton,
  Row,
  Section,
  Stack,
  Text,
  useDialogs,
  type IconComponent,
} from '@waxwing/ui';
import Copy from 'lucide-react-native/icons/copy';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useCopyText } from '../../hooks/useCopyText';
import { useHasMounted } from '../../hooks/useHasMounted';
import { useRunAction } from '../../hooks/useRunAction';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { getCallUrl } from './ContactDetailScreen.model';
import { RecentMail } from './RecentMail';

const AVATAR_SIZE = 88;

interface ValuesProps {
  values: readonly string[];
  icon: IconComponent;
  onChoose: (value: string) => void;
}

/** Asks which address or number to use when there are several. */
function ValueButton({
  label,
  values,
  icon,
  onChoose,
}: ValuesProps & { label: string }): ReactElement | null {
  const dialogs = useDialogs();
  const [firstValue] = values;
  if (firstValue === undefined) return null;
  const actions = values.map((value) => ({ label: value, icon, onPress: () => onChoose(value) }));
  const chooseValue = (): void =>
    values.length === 1 ? onChoose(firstValue) : dialogs.showActions(actions, { title: label });
  return (
    <Button label={label} icon={icon} variant="secondary" size="medium" isFlexible onPress={chooseValue} />
  );
}

function ValueSection({
  title,
  values,
  icon,
  onChoose,
}: ValuesProps & { title: string }): ReactElement | null {
  const copyText = useCopyText();
  if (values.length === 0) return null;

  return (
    <Section title={title}>
      <Card>
        {values.map((value) => (
          <CardRow
            key={value}
            label={value}
            icon={icon}
            onPress={() => onChoose(value)}
            action={
              <IconButton
                icon={Copy}
                label={`Copy ${value}`}
                iconSize={18}
                color="textSecondary"
                onPress={() => copyText(value)}
              />
            }
          />
        ))}
      </Card>
    </Section>
  );
}

/** The other member who has one of these addresses. */
function useChatMemberId(emails: readonly string[]): string | undefined {
  const { contacts, identity } = useSession();
  return useStore(
    contacts.addressIndex.store,
    () =>
      emails
        .flatMap(contacts.addressIndex.getGroup)
        .find(({ kind, id }) => kind === 'member' && id !== identity.memberId)?.id,
  );
}

export function ContactProfile({ contact }: { contact: ContactFields }): ReactElement {
  const { company, emails, phones, notes } = contact;
  const name = getContactName(contact);
  const navigation = useAppNavigation();
  const { links } = useServices();
  const runAction = useRunAction();
  const memberId = useChatMemberId(emails);
  const hasMounted = useHasMounted();
  const emailProps: ValuesProps = {
    values: emails,
    icon: Mail,
    onChoose: (email) => navigation.navigate('Compose', { to: [email] }),
  };
  const phoneProps: ValuesProps = {
    values: phones,
    icon: Phone,
    onChoose: (phone) => runAction(() => links.openUrl(getCallUrl(phone))),
  };

  return (
    <>
      <Stack align="center" gap="md">
        <Avatar name={name} size={AVATAR_SIZE} />
        <Stack gap="xxs">
          <Text role="heading" variant="heading" align="center">
            {name}
          </Text>
          {company !== '' && company !== name && (
            <Text color="textSecondary" align="center">
              {company}
            </Text>
          )}
        </Stack>
      </Stack>
      <Row gap="sm" stacksAtLargeText>
        <ValueButton label="Mail" {...emailProps} />
        {memberId && (
          <Button
            label="Chat"
            icon={MessageCircle}
            variant="secondary"
            size="medium"
            isFlexible
            onPress={() => navigation.navigate('Conversation', { memberId })}
          />
        )}
        <ValueButton label="Call" {...phoneProps} />
      </Row>
      <ValueSection title="Email" {...emailProps} />
      <ValueSection title="Phone" {...phoneProps} />
      {notes !== '' && (
        <Section title="Notes">
          <Card isPadded>
            <Text selectable>{notes}</Text>
          </Card>
        </Section>
      )}
      {hasMounted && <RecentMail addresses={emails} />}
    </>
  );
}
