import { FAILED_LIST_KEY } from '@waxwing/client/mail/threadIndex';
import { Banner, spacing, useDialogs, useToast } from '@waxwing/ui';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useGroup } from '../../../hooks/useRecords';
import { useRunAction } from '../../../hooks/useRunAction';
import { useSession } from '../../../hooks/useSession';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { FOLDERS } from '../folders';
import type { MailListState } from './useMailList';

/** The action that empties Trash or Spam, or in the inbox a warning about mail that was not sent. */
export function FolderNotice({
  list: { folder, isFolderEmpty },
}: {
  list: MailListState;
}): ReactElement | null {
  const { mail } = useSession();
  const dialogs = useDialogs();
  const toast = useToast();
  const navigation = useAppNavigation();
  const runAction = useRunAction();
  const failedThreads = useGroup(mail.lists, FAILED_LIST_KEY);

  if (folder === 'inbox' && failedThreads[0]) {
    const { threadId, unsent } = failedThreads[0];
    return (
      <Banner
        tone="danger"
        icon={TriangleAlert}
        message={
          failedThreads.length === 1
            ? 'A message was not sent'
            : `${failedThreads.length} messages were not sent`
        }
        actions={[
          {
            label: 'View',
            onPress: () => navigation.navigate('MailThread', { threadId, messageId: unsent?.id }),
          },
        ]}
        style={styles.banner}
      />
    );
  }
  if (isFolderEmpty || (folder !== 'trash' && folder !== 'spam')) return null;

  const label = `Empty ${FOLDERS[folder].label}`;
  const emptyFolder = async (): Promise<void> => {
    const message = `Every message in ${FOLDERS[folder].label} is deleted on all your devices. This cannot be undone.`;
    const isConfirmed = await dialogs.confirm({
      title: `${label}?`,
      message,
      confirmLabel: 'Delete forever',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await mail.emptyFolder(folder);
    toast.show(`${FOLDERS[folder].label} emptied`);
  };
  return (
    <Banner
      message="Kept until you delete it"
      actions={[{ label, onPress: () => runAction(emptyFolder) }]}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.gutter, marginVertical: spacing.xs },
});
