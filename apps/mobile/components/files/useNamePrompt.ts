import { getFileNameKey } from '@waxwing/core/files/fileName';
import { fileNameSchema, type FileItem } from '@waxwing/core/files/schema';
import { useDialogs } from '@waxwing/ui';
import { useSession } from '../../hooks/useSession';

interface NamePrompt {
  title: string;
  confirmLabel: string;
  parentId: string | null;
  /** The item that is being renamed. */
  file?: FileItem;
}

/** The function resolves with a name that no sibling has, or undefined when the user cancels. */
export function useNamePrompt(): (prompt: NamePrompt) => Promise<string | undefined> {
  const { files } = useSession();
  const dialogs = useDialogs();
  return ({ title, confirmLabel, parentId, file }) =>
    dialogs.promptText({
      title,
      confirmLabel,
      label: 'Name',
      initialValue: file?.name,
      validate(text) {
        const result = fileNameSchema.safeParse(text);
        if (!result.success) return result.error.issues[0]?.message;
        const isTaken = files.getNameKeys(parentId, file?.id).has(getFileNameKey(result.data));
        return isTaken ? 'Something here already has this name' : undefined;
      },
    });
}
