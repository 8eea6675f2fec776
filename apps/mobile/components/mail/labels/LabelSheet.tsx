import type { ThreadSelection } from '@waxwing/client/mail/mailEditor';
import { getLabelIds, getShownMessages } from '@waxwing/client/mail/threadIndex';
import { getErrorMessage } from '@waxwing/core/errors';
import type { MailLabel } from '@waxwing/core/mail/labels';
import { Button, CheckMark, FieldError, Sheet, SheetRow, Stack } from '@waxwing/ui';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { useRunAction } from '../../../hooks/useRunAction';
import { useSession } from '../../../hooks/useSession';
import { LabelIcon } from './LabelMarks';
import { useCreateLabel } from './useCreateLabel';
import { useLabels } from './useLabels';

interface LabelRowProps {
  label: MailLabel;
  selection: ThreadSelection;
  onError: (error: unknown) => void;
}

/** Checked when every selected thread has the label. */
function LabelRow({ label, selection, onError }: LabelRowProps): ReactElement {
  const { mail } = useSession();
  const isChecked = useStore(mail.messagesByThread.store, () =>
    selection.threadIds.every((threadId) =>
      getLabelIds(getShownMessages(mail.messagesByThread.getGroup(threadId), selection.folder)).includes(
        label.id,
      ),
    ),
  );
  return (
    <SheetRow
      role="checkbox"
      aria-checked={isChecked}
      label={label.name}
      leading={<LabelIcon label={label} />}
      trailing={<CheckMark isChecked={isChecked} shape="square" />}
      onPress={() => void mail.setThreadsLabel(selection, label.id, !isChecked).catch(onError)}
    />
  );
}

interface LabelSheetProps {
  visible: boolean;
  selection: ThreadSelection;
  onClose: () => void;
}

/** Each tap takes effect at once. */
export function LabelSheet({ visible, selection, onClose }: LabelSheetProps): ReactElement {
  const { mail } = useSession();
  const labels = useLabels();
  const createLabel = useCreateLabel();
  const runAction = useRunAction();
  const [errorMessage, setErrorMessage] = useState<string>();

  function closeSheet(): void {
    setErrorMessage(undefined);
    onClose();
  }

  async function applyNewLabel(): Promise<void> {
    closeSheet();
    const labelId = await createLabel();
    if (labelId !== undefined) await mail.setThreadsLabel(selection, labelId, true);
  }

  return (
    <Sheet
      visible={visible}
      onClose={closeSheet}
      title="Labels"
      message={labels.length === 0 ? 'Labels gather mail across your folders.' : undefined}
      isPadded={false}
    >
      {labels.map((label) => (
        <LabelRow
          key={label.id}
          label={label}
          selection={selection}
          onError={(error) => setErrorMessage(getErrorMessage(error))}
        />
      ))}
      <SheetRow icon={Plus} label="New label" onPress={() => runAction(applyNewLabel)} />
      <Stack gap="sm" paddingX="gutter" paddingY="sm">
        <FieldError message={errorMessage} />
        <Button label="Done" onPress={closeSheet} />
      </Stack>
    </Sheet>
  );
}
