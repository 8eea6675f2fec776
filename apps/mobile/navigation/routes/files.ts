import type { FeatureRoutes } from '../types';

export type FilesParamList = {
  FileFolder: { folderId: string };
  FileViewer: { fileId: string };
};

export const filesRoutes: FeatureRoutes<keyof FilesParamList> = {
  screens: {},
};
