import type { Attachment } from '@waxwing/core/blobs/schema';
import { AttachmentViewerScreen } from '../../components/blobs/AttachmentViewerScreen';
import { FileFolderScreen } from '../../components/files/FileFolderScreen';
import { FileSharingScreen } from '../../components/files/FileSharingScreen';
import { FileViewerScreen } from '../../components/files/FileViewerScreen';
import type { FeatureRoutes } from '../types';

export type FilesParamList = {
  FileFolder: { folderId: string };
  FileViewer: { fileId: string; exportsOnOpen?: boolean };
  FileSharing: { fileId: string };
  AttachmentViewer: { attachment: Attachment; exportsOnOpen?: boolean };
};

// No screen has a path: a link must not be able to start a download or an export.
export const filesRoutes: FeatureRoutes<keyof FilesParamList> = {
  screens: {
    FileFolder: { component: FileFolderScreen },
    FileViewer: { component: FileViewerScreen },
    FileSharing: { component: FileSharingScreen },
    AttachmentViewer: { component: AttachmentViewerScreen },
  },
};
