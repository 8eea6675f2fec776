import type { ProgressOptions } from '../async';
import { exportData, type DataExport, type ExportKind } from './export/exportData';
import type { ExportContext } from './export/exporter';
import { createMailImports, type MailImports } from './mailImports';

export interface TransferFeature extends MailImports {
  /** Decrypts to temporary files. A failure leaves none. Throws `offline` for data that is not on the device. */
  exportData(kinds: readonly ExportKind[], options?: ProgressOptions): Promise<DataExport>;
}

export function createTransferFeature(context: ExportContext): TransferFeature {
  return {
    ...createMailImports(context),
    exportData: (kinds, options = {}) => exportData(context, kinds, options),
  };
}
