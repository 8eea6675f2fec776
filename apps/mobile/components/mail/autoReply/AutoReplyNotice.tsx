import { Banner, spacing } from '@waxwing/ui';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../../hooks/useFormatters';
import { useRunAction } from '../../../hooks/useRunAction';
import { useSession } from '../../../hooks/useSession';
import { useAutoReply } from './useAutoReply';

export function AutoReplyNotice(): ReactElement | null {
  const { autoReplies } = useSession().mail;
  const { autoReply, state } = useAutoReply();
  const { formatDate } = useFormatters();
  const runAction = useRunAction();
  if (autoReply === undefined || state !== 'active') return null;
  const { id, endAt } = autoReply;
  return (
    <Banner
      icon={TreePalm}
      message={endAt === null ? 'Auto-reply is on' : `Auto-reply is on until ${formatDate(endAt)}`}
      actions={[
        { label: 'Turn off', onPress: () => runAction(() => autoReplies.update(id, { isEnabled: false })) },
      ]}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.gutter, marginVertical: spacing.xs },
});
