import { addressPatternSchema, isDomainPattern } from '@waxwing/core/mail/addressPattern';
import { IconButton, IconTile, ListRow, useDialogs, useToast } from '@waxwing/ui';
import AtSign from 'lucide-react-native/icons/at-sign';
import Ban from 'lucide-react-native/icons/ban';
import Globe from 'lucide-react-native/icons/globe';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useRecords } from '../../../hooks/useRecords';
import { useRunAction } from '../../../hooks/useRunAction';
import { useSession } from '../../../hooks/useSession';
import { EMAIL_INPUT_PROPS } from '../../shared/inputProps';
import { SettingsListScreen } from '../SettingsListScreen';
import { validateSender } from './blocks.model';

export function BlockedSendersScreen(): ReactElement {
  const { blocks } = useSession().mail;
  const dialogs = useDialogs();
  const toast = useToast();
  const runAction = useRunAction();
  const items = [...useRecords(blocks)].sort((first, second) => first.sender.localeCompare(second.sender));

  async function blockSender(): Promise<void> {
    const text = await dialogs.promptText({
      title: 'Block a sender',
      label: 'Address or domain',
      confirmLabel: 'Block',
      validate: validateSender,
      inputProps: { ...EMAIL_INPUT_PROPS, autoComplete: 'off' },
    });
    if (text !== undefined) await blocks.block([addressPatternSchema.parse(text)]);
  }

  async function unblockSender(sender: string): Promise<void> {
    await blocks.unblock([sender]);
    toast.show({ message: `Unblocked ${sender}`, onUndo: () => runAction(() => blocks.block([sender])) });
  }

  return (
    <SettingsListScreen
      title="Blocked senders"
      explanation="Mail from a blocked address or domain goes to Spam. The sender is not told."
      empty={{ icon: Ban, title: 'Nobody is blocked' }}
      addAction={{ label: 'Block a sender', onPress: () => runAction(blockSender) }}
      collection={blocks}
      items={items}
      renderRow={({ sender }) => (
        <ListRow
          title={sender}
          subtitle={isDomainPattern(sender) ? 'Everyone at this domain' : undefined}
          leading={<IconTile icon={isDomainPattern(sender) ? Globe : AtSign} size={36} />}
          action={
            <IconButton
              icon={X}
              iconSize={20}
              color="textSecondary"
              label={`Unblock ${sender}`}
              onPress={() => runAction(() => unblockSender(sender))}
            />
          }
        />
      )}
    />
  );
}
