import { Card, CardRow, Header, ScrollScreen, Section, Stack, SwitchRow, Text } from '@waxwing/ui';
import Lock from 'lucide-react-native/icons/lock';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';
import { useMember } from '../../../hooks/useDirectory';
import { useRunAction } from '../../../hooks/useRunAction';
import { useSession } from '../../../hooks/useSession';
import type { ScreenProps } from '../../../navigation/types';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { MemberAvatar } from '../../shared/MemberAvatar';
import { MemberPicker } from '../../shared/MemberPicker';
import { formatCount } from '../../shared/text';
import { ConversationAvatar } from '../ConversationAvatar';
import { useConversation, type ConversationState } from '../useConversation';
import { useKeyStatus } from '../useKeyStatus';
import { useMemberNames } from '../useMemberNames';
import { KeyStatusTag } from './KeyStatusTag';
import { useGroupActions } from './useGroupActions';

const AVATAR_SIZE = 72;
const MEMBER_AVATAR_SIZE = 36;

function MemberRow({ memberId, onPress }: { memberId: string; onPress: () => void }): ReactElement {
  const { ownId, getName } = useMemberNames();
  const email = useMember(memberId)?.email;
  const status = useKeyStatus(memberId);
  const isOwn = memberId === ownId;
  return (
    <CardRow
      label={getName(memberId)}
      description={isOwn || status === 'unverified' ? email : <KeyStatusTag status={status} />}
      leading={<MemberAvatar memberId={memberId} size={MEMBER_AVATAR_SIZE} />}
      hasChevron={!isOwn}
      onPress={isOwn ? undefined : onPress}
    />
  );
}

function GroupSections({ conversation }: { conversation: ConversationState }): ReactElement {
  const { ownId, getName } = useMemberNames();
  const { renameGroup, addMembers, leaveGroup, showMemberMenu } = useGroupActions(conversation);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const otherIds = conversation.memberIds
    .filter((id) => id !== ownId)
    .sort((first, second) => getName(first).localeCompare(getName(second)));
  return (
    <>
      <Section
        title={formatCount(conversation.memberIds.length, 'member')}
        footer="Choose a member to compare safety numbers. People you add cannot read earlier messages."
      >
        <Card>
          <CardRow label="Add people" icon={UserPlus} onPress={() => setIsPickerVisible(true)} />
          {[ownId, ...otherIds].map((memberId) => (
            <MemberRow key={memberId} memberId={memberId} onPress={() => showMemberMenu(memberId)} />
          ))}
        </Card>
      </Section>
      <Card>
        <CardRow label="Rename group" icon={Pencil} onPress={renameGroup} />
        <CardRow label="Leave group" icon={LogOut} isDestructive onPress={leaveGroup} />
      </Card>
      <MemberPicker
        visible={isPickerVisible}
        title="Add people"
        allowsMultiple
        excludedMemberIds={conversation.memberIds}
        confirmLabel="Add"
        onConfirm={addMembers}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}

function SafetyNumberCard({ memberId }: { memberId: string }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Card>
      <CardRow
        label="Safety number"
        icon={Lock}
        trailing={<KeyStatusTag status={useKeyStatus(memberId)} />}
        hasChevron
        onPress={() => navigation.navigate('SafetyNumber', { memberId })}
      />
    </Card>
  );
}

export function ConversationInfoScreen({ navigation, route }: ScreenProps<'ConversationInfo'>): ReactElement {
  const { chat, identity } = useSession();
  const runAction = useRunAction();
  const conversation = useConversation(route.params.conversationId);
  const { id, peerId, title, isMuted, isStored, readOnlyReason } = conversation;
  const caption = useMember(peerId)?.email;

  return (
    <ScrollScreen
      header={<Header title={peerId === null ? 'Group info' : 'Chat info'} onBack={navigation.goBack} />}
    >
      <Stack gap="xs" align="center">
        <ConversationAvatar peerId={peerId} title={title} size={AVATAR_SIZE} />
        <Text variant="heading" align="center">
          {title}
        </Text>
        <Text variant="secondary" color="textTertiary" align="center">
          {readOnlyReason ?? caption ?? 'End-to-end encrypted'}
        </Text>
      </Stack>
      {isStored && (
        <Card>
          <SwitchRow
            label="Mute notifications"
            value={isMuted}
            onChange={(value) => runAction(() => chat.setMuted(id, value))}
          />
        </Card>
      )}
      {peerId === null && readOnlyReason === undefined && <GroupSections conversation={conversation} />}
      {peerId !== null && peerId !== identity.memberId && <SafetyNumberCard memberId={peerId} />}
    </ScrollScreen>
  );
}
