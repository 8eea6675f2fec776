import type { DataExport, ExportKind } from '@waxwing/client/transfer/export/exportData';
import { getErrorMessage } from '@waxwing/core/errors';
import { useEffect, useRef, useState } from 'react';
import { useSession } from '../../hooks/useSession';
import { logUnexpectedError } from '../shared/logUnexpectedError';

type ExportStep =
  | { step: 'choosing'; errorMessage?: string }
  | { step: 'exporting'; progress: number }
  | { step: 'ready'; result: DataExport };

interface DataExportFlow {
  state: ExportStep;
  startExport: (kinds: readonly ExportKind[]) => void;
  cancelExport: () => void;
}

/** Leaving the screen cancels the export and deletes its decrypted files. */
export function useDataExport(): DataExportFlow {
  const session = useSession();
  const [state, setState] = useState<ExportStep>({ step: 'choosing' });
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function runExport(kinds: readonly ExportKind[], signal: AbortSignal): Promise<void> {
    setState({ step: 'exporting', progress: 0 });
    try {
      const result = await session.transfer.exportData(kinds, {
        signal,
        onProgress: (progress) => setState({ step: 'exporting', progress }),
      });
      signal.addEventListener('abort', () => session.runInBackground('Removing an export', result.remove));
      setState({ step: 'ready', result });
    } catch (error) {
      if (signal.aborted) return;
      logUnexpectedError(session.services.logger, 'Exporting data failed', error);
      setState({ step: 'choosing', errorMessage: getErrorMessage(error) });
    }
  }

  return {
    state,
    startExport(kinds) {
      controllerRef.current?.abort();
      controllerRef.current = new AbortController();
      void runExport(kinds, controllerRef.current.signal);
    },
    cancelExport() {
      controllerRef.current?.abort();
      setState({ step: 'choosing' });
    },
  };
}
