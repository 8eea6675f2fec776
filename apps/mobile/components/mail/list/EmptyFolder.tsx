import { EmptyState, type ButtonAction } from '@waxwing/ui';
import Copy from 'lucide-react-native/icons/copy';
import TagIcon from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import type { ScrollViewProps } from 'react-native';
import { useCopyText } from '../../../hooks/useCopyText';
import { useCurrentMember } from '../../../hooks/useDirectory';
import { FOLDERS } from '../folders';
import { getEmptyMessage } from './mailList.model';
import type { MailListState } from './useMailList';

interface EmptyFolderProps extends Pick<ScrollViewProps, 'refreshControl'> {
  list: MailListState;
}

export function EmptyFolder({
  list: { folder, filter, setFilter },
  refreshControl,
}: EmptyFolderProps): ReactElement {
  const copyText = useCopyText();
  const ownAddress = useCurrentMember()?.email;

  function getAction(): ButtonAction | undefined {
    if (filter !== 'all') return { label: 'Show all', onPress: () => setFilter('all') };
    if (folder !== 'inbox' || ownAddress === undefined) return undefined;
    return {
      label: 'Copy my address',
      icon: Copy,
      onPress: () => copyText(ownAddress, 'Address copied'),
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
