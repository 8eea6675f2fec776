import { EmptyState, Header, Screen, type IconComponent } from '@waxwing/ui';
import type { ReactElement } from 'react';
import type { SyncedCollection } from '../../hooks/useCollectionState';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { ListState } from './ListState';

interface MissingRecordScreenProps {
  collection: SyncedCollection;
  icon: IconComponent;
  title: string;
  message: string;
}

/** The fallback screen for a record that is loading, failed to load, or was deleted. */
export function MissingRecordScreen({ collection, ...emptyState }: MissingRecordScreenProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Screen header={<Header onBack={navigation.goBack} />}>
      <ListState collection={collection} isEmpty emptyState={<EmptyState {...emptyState} />} />
    </Screen>
  );
}
