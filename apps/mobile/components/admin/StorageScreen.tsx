import type { Member } from '@waxwing/core/workspace/schema';
import {
  Button,
  Card,
  Header,
  ListRow,
  ProgressBar,
  Row,
  Screen,
  SectionTitle,
  Stack,
  Text,
} from '@waxwing/ui';
import type { ReactElement } from 'react';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecords } from '../../hooks/useRecords';
import { useSession } from '../../hooks/useSession';
import { NEARLY_FULL_FRACTION, useStorageUsage } from '../../hooks/useStorageUsage';
import type { ScreenProps } from '../../navigation/types';
import { useAccountAction } from '../settings/useAccountAction';
import { List } from '../shared/List';
import { MemberAvatar } from '../shared/MemberAvatar';

interface MemberUsage {
  member: Member;
  usedBytes: number;
}

export function useStorageSummary(): string {
  const { formatSize } = useFormatters();
  const { usedBytes, quotaBytes } = useStorageUsage();
  return `${formatSize(usedBytes)} of ${formatSize(quotaBytes)}`;
}

function UsageRow({ member, usedBytes }: MemberUsage): ReactElement {
  const { api } = useSession();
  const { formatSize } = useFormatters();
  const { runAccountAction, isPending } = useAccountAction();
  const isRemoved = member.status === 'removed';

  const eraseData = (): void =>
    runAccountAction({
      confirmation: {
        title: `Erase the data of ${member.displayName}?`,
        message:
          'This frees the storage of their mail and files, which nobody can read. Their messages also disappear from every chat. It cannot be undone.',
        confirmLabel: 'Erase',
        isDestructive: true,
      },
      run: () => api.callOperation('eraseRemovedMember', { memberId: member.id }),
      successMessage: 'Their data is being erased',
    });

  return (
    <ListRow
      title={member.displayName}
      subtitle={isRemoved ? 'Removed' : member.email}
      meta={formatSize(usedBytes)}
      leading={<MemberAvatar memberId={member.id} />}
    >
      {isRemoved && (
        <Row paddingY="xs">
          <Button
            variant="secondary"
            size="small"
            label="Erase their data"
            isDestructive
            isLoading={isPending}
            onPress={eraseData}
          />
        </Row>
      )}
    </ListRow>
  );
}

export function StorageScreen({ navigation }: ScreenProps<'WorkspaceStorage'>): ReactElement {
  const summary = useStorageSummary();
  const { usedBytes, quotaBytes, usedBytesByMember } = useStorageUsage();
  const usedFraction = usedBytes / quotaBytes;
  const rows = useRecords(useSession().members)
    .map((member): MemberUsage => ({ member, usedBytes: usedBytesByMember[member.id] ?? 0 }))
    .filter((row) => row.member.status === 'active' || row.usedBytes > 0)
    .sort(
      (first, second) =>
        second.usedBytes - first.usedBytes ||
        first.member.displayName.localeCompare(second.member.displayName),
    );

  return (
    <Screen header={<Header title="Storage" onBack={navigation.goBack} />}>
      <List
        data={rows}
        keyExtractor={({ member }) => member.id}
        renderItem={({ item }) => <UsageRow {...item} />}
        ListHeaderComponent={
          <>
            <Stack paddingX="gutter" paddingY="sm">
              <Card isPadded>
                <Text variant="heading">{summary} used</Text>
                <ProgressBar
                  label="Storage used"
                  progress={usedFraction}
                  tone={usedFraction >= NEARLY_FULL_FRACTION ? 'danger' : 'neutral'}
                />
                <Text variant="secondary" color="textTertiary">
                  Files and attachments of every member, including the trash.
                </Text>
              </Card>
            </Stack>
            <SectionTitle title="By member" isInList />
          </>
        }
      />
    </Screen>
  );
}
