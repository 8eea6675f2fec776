import { getListMemberIds, type TaskEdit } from '@waxwing/core/tasks/schema';
import { Avatar, Card, CardRow, OptionSheet, type SheetOption } from '@waxwing/ui';
import List from 'lucide-react-native/icons/list';
import User from 'lucide-react-native/icons/user';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactElement } from 'react';
import { useMember, useMembers } from '../../hooks/useDirectory';
import { describeSharing } from './taskLabels';
import { useTaskLists } from './useTaskLists';

type Assignment = Pick<TaskEdit, 'listId' | 'assigneeId'>;

interface AssignmentFieldsProps {
  value: Assignment;
  onChange: (value: Assignment) => void;
}

/** Offers as assignees only the members who see the list. */
export function AssignmentFields({
  value: { listId, assigneeId },
  onChange,
}: AssignmentFieldsProps): ReactElement {
  const lists = useTaskLists();
  const members = useMembers();
  const assignee = useMember(assigneeId);
  const [openSheet, setOpenSheet] = useState<'list' | 'assignee' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const getMemberIds = (id: string): string[] =>
    lists.filter((list) => list.id === id).flatMap(getListMemberIds);

  const assigneeOptions: SheetOption<string | null>[] = [
    { value: null, label: 'Unassigned', icon: UserX },
    ...members
      .filter(({ id }) => getMemberIds(listId).includes(id))
      .map(({ id, displayName }) => ({
        value: id,
        label: displayName,
        leading: <Avatar name={displayName} size={24} />,
      })),
  ];

  function changeList(newListId: string): void {
    onChange({
      listId: newListId,
      assigneeId: getMemberIds(newListId).find((id) => id === assigneeId) ?? null,
    });
  }

  return (
    <>
      <Card>
        <CardRow
          label="List"
          icon={List}
          value={lists.find(({ id }) => id === listId)?.name ?? 'Choose a list'}
          hasChevron
          onPress={() => setOpenSheet('list')}
        />
        <CardRow
          label="Assignee"
          icon={User}
          value={assignee?.displayName ?? 'Unassigned'}
          hasChevron
          onPress={() => setOpenSheet('assignee')}
        />
      </Card>
      <OptionSheet
        visible={openSheet === 'list'}
        onClose={closeSheet}
        title="List"
        options={lists.map((list) => ({
          value: list.id,
          label: list.name,
          description: describeSharing(list),
        }))}
        value={listId}
        onChange={changeList}
      />
      <OptionSheet
        visible={openSheet === 'assignee'}
        onClose={closeSheet}
        title="Assignee"
        message="To assign someone else, use a list that is shared with them."
        options={assigneeOptions}
        value={assigneeId}
        onChange={(newAssigneeId) => onChange({ listId, assigneeId: newAssigneeId })}
      />
    </>
  );
}
