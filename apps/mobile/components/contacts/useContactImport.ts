import type { ProgressOptions } from '@waxwing/client/async';
import type { ImportPreview } from '@waxwing/client/contacts/importPreview';
import type { LocalFile } from '@waxwing/client/services';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { logUnexpectedError } from '../shared/logUnexpectedError';
import { getImportErrorMessage } from './ContactImportScreen.model';

export type ImportState =
  | { step: 'reading' | 'importing'; progress: number }
  | { step: 'preview' | 'done'; preview: ImportPreview }
  | { step: 'failed'; message: string };

interface ContactImport {
  state: ImportState;
  importContacts: (preview: ImportPreview) => void;
}

/** Reads `file` at once. Leaving the screen cancels the step in progress. */
export function useContactImport(file: LocalFile): ContactImport {
  const { contacts, blobs } = useSession();
  const { logger } = useServices();
  const [state, setState] = useState<ImportState>({ step: 'reading', progress: 0 });
  const controllerRef = useRef<AbortController>(null);

  const runStep = useCallback(
    (step: 'reading' | 'importing', run: (options: ProgressOptions) => Promise<ImportState>): void => {
      controllerRef.current?.abort();
      controllerRef.current = new AbortController();
      const { signal } = controllerRef.current;
      run({ signal, onProgress: (progress) => setState({ step, progress }) }).then(
        setState,
        (error: unknown) => {
          if (signal.aborted) return;
          logUnexpectedError(logger, `The contact import failed in step ${step}`, error);
          setState({ step: 'failed', message: getImportErrorMessage(error) });
        },
      );
    },
    [logger],
  );

  useEffect(() => {
    runStep('reading', async (options) => ({
      step: 'preview',
      preview: await contacts.previewImport(file, options).finally(() => blobs.discardPickedFiles([file])),
    }));
    return () => controllerRef.current?.abort();
  }, [contacts, blobs, file, runStep]);

  function importContacts(preview: ImportPreview): void {
    setState({ step: 'importing', progress: 0 });
    runStep('importing', async (options) => {
      await contacts.importContacts(preview.contacts, options);
      return { step: 'done', preview };
    });
  }

  return { state, importContacts };
}
