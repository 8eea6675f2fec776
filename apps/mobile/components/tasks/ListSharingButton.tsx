import { getListMemberIds, type TaskList } from '@waxwing/core/tasks/schema';
import { Avatar, IconButton, ListRow, Sheet, Tag, useToast } from '@waxwing/ui';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useMembers } from '../../hooks/useDirectory';
import { useRunAction } from '../../hooks/useRunAction';
import { useSession } from '../../hooks/useSession';
import { MemberPicker } from '../shared/MemberPicker';

/** The owner chooses who sees the list. Everyone else sees who does. */
export function ListSharingButton({ list }: { list: TaskList }): ReactElement {
  const { tasks, identity } = useSession();
  const members = useMembers();
  const toast = useToast();
  const runAction = useRunAction();
  const [isOpen, setIsOpen] = useState(false);
  const isOwner = list.ownerId === identity.memberId;
  const sheetProps = { visible: isOpen, onClose: () => setIsOpen(false) };

  function shareList(memberIds: string[]): void {
    runAction(async () => {
      await tasks.shareList(list.id, memberIds);
      toast.show(memberIds.length === 0 ? 'Only you can see this list' : 'Sharing updated');
    });
  }

  return (
    <>
      <IconButton
        icon={Users}
        label={isOwner ? 'Share list' : 'People in this list'}
        onPress={() => setIsOpen(true)}
      />
      {isOwner ? (
        <MemberPicker
          {...sheetProps}
          title={`Share “${list.name}”`}
          allowsMultiple
          initialMemberIds={list.sharedWith}
          confirmLabel="Save"
          onConfirm={shareList}
        />
      ) : (
        <Sheet
          {...sheetProps}
          title="People in this list"
          message="Everyone here can add, change and delete tasks."
          isPadded={false}
        >
          {members
            .filter(({ id }) => getListMemberIds(list).includes(id))
            .map(({ id, displayName, email }) => (
              <ListRow
                key={id}
                title={displayName}
                subtitle={email}
                leading={<Avatar name={displayName} />}
                trailing={id === list.ownerId && <Tag label="Owner" />}
              />
            ))}
        </Sheet>
      )}
    </>
  );
}
