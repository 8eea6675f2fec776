import type { FileEntry } from '@waxwing/client/files/fileTree';
import type { Attachment } from '@waxwing/core/blobs/schema';
import { useState, type ReactElement } from 'react';
import { usePendingAction } from '../../hooks/useRunAction';
import { useSession } from '../../hooks/useSession';
import { FilePickerSheet } from '../files/FilePickerSheet';

export interface FilesAttacher {
  openPicker: () => void;
  picker: ReactElement;
  /** A file was picked, and `onAttach` has not finished with it yet. */
  isPending: boolean;
}

/** Render `picker`. `onAttach` receives a copy that is already uploading under a new key. */
export function useAttachFromFiles(
  onAttach: (attachments: Attachment[]) => unknown,
  { maxBytes }: { maxBytes: number },
): FilesAttacher {
  const { files } = useSession();
  const { runAction, isPending } = usePendingAction();
  const [isOpen, setIsOpen] = useState(false);

  function attachFile({ id }: FileEntry): void {
    setIsOpen(false);
    runAction(async () => onAttach([await files.createAttachment(id)]));
  }

  return {
    isPending,
    openPicker: () => setIsOpen(true),
    picker: (
      <FilePickerSheet
        visible={isOpen}
        title="Attach from Files"
        onClose={() => setIsOpen(false)}
        onPickFile={attachFile}
        getDisabledReason={({ sizeBytes }) => (sizeBytes > maxBytes ? 'Too large to attach' : null)}
      />
    ),
  };
}
