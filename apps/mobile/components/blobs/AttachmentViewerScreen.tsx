import { IconButton } from '@waxwing/ui';
import FolderDown from 'lucide-react-native/icons/folder-down';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/types';
import { useAttachmentActions } from './useAttachmentActions';
import { useAttachmentLoader } from './useAttachmentLoader';
import { Viewer } from './Viewer';

export function AttachmentViewerScreen({ route }: ScreenProps<'AttachmentViewer'>): ReactElement {
  const { attachment, exportsOnOpen } = route.params;
  const { saveToFiles } = useAttachmentActions();
  return (
    <Viewer
      name={attachment.name}
      sizeBytes={attachment.blob.sizeBytes}
      loadFile={useAttachmentLoader(attachment)}
      exportsOnOpen={exportsOnOpen}
      actions={<IconButton icon={FolderDown} label="Save to Files" onPress={() => saveToFiles(attachment)} />}
    />
  );
}
