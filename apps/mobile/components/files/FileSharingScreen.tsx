import { getAllowedReaderIds } from '@waxwing/core/files/readers';
import type { FileItem } from '@waxwing/core/files/schema';
import {
  BottomBar,
  Button,
  Card,
  CardRow,
  Header,
  IconButton,
  ScrollScreen,
  Section,
  useDialogs,
} from '@waxwing/ui';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import UserPlus from 'lucide-react-native/icons/user-plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { useMember } from '../../hooks/useDirectory';
import { useRecord } from '../../hooks/useRecords';
import { useRunAction } from '../../hooks/useRunAction';
import { useSession } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/types';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { MemberAvatar } from '../shared/MemberAvatar';
import { MemberPicker } from '../shared/MemberPicker';
import { MissingItemScreen } from './unavailableScreens';

const AVATAR_SIZE = 36;

function ReaderRow({ file, memberId }: { file: FileItem; memberId: string }): ReactElement {
  const { files, identity, keyring } = useSession();
  const navigation = useAppNavigation();
  const dialogs = useDialogs();
  const runAction = useRunAction();
  const name = useMember(memberId)?.displayName ?? 'Former member';
  const hasKeyChanged = useStore(
    keyring.pins.records.store,
    () => keyring.pins.getKeyStatus(memberId) === 'changed',
  );
  const sharedFolder = files.getAncestors(file).find(({ sharedWith }) => sharedWith.includes(memberId));
  const isRemovable = file.ownerId === identity.memberId && file.sharedWith.includes(memberId);

  function getDescription(): string {
    if (memberId === file.ownerId) return 'Owner';
    if (hasKeyChanged) return 'Security key changed';
    if (!file.readerIds.includes(memberId)) return 'Gets access when your changes sync';
    return sharedFolder ? `Can view through ${sharedFolder.name}` : 'Can view';
  }

  async function confirmUnshare(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: `Stop sharing with ${name}?`,
      message: sharedFolder
        ? `They keep access to ${file.name} while ${sharedFolder.name} is shared with them.`
        : `They lose access to ${file.name}. Copies that they saved or exported stay with them.`,
      confirmLabel: 'Stop sharing',
      isDestructive: true,
    });
    if (isConfirmed) await files.unshare(file.id, memberId);
  }

  return (
    <CardRow
      label={memberId === identity.memberId ? `${name} (you)` : name}
      description={getDescription()}
      leading={<MemberAvatar memberId={memberId} size={AVATAR_SIZE} />}
      action={
        <>
          {hasKeyChanged && (
            <IconButton
              icon={ShieldAlert}
              color="warning"
              label={`Review the security key of ${name}`}
              onPress={() => navigation.navigate('SafetyNumber', { memberId })}
            />
          )}
          {isRemovable && (
            <IconButton
              icon={X}
              iconSize={20}
              color="textSecondary"
              label={`Stop sharing with ${name}`}
              onPress={() => runAction(confirmUnshare)}
            />
          )}
        </>
      }
    />
  );
}

export function FileSharingScreen({ navigation, route }: ScreenProps<'FileSharing'>): ReactElement {
  const { files, identity } = useSession();
  const runAction = useRunAction();
  const file = useRecord(files.entries, route.params.fileId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  if (file === undefined) return <MissingItemScreen />;

  const isOwner = file.ownerId === identity.memberId;
  const readerIds = isOwner ? getAllowedReaderIds(file, files.getAncestors(file)) : file.readerIds;
  const footer =
    file.kind === 'folder'
      ? 'They can view everything in this folder, including what is added later. Only the owner can change it.'
      : 'They can view and export this file. Only the owner can change it.';
  return (
    <ScrollScreen
      header={<Header title="Sharing" subtitle={file.name} onBack={navigation.goBack} />}
      footer={
        isOwner && (
          <BottomBar stacksAtLargeText>
            <Button label="Add people" icon={UserPlus} isFlexible onPress={() => setIsPickerOpen(true)} />
          </BottomBar>
        )
      }
    >
      <Section title="People with access" footer={readerIds.length > 1 ? footer : 'Only you can see this.'}>
        <Card>
          {readerIds.map((memberId) => (
            <ReaderRow key={memberId} file={file} memberId={memberId} />
          ))}
        </Card>
      </Section>
      <MemberPicker
        visible={isPickerOpen}
        title="Share with"
        allowsMultiple
        confirmLabel="Share"
        excludedMemberIds={readerIds}
        onConfirm={(memberIds) => memberIds.length > 0 && runAction(() => files.share(file.id, memberIds))}
        onClose={() => setIsPickerOpen(false)}
      />
    </ScrollScreen>
  );
}
