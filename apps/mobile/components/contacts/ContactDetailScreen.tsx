import { getContactName, type Contact } from '@waxwing/core/contacts/schema';
import type { Member } from '@waxwing/core/workspace/schema';
import { Card, CardRow, Header, IconButton, ScrollScreen, Text, useDialogs, useToast } from '@waxwing/ui';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useMember, useWorkspace } from '../../hooks/useDirectory';
import { useRecord } from '../../hooks/useRecords';
import { useRunAction } from '../../hooks/useRunAction';
import { useSession } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/types';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { ContactProfile } from './ContactProfile';
import { MissingContactScreen } from './MissingContactScreen';
import { useContactFiles } from './useContactFiles';

function MemberDetail({ member }: { member: Member }): ReactElement {
  const navigation = useAppNavigation();
  const company = useWorkspace()?.name ?? '';
  return (
    <ScrollScreen header={<Header onBack={navigation.goBack} />}>
      <ContactProfile
        contact={{ name: member.displayName, company, emails: [member.email], phones: [], notes: '' }}
      />
      <Text variant="footnote" color="textTertiary" align="center">
        People in your workspace appear in Contacts without being added.
      </Text>
    </ScrollScreen>
  );
}

function ContactDetail({ contact, onDelete }: { contact: Contact; onDelete: () => void }): ReactElement {
  const navigation = useAppNavigation();
  const { shareVCard } = useContactFiles();
  const actions = (
    <>
      <IconButton icon={Share} label="Share contact" onPress={() => shareVCard(contact)} />
      <IconButton
        icon={Pencil}
        label="Edit contact"
        onPress={() => navigation.navigate('ContactEditor', { contactId: contact.id })}
      />
    </>
  );
  return (
    <ScrollScreen header={<Header onBack={navigation.goBack} actions={actions} />}>
      <ContactProfile contact={contact} />
      <Card>
        <CardRow label="Delete contact" icon={Trash} isDestructive onPress={onDelete} />
      </Card>
    </ScrollScreen>
  );
}

export function ContactDetailScreen({ navigation, route }: ScreenProps<'ContactDetail'>): ReactElement {
  const { records } = useSession().contacts;
  const dialogs = useDialogs();
  const toast = useToast();
  const runAction = useRunAction();
  // Keeps the deleted contact rendered during the exit transition.
  const [deletedContact, setDeletedContact] = useState<Contact>();
  const contact = useRecord(records, route.params.contactId) ?? deletedContact;
  const member = useMember(route.params.contactId);

  async function deleteContact(target: Contact): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: `Delete ${getContactName(target)}?`,
      message: 'The contact is removed from all your devices. Your mail stays.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setDeletedContact(target);
    await records.remove(target.id);
    navigation.goBack();
    toast.show('Contact deleted');
  }

  if (contact)
    return <ContactDetail contact={contact} onDelete={() => runAction(() => deleteContact(contact))} />;
  return member?.status === 'active' ? <MemberDetail member={member} /> : <MissingContactScreen />;
}
