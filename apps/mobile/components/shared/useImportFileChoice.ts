import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useFilePicker } from './useFilePicker';

/** Returns a function that asks for a file and opens `routeName` with it. */
export function useImportFileChoice(routeName: 'CalendarImport' | 'ContactImport'): () => Promise<void> {
  const navigation = useAppNavigation();
  const { pickFiles } = useFilePicker();
  return async () => {
    // No type filter: Android's file providers label .ics, vCard and CSV files inconsistently.
    const [file] = await pickFiles('files');
    if (file) navigation.navigate(routeName, { file });
  };
}
