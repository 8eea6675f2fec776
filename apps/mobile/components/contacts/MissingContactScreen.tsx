import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { useSession } from '../../hooks/useSession';
import { MissingRecordScreen } from '../shared/MissingRecordScreen';

export function MissingContactScreen(): ReactElement {
  return (
    <MissingRecordScreen
      collection={useSession().contacts.records}
      icon={UserX}
      title="Contact not found"
      message="It may have been deleted on another device."
    />
  );
}
