import type { Member } from '@waxwing/core/workspace/schema';
import {
  Card,
  CardRow,
  EmptyState,
  Header,
  Screen,
  ScrollScreen,
  Section,
  Stack,
  SwitchRow,
  Text,
} from '@waxwing/ui';
import Send from 'lucide-react-native/icons/send';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactElement } from 'react';
import { useMember, useMembers } from '../../hooks/useDirectory';
import { useFormatters } from '../../hooks/useFormatters';
import { useSession } from '../../hooks/useSession';
import { useStorageUsage } from '../../hooks/useStorageUsage';
import type { ScreenProps } from '../../navigation/types';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { DeviceList } from '../settings/DeviceList';
import { QueryContent } from '../settings/QueryContent';
import { useAccountAction } from '../settings/useAccountAction';
import { useOperationQuery } from '../settings/useOperationQuery';
import { MemberAvatar } from '../shared/MemberAvatar';
import {
  buildCancellationConfirmation,
  buildRemovalConfirmation,
  buildRoleConfirmation,
} from './MemberAdminScreen.model';
import { MemberTags } from './MemberTags';

function AccountCard({ member }: { member: Member }): ReactElement {
  const { admin, identity } = useSession();
  const navigation = useAppNavigation();
  const { formatSize } = useFormatters();
  const { runAccountAction, isPending } = useAccountAction();
  const account = useOperationQuery('listMemberAccounts', {}).data?.accounts.find(
    ({ memberId }) => memberId === member.id,
  );
  const usedBytes = useStorageUsage().usedBytesByMember[member.id] ?? 0;
  const isLastAdmin = !useMembers().some(
    ({ id, role, status }) => id !== member.id && role === 'admin' && status === 'active',
  );
  const isSelf = member.id === identity.memberId;

  function changeRole(role: Member['role']): void {
    runAccountAction({
      confirmation: buildRoleConfirmation(member, role, isSelf),
      async run() {
        await admin.setMemberRole(member.id, role);
        if (isSelf) navigation.popToTop();
      },
      successMessage: 'Role changed',
    });
  }

  return (
    <Card>
      <SwitchRow
        label="Admin"
        description={
          isLastAdmin ? 'A workspace needs at least one admin' : 'Manages members and the mail domain'
        }
        value={member.role === 'admin'}
        isDisabled={isLastAdmin || isPending}
        onChange={(isAdmin) => changeRole(isAdmin ? 'admin' : 'member')}
      />
      {account && <CardRow label="Sign-in email" description={account.loginEmail} />}
      <CardRow label="Storage" value={formatSize(usedBytes)} />
    </Card>
  );
}

function InvitationActions({ member }: { member: Member }): ReactElement {
  const { admin, api } = useSession();
  const navigation = useAppNavigation();
  const { runAccountAction, isPending } = useAccountAction();

  const handleResend = (): void =>
    runAccountAction({
      run: () => api.callOperation('resendInvitation', { memberId: member.id }),
      successMessage: 'Invitation sent',
    });
  const handleCancel = (): void =>
    runAccountAction({
      confirmation: buildCancellationConfirmation(member),
      run: () => admin.cancelInvitation(member.id).then(() => navigation.goBack()),
      successMessage: 'Invitation cancelled',
    });

  return (
    <Card>
      <CardRow icon={Send} label="Resend invitation" isDisabled={isPending} onPress={handleResend} />
      <CardRow
        icon={UserMinus}
        label="Cancel invitation"
        isDestructive
        isDisabled={isPending}
        onPress={handleCancel}
      />
    </Card>
  );
}

function ActiveMemberActions({ member }: { member: Member }): ReactElement {
  const { admin, api, identity } = useSession();
  const navigation = useAppNavigation();
  const { runAccountAction, isPending } = useAccountAction();
  const memberId = member.id;
  const devicesQuery = useOperationQuery('listMemberDevices', { memberId });

  const handleRemove = (): void =>
    runAccountAction({
      confirmation: buildRemovalConfirmation(member),
      run: () => admin.removeMember(memberId).then(() => navigation.goBack()),
      successMessage: `${member.displayName} was removed`,
    });

  return (
    <>
      <Section
        title="Devices"
        footer="Revoke a device that was lost. Its owner can sign in on another with their passphrase."
      >
        <QueryContent query={devicesQuery}>
          {({ devices }) => (
            <DeviceList
              devices={devices}
              revokeDevice={(deviceId) => api.callOperation('revokeMemberDevice', { memberId, deviceId })}
            />
          )}
        </QueryContent>
      </Section>
      {memberId !== identity.memberId && (
        <Card>
          <CardRow
            icon={UserMinus}
            label="Remove from workspace"
            isDestructive
            isDisabled={isPending}
            onPress={handleRemove}
          />
        </Card>
      )}
    </>
  );
}

export function MemberAdminScreen({ navigation, route }: ScreenProps<'MemberAdmin'>): ReactElement {
  const member = useMember(route.params.memberId);
  const header = <Header title="Member" onBack={navigation.goBack} />;
  if (!member || member.status === 'removed') {
    return (
      <Screen header={header}>
        <EmptyState
          icon={UserMinus}
          title="No longer a member"
          message="This person is not in the workspace."
        />
      </Screen>
    );
  }
  return (
    <ScrollScreen header={header}>
      <Stack gap="sm" align="center">
        <MemberAvatar memberId={member.id} size={72} />
        <Stack style={{ alignSelf: 'stretch' }}>
          <Text role="heading" variant="heading" align="center">
            {member.displayName}
          </Text>
          <Text variant="secondary" color="textTertiary" align="center">
            {member.email}
          </Text>
        </Stack>
        <MemberTags member={member} />
      </Stack>
      <AccountCard member={member} />
      {member.status === 'invited' ? (
        <InvitationActions member={member} />
      ) : (
        <ActiveMemberActions member={member} />
      )}
    </ScrollScreen>
  );
}
