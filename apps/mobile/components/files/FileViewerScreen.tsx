import type { FileEntry } from '@waxwing/client/files/fileTree';
import { Banner, IconButton, Stack } from '@waxwing/ui';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useCallback, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { useRecord } from '../../hooks/useRecords';
import { useSession } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/types';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { LoadFile } from '../blobs/useDecryptedFile';
import { Viewer } from '../blobs/Viewer';
import { MissingItemScreen, TrashedItemScreen } from './unavailableScreens';
import { useFileActions } from './useFileActions';

function FileContents({ file, exportsOnOpen }: { file: FileEntry; exportsOnOpen?: boolean }): ReactElement {
  const { files, keyring } = useSession();
  const navigation = useAppNavigation();
  const { showMenu, moveSheet } = useFileActions();
  const { id, authorId, authorKeyId } = file;
  const loadFile = useCallback<LoadFile>((options) => files.openFile(id, options), [files, id]);
  const hasKeyChanged = useStore(
    keyring.pins.records.store,
    () => keyring.pins.getPin(authorId) !== undefined && !keyring.pins.isKeyAccepted(authorId, authorKeyId),
  );
  return (
    <Viewer
      name={file.name}
      sizeBytes={file.sizeBytes}
      loadFile={loadFile}
      exportsOnOpen={exportsOnOpen}
      actions={
        <IconButton icon={Ellipsis} label="File actions" onPress={() => showMenu(file, { isOpen: true })} />
      }
    >
      {hasKeyChanged && (
        <Stack padding="gutter">
          <Banner
            tone="warning"
            icon={ShieldAlert}
            title="Security key changed"
            message="This file came from a key that you have not accepted. Check it before you trust the file."
            actions={[
              { label: 'Review', onPress: () => navigation.navigate('SafetyNumber', { memberId: authorId }) },
            ]}
          />
        </Stack>
      )}
      {moveSheet}
    </Viewer>
  );
}

export function FileViewerScreen({ route }: ScreenProps<'FileViewer'>): ReactElement {
  const { fileId, exportsOnOpen } = route.params;
  const file = useRecord(useSession().files.entries, fileId);
  if (file?.kind !== 'file') return <MissingItemScreen />;
  return file.isInTrash ? (
    <TrashedItemScreen file={file} />
  ) : (
    <FileContents file={file} exportsOnOpen={exportsOnOpen} />
  );
}
