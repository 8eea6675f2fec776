import type { ListRenderItemInfo } from '@shopify/flash-list';
import { ALL_ENTRIES_KEY, searchEntries, type AddressBookEntry } from '@waxwing/client/contacts/addressBook';
import {
  Avatar,
  Banner,
  EmptyState,
  FloatingButton,
  Header,
  IconButton,
  ListRow,
  Screen,
  SearchField,
  SectionTitle,
  sizes,
  Spinner,
  Stack,
  Tag,
  useDialogs,
} from '@waxwing/ui';
import BookUser from 'lucide-react-native/icons/book-user';
import Download from 'lucide-react-native/icons/download';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import Share from 'lucide-react-native/icons/share';
import { memo, useMemo, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { useNextTaskValue } from '../../hooks/useNextTaskValue';
import { useGroup } from '../../hooks/useRecords';
import { useSession } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/types';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { List } from '../shared/List';
import { ListState } from '../shared/ListState';
import { useContactFiles } from './useContactFiles';

const LIST_PADDING = { paddingBottom: sizes.floatingButtonClearance };
const NO_CONTACTS_MESSAGE = 'Add someone, or import a vCard or CSV file from your phone, Google or Outlook.';

interface EntryRowProps {
  entry: AddressBookEntry;
  startsSection: boolean;
}

// The first row of a section draws its title, so an edit never regroups the whole list.
const EntryRow = memo(function EntryRow({ entry, startsSection }: EntryRowProps): ReactElement {
  const navigation = useAppNavigation();
  const isCurrentMember = useSession().identity.memberId === entry.id;
  return (
    <>
      {startsSection && <SectionTitle title={entry.section} isInList />}
      <ListRow
        title={entry.name}
        subtitle={entry.detail}
        leading={<Avatar name={entry.name} />}
        trailing={entry.kind === 'member' && <Tag label={isCurrentMember ? 'You' : 'Workspace'} />}
        onPress={() => navigation.navigate('ContactDetail', { contactId: entry.id })}
      />
    </>
  );
});

export function ContactsScreen({ navigation }: ScreenProps<'Contacts'>): ReactElement {
  const { contacts } = useSession();
  const dialogs = useDialogs();
  const { chooseImportFile, shareVCard, isPending } = useContactFiles();
  const [query, setQuery] = useState('');
  const appliedQuery = useNextTaskValue(query);
  const entries = useGroup(contacts.entryIndex, ALL_ENTRIES_KEY);
  const matches = useMemo(() => searchEntries(entries, appliedQuery), [entries, appliedQuery]);
  const hasContacts = useStore(contacts.records.store, ({ records }) => records.size > 0);
  const isEmpty = !hasContacts && entries.length <= 1;
  const importAction = { label: 'Import contacts', onPress: chooseImportFile };

  function showMenu(): void {
    dialogs.showActions([
      { ...importAction, icon: Download, description: 'From a vCard or CSV file' },
      {
        label: 'Export contacts',
        icon: Share,
        description: 'As one vCard file',
        isDisabled: !hasContacts,
        onPress: () => shareVCard(),
      },
    ]);
  }

  function renderEntry({ item, index }: ListRenderItemInfo<AddressBookEntry>): ReactElement {
    return <EntryRow entry={item} startsSection={matches[index - 1]?.section !== item.section} />;
  }

  const importOffer = (
    <Stack padding="gutter">
      <ListState
        collection={contacts.records}
        isEmpty
        emptyState={
          <Banner
            icon={BookUser}
            title="Bring your contacts"
            message={NO_CONTACTS_MESSAGE}
            actions={[importAction]}
          />
        }
      />
    </Stack>
  );
  const menuButton = isPending ? (
    <Spinner label="Preparing the file" />
  ) : (
    <IconButton icon={Ellipsis} label="Import or export" onPress={showMenu} />
  );

  return (
    <Screen
      header={<Header title="Contacts" onBack={navigation.goBack} actions={menuButton} />}
      avoidsKeyboard
    >
      <ListState
        collection={contacts.records}
        isEmpty={isEmpty}
        emptyState={
          <EmptyState
            icon={BookUser}
            title="No contacts"
            message={NO_CONTACTS_MESSAGE}
            action={importAction}
          />
        }
      >
        <Stack paddingX="gutter" paddingY="xs">
          <SearchField placeholder="Search contacts" value={query} onChangeText={setQuery} />
        </Stack>
        {matches.length === 0 ? (
          <EmptyState
            icon={SearchX}
            title="No matches"
            message="Try another name, company, address or number."
          />
        ) : (
          <List
            data={matches}
            keyExtractor={({ id }) => id}
            renderItem={renderEntry}
            ListFooterComponent={hasContacts || query ? null : importOffer}
            contentContainerStyle={LIST_PADDING}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            maintainVisibleContentPosition={{ disabled: true }}
          />
        )}
      </ListState>
      <FloatingButton icon={Plus} label="New contact" onPress={() => navigation.navigate('ContactEditor')} />
    </Screen>
  );
}
