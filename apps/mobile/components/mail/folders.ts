import type { MoveTarget } from '@waxwing/client/mail/mailActions';
import type { MailScope } from '@waxwing/client/mail/threadIndex';
import type { MailFolder } from '@waxwing/core/mail/schema';
import type { IconComponent } from '@waxwing/ui';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Archive from 'lucide-react-native/icons/archive';
import File from 'lucide-react-native/icons/file';
import Inbox from 'lucide-react-native/icons/inbox';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import Send from 'lucide-react-native/icons/send';
import Trash from 'lucide-react-native/icons/trash-2';

export const FOLDERS: Record<MailFolder, { label: string; icon: IconComponent }> = {
  inbox: { label: 'Inbox', icon: Inbox },
  snoozed: { label: 'Snoozed', icon: AlarmClock },
  sent: { label: 'Sent', icon: Send },
  drafts: { label: 'Drafts', icon: File },
  archive: { label: 'Archive', icon: Archive },
  spam: { label: 'Spam', icon: OctagonAlert },
  trash: { label: 'Trash', icon: Trash },
};

const MOVE_TARGETS: MoveTarget[] = ['inbox', 'archive', 'spam', 'trash'];

export function getMoveTargets(folder: MailScope): MoveTarget[] {
  if (folder === 'drafts') return [];
  if (folder === 'sent') return ['archive', 'trash'];
  return MOVE_TARGETS.filter((target) => target !== folder);
}
