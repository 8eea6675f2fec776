import type { KeyStatus } from '@waxwing/client/keys/keyPins';
import { Tag } from '@waxwing/ui';
import Check from 'lucide-react-native/icons/check';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ComponentProps, ReactElement } from 'react';

const TAGS: Record<KeyStatus, ComponentProps<typeof Tag>> = {
  'not-joined': { label: 'Not joined' },
  unverified: { label: 'Not verified yet', tone: 'warning' },
  verified: { label: 'Verified', tone: 'success', icon: Check },
  changed: { label: 'Security key changed', tone: 'warning', icon: KeyRound },
};

export function KeyStatusTag({ status }: { status: KeyStatus }): ReactElement {
  return <Tag {...TAGS[status]} />;
}
