import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ImportPreview } from '@waxwing/client/calendar/importExport';
import type { LocalFile } from '@waxwing/client/services';
import { useToast } from '@waxwing/ui';
import { useEffect, useRef, useState } from 'react';
import { usePendingAction } from '../../hooks/useRunAction';
import { useSession } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { formatCount } from '../shared/text';

interface CalendarImport {
  preview: UseQueryResult<ImportPreview>;
  /** Of reading the file, and then of importing it. */
  progress: number;
  isImporting: boolean;
  startImport: (preview: ImportPreview) => void;
}

/** Leaving the screen cancels whichever step is running. */
export function useCalendarImport(file: LocalFile): CalendarImport {
  const { calendar, blobs } = useSession();
  const navigation = useAppNavigation();
  const toast = useToast();
  const { runAction, isPending } = usePendingAction();
  const [progress, setProgress] = useState(0);
  const importController = useRef<AbortController>(null);
  useEffect(() => () => importController.current?.abort(), []);

  const preview = useQuery({
    queryKey: ['calendarImport', file.uri],
    queryFn: ({ signal }) =>
      calendar
        .previewImport(file, { signal, onProgress: setProgress })
        .finally(() => blobs.discardPickedFiles([file])),
    staleTime: Infinity,
    gcTime: 0,
    structuralSharing: false,
  });

  async function importEvents({ events }: ImportPreview): Promise<void> {
    importController.current = new AbortController();
    setProgress(0);
    await calendar.importEvents(events, { signal: importController.current.signal, onProgress: setProgress });
    navigation.goBack();
    toast.show(`${formatCount(events.length, 'event')} imported`);
  }

  return {
    preview,
    progress,
    isImporting: isPending,
    startImport: (result) => runAction(() => importEvents(result)),
  };
}
