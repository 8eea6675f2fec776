import { Card, CardRow, EmptyState, Header, Screen, ScrollScreen, Section } from '@waxwing/ui';
import AtSign from 'lucide-react-native/icons/at-sign';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useCurrentMember, useMembers } from '../../hooks/useDirectory';
import type { ScreenProps } from '../../navigation/types';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useOperationQuery } from '../settings/useOperationQuery';
import { MemberAvatar } from '../shared/MemberAvatar';
import { DomainSection } from './DomainSection';
import { KeyResetRequest } from './KeyResetRequest';
import { MemberTags } from './MemberTags';
import { useStorageSummary } from './StorageScreen';

const MAX_LISTED_MEMBER_COUNT = 8;

function MembersSection(): ReactElement {
  const { navigate } = useAppNavigation();
  const members = useMembers();
  const isSolo = members.length === 1;
  return (
    <Section
      title="Members"
      footer={isSolo ? 'It is just you for now. Invite people whenever you are ready.' : undefined}
    >
      <Card>
        {members.slice(0, MAX_LISTED_MEMBER_COUNT).map((member) => (
          <CardRow
            key={member.id}
            leading={<MemberAvatar memberId={member.id} size={36} />}
            label={member.displayName}
            description={member.email}
            trailing={<MemberTags member={member} />}
            onPress={() => navigate('MemberAdmin', { memberId: member.id })}
          />
        ))}
        {members.length > MAX_LISTED_MEMBER_COUNT && (
          <CardRow
            icon={Users}
            label={`All ${members.length} members`}
            hasChevron
            onPress={() => navigate('Members')}
          />
        )}
        <CardRow icon={UserPlus} label="Invite by email" onPress={() => navigate('InviteMember')} />
      </Card>
    </Section>
  );
}

function AdminSections(): ReactElement {
  const { navigate } = useAppNavigation();
  const accounts = useOperationQuery('listMemberAccounts', {}).data?.accounts ?? [];
  const storageSummary = useStorageSummary();
  return (
    <>
      {accounts.map(
        ({ memberId, keyReset }) =>
          keyReset && <KeyResetRequest key={memberId} memberId={memberId} keyReset={keyReset} />,
      )}
      <MembersSection />
      <DomainSection />
      <Section title="Workspace">
        <Card>
          <CardRow
            icon={AtSign}
            label="Aliases and groups"
            hasChevron
            onPress={() => navigate('MailAliases')}
          />
          <CardRow
            icon={HardDrive}
            label="Storage"
            value={storageSummary}
            hasChevron
            onPress={() => navigate('WorkspaceStorage')}
          />
          <CardRow
            icon={ScrollText}
            label="Activity log"
            hasChevron
            onPress={() => navigate('ActivityLog')}
          />
        </Card>
      </Section>
    </>
  );
}

export function WorkspaceAdminScreen({ navigation }: ScreenProps<'WorkspaceAdmin'>): ReactElement {
  const header = <Header title="Workspace admin" onBack={navigation.goBack} />;
  if (useCurrentMember()?.role === 'member') {
    return (
      <Screen header={header}>
        <EmptyState
          icon={ShieldOff}
          title="For admins only"
          message="Ask an admin if you need something changed."
        />
      </Screen>
    );
  }
  return (
    <ScrollScreen header={header}>
      <AdminSections />
    </ScrollScreen>
  );
}
