import type { Member } from '@waxwing/core/workspace/schema';
import { Avatar, Button, CheckMark, EmptyState, ListRow, SearchField, Sheet, Stack } from '@waxwing/ui';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useCurrentMember, useMembers } from '../../hooks/useDirectory';
import { useSession } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { List } from './List';
import { searchMembers } from './searchMembers';

interface MemberPickerProps {
  visible: boolean;
  title: string;
  /** Without it, a tap picks one member at once. */
  allowsMultiple?: boolean;
  initialMemberIds?: readonly string[];
  excludedMemberIds?: readonly string[];
  includesCurrentMember?: boolean;
  confirmLabel?: string;
  /** Called after `onClose`. */
  onConfirm: (memberIds: string[]) => void;
  onClose: () => void;
  /** Rows above the members, shown while the search field is empty. */
  children?: ReactNode;
}

function MemberList({
  allowsMultiple,
  initialMemberIds = [],
  excludedMemberIds = [],
  includesCurrentMember,
  confirmLabel = 'Done',
  onConfirm,
  onClose,
  children,
}: MemberPickerProps): ReactElement {
  const { memberId: currentMemberId } = useSession().identity;
  const navigation = useAppNavigation();
  const isAdmin = useCurrentMember()?.role === 'admin';
  const [query, setQuery] = useState('');
  const [selectedIds, setSelectedIds] = useState(() => [...initialMemberIds]);
  const candidates = useMembers().filter(
    ({ id }) => !excludedMemberIds.includes(id) && (includesCurrentMember || id !== currentMemberId),
  );
  const matches = searchMembers(candidates, query);

  function confirmSelection(memberIds: string[]): void {
    onClose();
    onConfirm(memberIds);
  }

  function inviteMember(): void {
    onClose();
    navigation.navigate('InviteMember');
  }

  function toggleMember(id: string): void {
    setSelectedIds((ids) => (ids.includes(id) ? ids.filter((otherId) => otherId !== id) : [...ids, id]));
  }

  function renderMember({ item: member }: { item: Member }): ReactElement {
    const isSelected = selectedIds.includes(member.id);
    // Nothing can be encrypted to a member who has no keys yet.
    const hasJoined = member.keyId !== null;
    return (
      <ListRow
        role={allowsMultiple ? 'checkbox' : 'radio'}
        aria-checked={isSelected}
        title={member.id === currentMemberId ? `${member.displayName} (you)` : member.displayName}
        subtitle={hasJoined ? member.email : 'Has not joined yet'}
        leading={<Avatar name={member.displayName} />}
        indicator={(allowsMultiple || isSelected) && <CheckMark isChecked={isSelected} />}
        isDisabled={!hasJoined && !isSelected}
        onPress={() => (allowsMultiple ? toggleMember(member.id) : confirmSelection([member.id]))}
      />
    );
  }

  if (candidates.length === 0) {
    return (
      <EmptyState
        icon={Users}
        title="Nobody else is here"
        message={
          isAdmin
            ? 'Invite a colleague to your workspace.'
            : 'An admin can invite more people to the workspace.'
        }
        action={isAdmin ? { label: 'Invite by email', onPress: inviteMember } : undefined}
      />
    );
  }
  return (
    <Stack flex={1} gap="sm">
      <Stack paddingX="gutter">
        <SearchField placeholder="Search people" value={query} onChangeText={setQuery} />
      </Stack>
      {query === '' && children}
      {matches.length === 0 ? (
        <EmptyState icon={Users} title="No matches" message="Try another name or address." />
      ) : (
        <List
          data={matches}
          keyExtractor={({ id }) => id}
          renderItem={renderMember}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
        />
      )}
      {allowsMultiple && (
        <Stack paddingX="gutter" paddingY="sm">
          <Button label={confirmLabel} onPress={() => confirmSelection(selectedIds)} />
        </Stack>
      )}
    </Stack>
  );
}

export function MemberPicker(props: MemberPickerProps): ReactElement {
  return (
    <Sheet visible={props.visible} title={props.title} onClose={props.onClose} isFullHeight isPadded={false}>
      <MemberList {...props} />
    </Sheet>
  );
}
