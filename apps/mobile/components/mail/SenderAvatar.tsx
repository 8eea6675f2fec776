import { Avatar, IconTile } from '@waxwing/ui';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';

interface SenderAvatarProps {
  name: string;
  hasWarning: boolean;
  isSelected?: boolean;
}

/** A suspicious sender never gets the initials and the tint of the person they imitate. */
export function SenderAvatar({ name, hasWarning, isSelected }: SenderAvatarProps): ReactElement {
  if (hasWarning && !isSelected) return <IconTile icon={ShieldAlert} tone="danger" shape="circle" />;
  return <Avatar name={name} isSelected={isSelected} />;
}
