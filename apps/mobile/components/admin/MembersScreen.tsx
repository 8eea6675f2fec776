import { EmptyState, Header, IconButton, ListRow, Screen, SearchField, Stack } from '@waxwing/ui';
import SearchX from 'lucide-react-native/icons/search-x';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';
import { useMembers } from '../../hooks/useDirectory';
import type { ScreenProps } from '../../navigation/types';
import { List } from '../shared/List';
import { MemberAvatar } from '../shared/MemberAvatar';
import { searchMembers } from '../shared/searchMembers';
import { MemberTags } from './MemberTags';

export function MembersScreen({ navigation }: ScreenProps<'Members'>): ReactElement {
  const [query, setQuery] = useState('');
  const members = searchMembers(useMembers(), query);
  const inviteButton = (
    <IconButton icon={UserPlus} label="Invite by email" onPress={() => navigation.navigate('InviteMember')} />
  );
  return (
    <Screen
      avoidsKeyboard
      header={<Header title="Members" onBack={navigation.goBack} actions={inviteButton} />}
    >
      <Stack paddingX="gutter" paddingY="sm">
        <SearchField placeholder="Search members" value={query} onChangeText={setQuery} />
      </Stack>
      {members.length === 0 ? (
        <EmptyState icon={SearchX} title="No members found" message="Try another name or address." />
      ) : (
        <List
          data={members}
          keyExtractor={({ id }) => id}
          keyboardShouldPersistTaps="handled"
          renderItem={({ item }) => (
            <ListRow
              title={item.displayName}
              subtitle={item.email}
              leading={<MemberAvatar memberId={item.id} />}
              trailing={<MemberTags member={item} />}
              onPress={() => navigation.navigate('MemberAdmin', { memberId: item.id })}
            />
          )}
        />
      )}
    </Screen>
  );
}
