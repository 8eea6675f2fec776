import { zodResolver } from '@hookform/resolvers/zod';
import { getDay } from '@waxwing/core/calendar/days';
import { isSeries } from '@waxwing/core/calendar/event';
import { createEventForm, eventFormSchema, type EventForm } from '@waxwing/core/calendar/eventForm';
import type { Occurrence } from '@waxwing/core/calendar/occurrences';
import { getEditScopes, type EditScope } from '@waxwing/core/calendar/seriesEdits';
import { useToast } from '@waxwing/ui';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { useFormatters } from '../../hooks/useFormatters';
import { usePendingAction } from '../../hooks/useRunAction';
import { useSession } from '../../hooks/useSession';
import type { RootParamList } from '../../navigation/types';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useUnsavedChangesGuard } from '../shared/useUnsavedChangesGuard';
import { getDefaultStart } from './CalendarTab.model';
import { createBlankForm } from './EventEditor.model';
import { useAttendeeInput, type AttendeeInput } from './useAttendeeInput';
import { useScopePrompt } from './useScopePrompt';

export type EditorParams = NonNullable<RootParamList['EventEditor']>;

export interface EventEditor {
  form: UseFormReturn<EventForm>;
  values: EventForm;
  /** Sets several fields, and shows at once whether the times still agree. */
  changeValues: (changes: Partial<EventForm>) => void;
  attendeeInput: AttendeeInput;
  save: () => void;
  isSaving: boolean;
}

export function useEventEditor(occurrence: Occurrence | undefined, params: EditorParams): EventEditor {
  const session = useSession();
  const { calendar, chat, services } = session;
  const navigation = useAppNavigation();
  const toast = useToast();
  const promptForScope = useScopePrompt();
  const { timeZone } = useFormatters().locale;
  const { runAction, isPending } = usePendingAction();
  const [defaultValues] = useState(() => {
    if (occurrence) return createEventForm(occurrence, timeZone);
    const now = services.clock.now();
    return createBlankForm(
      params.startAt ?? getDefaultStart(getDay(now, timeZone), now, timeZone),
      timeZone,
      params.prefill,
    );
  });
  const form = useForm<EventForm>({ resolver: zodResolver(eventFormSchema), defaultValues });
  const values = useWatch({ control: form.control }) as EventForm;

  function changeValues(changes: Partial<EventForm>): void {
    for (const [name, value] of Object.entries(changes))
      form.setValue(name as keyof EventForm, value, { shouldDirty: true });
    void form.trigger(['endAt', 'repeatUntilDay', 'attendees']);
  }

  const attendeeInput = useAttendeeInput(values.attendees, (attendees) => changeValues({ attendees }));
  const { isDirty } = form.formState;
  const { allowLeaving } = useUnsavedChangesGuard(isDirty || attendeeInput.text !== '');

  function finishSaving({ reminderMin }: EventForm): void {
    allowLeaving();
    if (reminderMin !== null)
      session.runInBackground('Requesting the notification permission', chat.push.requestPermission);
  }

  async function createEvent(input: EventForm): Promise<void> {
    const eventId = await calendar.createEvent(input, params.prefill?.source);
    finishSaving(input);
    navigation.goBack();
    toast.show({
      message: 'Event saved',
      action: { label: 'View', onPress: () => navigation.navigate('EventDetail', { eventId }) },
    });
  }

  async function editEvent(edited: Occurrence, input: EventForm, scope: EditScope): Promise<void> {
    const eventId = await calendar.editEvent(edited, input, scope);
    finishSaving(input);
    navigation.popTo('EventDetail', {
      eventId,
      originalStartAt: scope === 'this' ? edited.originalStartAt : input.startAt,
    });
  }

  function submitForm(input: EventForm): void {
    if (occurrence === undefined) return runAction(() => createEvent(input));
    if (JSON.stringify(input) === JSON.stringify(eventFormSchema.safeParse(defaultValues).data))
      return navigation.goBack();
    const scopes = getEditScopes(occurrence, input);
    const saveWithScope = (scope: EditScope): void => runAction(() => editEvent(occurrence, input, scope));
    if (!isSeries(occurrence.event)) return saveWithScope(scopes[0] ?? 'all');
    promptForScope({ title: 'Save changes to', scopes, onChoose: saveWithScope });
  }

  function save(): void {
    if (!attendeeInput.commitText()) return;
    Keyboard.dismiss();
    void form.handleSubmit(submitForm)();
  }

  return { form, values, changeValues, attendeeInput, save, isSaving: isPending };
}
