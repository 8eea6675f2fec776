import { useToast } from '@waxwing/ui';
import { useRunAction } from './useRunAction';
import { useServices } from './useServices';

/** Returns a function that copies `text` to the clipboard and shows `successMessage` in a toast. */
export function useCopyText(): (text: string, successMessage?: string) => void {
  const { copyText } = useServices();
  const toast = useToast();
  const runAction = useRunAction();

  return (text, successMessage = 'Copied') =>
    runAction(async () => {
      await copyText(text);
      toast.show(successMessage);
    });
}
