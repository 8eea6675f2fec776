import type { NoteList } from '@waxwing/client/notes/notesFeature';
import {
  Banner,
  EmptyState,
  FilterChips,
  FloatingButton,
  Header,
  Screen,
  SectionTitle,
  sizes,
  Stack,
} from '@waxwing/ui';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash-2';
import { useMemo, useState, type ReactElement } from 'react';
import { useGroup } from '../../hooks/useRecords';
import { useSession } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/types';
import { List } from '../shared/List';
import { ListState } from '../shared/ListState';
import { NoteRow } from './NoteRow';
import { buildNoteListItems } from './NotesScreen.model';
import { useNoteActions } from './useNoteActions';

const LIST_OPTIONS: { value: NoteList; label: string }[] = [
  { value: 'notes', label: 'All notes' },
  { value: 'trash', label: 'Trash' },
];

export function NotesScreen({ navigation }: ScreenProps<'Notes'>): ReactElement {
  const { notes } = useSession();
  const [list, setList] = useState<NoteList>('notes');
  const listedNotes = useGroup(notes.lists, list);
  const items = useMemo(() => buildNoteListItems(list, listedNotes), [list, listedNotes]);
  const actions = useNoteActions();
  const createNote = (): void => navigation.navigate('NoteEditor');

  const emptyState =
    list === 'trash' ? (
      <EmptyState icon={Trash} title="Trash is empty" message="Notes in Trash are deleted after 30 days." />
    ) : (
      <EmptyState
        icon={NotebookPen}
        title="No notes"
        message="Notes are encrypted on your device. Only you can read them."
        action={{ label: 'Write a note', icon: Plus, onPress: createNote }}
      />
    );
  const trashHeader = (
    <Stack paddingX="gutter" paddingY="sm">
      <Banner
        icon={Trash}
        message="Kept for 30 days"
        actions={[{ label: 'Empty Trash', onPress: () => actions.deletePermanently(listedNotes) }]}
      />
    </Stack>
  );

  return (
    <Screen header={<Header title="Notes" onBack={navigation.goBack} />}>
      <FilterChips options={LIST_OPTIONS} value={list} onChange={setList} />
      <ListState collection={notes.records} isEmpty={items.length === 0} emptyState={emptyState}>
        <List
          key={list}
          data={items}
          keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
          getItemType={(item) => typeof item}
          renderItem={({ item }) =>
            typeof item === 'string' ? (
              <SectionTitle title={item} isInList />
            ) : (
              <NoteRow note={item} actions={actions} />
            )
          }
          ListHeaderComponent={list === 'trash' ? trashHeader : null}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingBottom: sizes.floatingButtonClearance }}
        />
      </ListState>
      {list === 'notes' && <FloatingButton icon={Plus} label="New note" onPress={createNote} />}
    </Screen>
  );
}
