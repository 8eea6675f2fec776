import type { Mutation } from '@waxwing/client/sync/mutation';
import {
  Button,
  EmptyState,
  Header,
  IconTile,
  ListRow,
  Row,
  Screen,
  Text,
  useDialogs,
  useToast,
} from '@waxwing/ui';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useRunAction } from '../../hooks/useRunAction';
import { useSession } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/types';
import { List } from '../shared/List';
import { getChangeStatus } from './UnsyncedChangesScreen.model';

function ChangeRow({ mutation }: { mutation: Mutation }): ReactElement {
  const { queue, replayer } = useSession().sync;
  const { formatListTime } = useFormatters();
  const dialogs = useDialogs();
  const toast = useToast();
  const runAction = useRunAction();
  const failure = useStore(replayer.store, ({ failures }) => failures[mutation.id]);
  const { text, isRefused } = getChangeStatus(failure, useIsOffline());

  async function discardChange(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: 'Discard this change?',
      message: `Your change to “${mutation.description}” will be lost.`,
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed && !(await queue.discard(mutation.id))) toast.show('This change is being synced');
  }

  return (
    <ListRow
      title={mutation.description}
      meta={formatListTime(mutation.createdAt)}
      leading={<IconTile icon={isRefused ? CircleAlert : Clock} tone={isRefused ? 'danger' : 'neutral'} />}
    >
      <Text variant="secondary" color={isRefused ? 'danger' : 'textTertiary'}>
        {text}
      </Text>
      {isRefused && (
        <Row gap="sm" paddingY="xs" wrap>
          <Button
            variant="secondary"
            size="small"
            label="Retry"
            onPress={() => replayer.retry(mutation.id)}
          />
          <Button
            variant="plain"
            size="small"
            label="Discard"
            isDestructive
            onPress={() => runAction(discardChange)}
          />
        </Row>
      )}
    </ListRow>
  );
}

export function UnsyncedChangesScreen({ navigation }: ScreenProps<'UnsyncedChanges'>): ReactElement {
  const { mutations } = useStore(useSession().sync.queue.store);
  return (
    <Screen header={<Header title="Unsynced changes" onBack={navigation.goBack} />}>
      {mutations.length === 0 ? (
        <EmptyState
          icon={CloudCheck}
          title="Everything is synced"
          message="Changes that you make offline wait here until they reach the server."
        />
      ) : (
        <List
          data={mutations}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <ChangeRow mutation={item} />}
        />
      )}
    </Screen>
  );
}
