import { EmptyState, useToast, type ButtonAction } from '@waxwing/ui';
import Copy from 'lucide-react-native/icons/copy';
import TagIcon from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import type { ScrollViewProps } from 'react-native';
import { useCurrentMember } from '../../../hooks/useDirectory';
import { useRunAction } from '../../../hooks/useRunAction';
import { useServices } from '../../../hooks/useServices';
import { FOLDERS } from '../folders';
import { getEmptyMessage } from './mailList.model';
import type { MailList } from './useMailList';

interface EmptyFolderProps extends Pick<ScrollViewProps, 'refreshControl'> {
  list: MailList;
}

export function EmptyFolder({
  list: { folder, filter, setFilter },
  refreshControl,
}: EmptyFolderProps): ReactElement {
  const { copyText } = useServices();
  const ownAddress = useCurrentMember()?.email;
  const toast = useToast();
  const runAction = useRunAction();

  function getAction(): ButtonAction | undefined {
    if (filter !== 'all') return { label: 'Show all', onPress: () => setFilter('all') };
    if (folder !== 'inbox' || ownAddress === undefined) return undefined;
    return {
      label: 'Copy my address',
      icon: Copy,
      onPress: () => runAction(() => copyText(ownAddress).then(() => toast.show('Address copied'))),
    };
  }

  return (
    <EmptyState
      icon={folder === 'labelled' ? TagIcon : FOLDERS[folder].icon}
      title="No messages"
      message={getEmptyMessage(folder, filter, ownAddress)}
      action={getAction()}
      refreshControl={refreshControl}
    />
  );
}
