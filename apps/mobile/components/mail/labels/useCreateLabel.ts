import { getMessageForCode } from '@waxwing/core/errors';
import { chooseLabelColor, findLabelByName, labelFormSchema } from '@waxwing/core/mail/labels';
import { useDialogs } from '@waxwing/ui';
import { useSession } from '../../../hooks/useSession';

/** Returns a function that asks for a name, and resolves with the new label's id unless cancelled. */
export function useCreateLabel(): () => Promise<string | undefined> {
  const { labels } = useSession().mail;
  const dialogs = useDialogs();

  function validateName(name: string): string | undefined {
    if (findLabelByName(labels.getAll(), name)) return getMessageForCode('mail-label-exists');
    return labelFormSchema.shape.name.safeParse(name).error?.issues[0]?.message;
  }

  return async () => {
    const name = await dialogs.promptText({
      title: 'New label',
      label: 'Name',
      confirmLabel: 'Create',
      validate: validateName,
    });
    return name === undefined ? undefined : labels.save({ name, color: chooseLabelColor(labels.getAll()) });
  };
}
