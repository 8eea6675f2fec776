import type { FileEntry } from '@waxwing/client/files/fileTree';
import { EmptyState, Header, Screen } from '@waxwing/ui';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useRunAction } from '../../hooks/useRunAction';
import { useSession } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { NoAccessState } from '../blobs/Viewer';
import { ListState } from '../shared/ListState';

/** For a file or folder that this device does not have, or has yet to load. */
export function MissingItemScreen(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Screen header={<Header title="Files" onBack={navigation.goBack} />}>
      <ListState collection={useSession().files.records} isEmpty emptyState={<NoAccessState />} />
    </Screen>
  );
}

export function TrashedItemScreen({ file }: { file: FileEntry }): ReactElement {
  const { files, identity } = useSession();
  const navigation = useAppNavigation();
  const runAction = useRunAction();
  if (file.ownerId !== identity.memberId || file.listingKey === null) return <MissingItemScreen />;
  return (
    <Screen header={<Header title={file.name} onBack={navigation.goBack} />}>
      <EmptyState
        icon={Trash}
        title="In Trash"
        message="Restore it to open it again."
        action={{
          label: 'Restore',
          icon: RotateCcw,
          onPress: () => runAction(() => files.restore([file.id])),
        }}
      />
    </Screen>
  );
}
