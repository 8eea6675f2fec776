import { Card, CardRow, FieldError, Section } from '@waxwing/ui';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useMembers } from '../../../hooks/useDirectory';
import { MemberAvatar } from '../../shared/MemberAvatar';
import { MemberPicker } from '../../shared/MemberPicker';

interface AliasMembersFieldProps {
  isGroup: boolean;
  value: string[];
  error: string | undefined;
  onChange: (memberIds: string[]) => void;
}

export function AliasMembersField({ isGroup, value, error, onChange }: AliasMembersFieldProps): ReactElement {
  const members = useMembers().filter(({ id }) => value.includes(id));
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const pickerTitle = isGroup ? 'Choose people' : 'Choose a person';

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  return (
    <Section title={isGroup ? 'Members' : 'Belongs to'}>
      <Card>
        {members.map(({ id, displayName, email }) => (
          <CardRow
            key={id}
            leading={<MemberAvatar memberId={id} size={36} />}
            label={displayName}
            description={email}
          />
        ))}
        <CardRow icon={UserPlus} label={pickerTitle} onPress={openPicker} />
      </Card>
      <FieldError message={error} />
      <MemberPicker
        visible={isPickerOpen}
        title={pickerTitle}
        allowsMultiple={isGroup}
        includesCurrentMember
        initialMemberIds={members.map(({ id }) => id)}
        onConfirm={onChange}
        onClose={() => setIsPickerOpen(false)}
      />
    </Section>
  );
}
