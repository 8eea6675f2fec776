import { ExportDataScreen } from '../../components/transfer/ExportDataScreen';
import { ImapImportScreen } from '../../components/transfer/ImapImportScreen';
import { ImportMailScreen } from '../../components/transfer/ImportMailScreen';
import type { FeatureRoutes } from '../types';

export type TransferParamList = {
  ImportMail: undefined;
  ImapImport: undefined;
  ExportData: undefined;
};

export const transferRoutes: FeatureRoutes<keyof TransferParamList> = {
  screens: {
    ImportMail: { component: ImportMailScreen },
    ImapImport: { component: ImapImportScreen, isModal: true },
    ExportData: { component: ExportDataScreen },
  },
};
