import { zodResolver } from '@hookform/resolvers/zod';
import { groupFormSchema, type GroupForm } from '@waxwing/core/chat/group';
import { Button, Card, CardRow, FieldError, FormScreen, Header, IconButton, Section } from '@waxwing/ui';
import UserPlus from 'lucide-react-native/icons/user-plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { usePendingAction } from '../../../hooks/useRunAction';
import { useSession } from '../../../hooks/useSession';
import type { ScreenProps } from '../../../navigation/types';
import { FormTextField } from '../../shared/FormTextField';
import { MemberAvatar } from '../../shared/MemberAvatar';
import { MemberPicker } from '../../shared/MemberPicker';
import { useUnsavedChangesGuard } from '../../shared/useUnsavedChangesGuard';
import { useMemberNames } from '../useMemberNames';

const AVATAR_SIZE = 36;

export function NewGroupScreen({ navigation }: ScreenProps<'NewGroup'>): ReactElement {
  const { chat } = useSession();
  const { getName } = useMemberNames();
  const { runAction, isPending } = usePendingAction();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const { control, handleSubmit, formState } = useForm<GroupForm>({
    resolver: zodResolver(groupFormSchema),
    defaultValues: { title: '', memberIds: [] },
  });
  const {
    field: { value: memberIds, onChange: setMemberIds },
    fieldState: { error: membersError },
  } = useController({ control, name: 'memberIds' });
  const { allowLeaving } = useUnsavedChangesGuard(formState.isDirty);

  const createGroup = handleSubmit(async (form) => {
    const conversationId = await chat.createGroup(form);
    allowLeaving();
    navigation.replace('Conversation', { conversationId });
  });

  return (
    <FormScreen
      header={<Header title="New group" onClose={navigation.goBack} />}
      footer={<Button label="Create group" isLoading={isPending} onPress={() => runAction(createGroup)} />}
    >
      <FormTextField
        control={control}
        name="title"
        label="Group name"
        autoCapitalize="sentences"
        returnKeyType="done"
      />
      <Section
        title="Members"
        footer="Messages are end-to-end encrypted. The group’s name and members are not."
      >
        <Card>
          <CardRow label="Add people" icon={UserPlus} onPress={() => setIsPickerVisible(true)} />
          {memberIds.map((memberId) => (
            <CardRow
              key={memberId}
              label={getName(memberId)}
              leading={<MemberAvatar memberId={memberId} size={AVATAR_SIZE} />}
              action={
                <IconButton
                  icon={X}
                  iconSize={20}
                  label={`Remove ${getName(memberId)}`}
                  onPress={() => setMemberIds(memberIds.filter((id) => id !== memberId))}
                />
              }
            />
          ))}
        </Card>
        <FieldError message={membersError?.message} />
      </Section>
      <MemberPicker
        visible={isPickerVisible}
        title="Add people"
        allowsMultiple
        initialMemberIds={memberIds}
        onConfirm={setMemberIds}
        onClose={() => setIsPickerVisible(false)}
      />
    </FormScreen>
  );
}
