import type { EditScope } from '@waxwing/core/calendar/seriesEdits';
import { useDialogs } from '@waxwing/ui';

const SCOPE_LABELS: Record<EditScope, string> = {
  this: 'This event',
  following: 'This and following events',
  all: 'All events',
};

interface ScopePrompt {
  title: string;
  message?: string;
  scopes: EditScope[];
  isDestructive?: boolean;
  onChoose: (scope: EditScope) => void;
}

/** Asks which part of a series a change is for. */
export function useScopePrompt(): (prompt: ScopePrompt) => void {
  const dialogs = useDialogs();
  return ({ scopes, isDestructive, onChoose, ...heading }) =>
    dialogs.showActions(
      scopes.map((scope) => ({ label: SCOPE_LABELS[scope], isDestructive, onPress: () => onChoose(scope) })),
      heading,
    );
}
