import { Avatar, Card, CardRow, Row, ScrollScreen, Stack, Tag, Text, useIsLargeText } from '@waxwing/ui';
import type { Member } from '@waxwing/core/workspace/schema';
import Building from 'lucide-react-native/icons/building';
import Contact from 'lucide-react-native/icons/contact';
import ListChecks from 'lucide-react-native/icons/list-checks';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useCurrentMember, useWorkspace } from '../../hooks/useDirectory';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useContactsSummary } from '../contacts/useContactsSummary';
import { useNotesSummary } from '../notes/useNotesSummary';
import { HomeHeader } from '../shared/HomeHeader';
import { useTasksSummary } from '../tasks/useTasksSummary';

function Profile({ member }: { member: Member }): ReactElement {
  const isLargeText = useIsLargeText();
  const roleTag = member.role === 'admin' && <Tag label="Admin" />;
  return (
    <Row gap="lg">
      {!isLargeText && <Avatar name={member.displayName} size={60} />}
      <Stack flex={1}>
        <Text variant="heading">{member.displayName}</Text>
        <Text variant="secondary" color="textTertiary">
          {member.email}
        </Text>
        {isLargeText && <Row paddingY="xs">{roleTag}</Row>}
      </Stack>
      {!isLargeText && roleTag}
    </Row>
  );
}

export function MoreTab(): ReactElement {
  const { navigate } = useAppNavigation();
  const member = useCurrentMember();
  const workspace = useWorkspace();
  const contactsSummary = useContactsSummary();
  const notesSummary = useNotesSummary();
  const tasksSummary = useTasksSummary();
  return (
    <ScrollScreen header={<HomeHeader title="More" />}>
      {member && <Profile member={member} />}
      <Card>
        <CardRow
          icon={Contact}
          label="Contacts"
          value={contactsSummary}
          hasChevron
          onPress={() => navigate('Contacts')}
        />
        <CardRow
          icon={NotebookPen}
          label="Notes"
          value={notesSummary}
          hasChevron
          onPress={() => navigate('Notes')}
        />
        <CardRow
          icon={ListChecks}
          label="Tasks"
          value={tasksSummary}
          hasChevron
          onPress={() => navigate('Tasks')}
        />
      </Card>
      <Card>
        <CardRow icon={Settings} label="Settings" hasChevron onPress={() => navigate('Settings')} />
        {member?.role === 'admin' && (
          <CardRow
            icon={Building}
            label="Workspace admin"
            value={workspace?.name}
            hasChevron
            onPress={() => navigate('WorkspaceAdmin')}
          />
        )}
      </Card>
    </ScrollScreen>
  );
}
