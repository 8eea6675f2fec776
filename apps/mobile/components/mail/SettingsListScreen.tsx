import {
  EmptyState,
  Header,
  IconButton,
  Screen,
  spacing,
  Stack,
  Text,
  type IconComponent,
} from '@waxwing/ui';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { SyncedCollection } from '../../hooks/useCollectionState';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { List } from '../shared/List';
import { ListState } from '../shared/ListState';

interface SettingsListScreenProps<Item> {
  title: string;
  /** The list's header, and the message of its empty state. */
  explanation: string;
  empty: { icon: IconComponent; title: string };
  addAction: { label: string; onPress: () => void };
  collection: SyncedCollection;
  items: readonly Item[];
  renderRow: (item: Item) => ReactElement;
}

/** The layout of the lists of labels, rules and blocked senders. */
export function SettingsListScreen<Item extends { id: string }>({
  title,
  explanation,
  empty,
  addAction,
  collection,
  items,
  renderRow,
}: SettingsListScreenProps<Item>): ReactElement {
  const navigation = useAppNavigation();
  const actions = items.length > 0 && <IconButton icon={Plus} {...addAction} />;
  return (
    <Screen header={<Header title={title} onBack={navigation.goBack} actions={actions} />}>
      <ListState
        collection={collection}
        isEmpty={items.length === 0}
        emptyState={<EmptyState {...empty} message={explanation} action={{ icon: Plus, ...addAction }} />}
      >
        <List
          data={items}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => renderRow(item)}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.list}
          ListHeaderComponent={
            <Stack paddingX="gutter" paddingY="sm">
              <Text variant="secondary" color="textTertiary">
                {explanation}
              </Text>
            </Stack>
          }
        />
      </ListState>
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { paddingBottom: spacing.lg } });
