import { taskLimits } from '@waxwing/core/tasks/schema';
import { BottomBar, IconButton, PillField } from '@waxwing/ui';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useRunAction } from '../../hooks/useRunAction';
import { useUnsavedChangesGuard } from '../shared/useUnsavedChangesGuard';

const FIELD_STYLE = { flex: 1 };

/** Keeps the keyboard open, so that several tasks can be entered in a row. */
export function QuickAddField({ onAdd }: { onAdd: (title: string) => Promise<void> }): ReactElement {
  const runAction = useRunAction();
  const [title, setTitle] = useState('');
  const hasTitle = title.trim() !== '';
  useUnsavedChangesGuard(hasTitle);

  function submitTitle(): void {
    if (!hasTitle) return;
    setTitle('');
    runAction(() =>
      onAdd(title).catch((error: unknown) => {
        setTitle((typedSince) => `${title} ${typedSince}`.trim());
        throw error;
      }),
    );
  }

  return (
    <BottomBar hasDivider={false}>
      <PillField
        icon={Plus}
        placeholder="Add a task"
        value={title}
        onChangeText={setTitle}
        onSubmitEditing={submitTitle}
        maxLength={taskLimits.titleLength}
        returnKeyType="done"
        submitBehavior={hasTitle ? 'submit' : 'blurAndSubmit'}
        containerStyle={FIELD_STYLE}
      />
      {hasTitle && <IconButton icon={ArrowUp} label="Add" variant="primary" onPress={submitTitle} />}
    </BottomBar>
  );
}
