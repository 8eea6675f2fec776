import type { MoveTarget } from '@waxwing/client/mail/mailActions';
import { MAIL_FOLDERS, type MailFolder } from '@waxwing/core/mail/schema';
import type { IconComponent } from '@waxwing/ui';
import Archive from 'lucide-react-native/icons/archive';
import File from 'lucide-react-native/icons/file';
import Inbox from 'lucide-react-native/icons/inbox';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import Send from 'lucide-react-native/icons/send';
import Trash from 'lucide-react-native/icons/trash-2';

export const FOLDERS: Record<MailFolder, { label: string; icon: IconComponent }> = {
  inbox: { label: 'Inbox', icon: Inbox },
  sent: { label: 'Sent', icon: Send },
  drafts: { label: 'Drafts', icon: File },
  archive: { label: 'Archive', icon: Archive },
  spam: { label: 'Spam', icon: OctagonAlert },
  trash: { label: 'Trash', icon: Trash },
};

export function getMoveTargets(folder: MailFolder): MoveTarget[] {
  if (folder === 'drafts') return [];
  if (folder === 'sent') return ['archive', 'trash'];
  return MAIL_FOLDERS.filter((target): target is MoveTarget => ![folder, 'sent', 'drafts'].includes(target));
}
