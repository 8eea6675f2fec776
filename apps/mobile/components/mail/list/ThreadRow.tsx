import type { MailThread } from '@waxwing/client/mail/threadIndex';
import type { MailLabel } from '@waxwing/core/mail/labels';
import {
  createStyles,
  Icon,
  Row,
  spacing,
  Stack,
  SwipeableRow,
  Tag,
  Text,
  Touchable,
  useIsLargeText,
  type IconComponent,
  type Tone,
} from '@waxwing/ui';
import Clock from 'lucide-react-native/icons/clock';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Pencil from 'lucide-react-native/icons/pencil';
import Star from 'lucide-react-native/icons/star';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useFormatters } from '../../../hooks/useFormatters';
import { useServices } from '../../../hooks/useServices';
import { useSession } from '../../../hooks/useSession';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { FOLDERS } from '../folders';
import { LabelTags } from '../labels/LabelMarks';
import { useLabels } from '../labels/useLabels';
import { SenderAvatar } from '../SenderAvatar';
import { useThreadActions } from '../useThreadActions';
import { getThreadRowContent, type ThreadRowContent, type RowTag } from './mailList.model';

const TAG_APPEARANCES: Record<RowTag['kind'], { icon: IconComponent; tone: Tone; isTruncated?: boolean }> = {
  warning: { icon: TriangleAlert, tone: 'danger' },
  failed: { icon: TriangleAlert, tone: 'danger' },
  queued: { icon: Clock, tone: 'warning' },
  snoozed: { icon: FOLDERS.snoozed.icon, tone: 'warning' },
  draft: { icon: Pencil, tone: 'neutral' },
  attachment: { icon: Paperclip, tone: 'neutral', isTruncated: true },
};

interface RowTextProps {
  thread: MailThread;
  content: ThreadRowContent;
  labels: readonly MailLabel[];
}

function RowText({ thread, content, labels }: RowTextProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { isUnread, isStarred, messageCount } = thread;
  const time = (
    <Row gap="xs">
      {isStarred && <Icon icon={Star} size={14} color="warning" isFilled isInline />}
      <Text variant="footnote" color={isUnread && !isLargeText ? 'textPrimary' : 'textTertiary'}>
        {content.time}
      </Text>
    </Row>
  );
  return (
    <Stack flex={1} gap={1}>
      <Row gap="sm">
        {isUnread && isLargeText && <View style={styles.largeDot} />}
        <Row gap={6} flex={1}>
          <Text weight={isUnread ? 'semibold' : 'regular'} numberOfLines={isLargeText ? 2 : 1}>
            {content.name}
          </Text>
          {messageCount > 1 && (
            <Text variant="footnote" color="textTertiary" style={styles.count}>
              {messageCount}
            </Text>
          )}
        </Row>
        {!isLargeText && time}
      </Row>
      <Text variant="secondary" weight={isUnread ? 'medium' : 'regular'} numberOfLines={isLargeText ? 2 : 1}>
        {content.subject}
      </Text>
      {isLargeText && time}
      {!isLargeText && content.snippet !== '' && (
        <Text variant="secondary" color="textTertiary" numberOfLines={1}>
          {content.snippet}
        </Text>
      )}
      {content.tags.length + labels.length > 0 && (
        <Row gap="xs" wrap style={styles.tags}>
          {content.tags.map(({ kind, label }) => (
            <Tag key={kind} label={label} {...TAG_APPEARANCES[kind]} />
          ))}
          <LabelTags labels={labels} />
        </Row>
      )}
    </Stack>
  );
}

interface ThreadRowProps {
  thread: MailThread;
  /** Not shown: a new value renders the row's time again. */
  today: string;
  isSelected: boolean;
  isSelecting: boolean;
  onToggle: (threadId: string) => void;
}

export const ThreadRow = memo(function ThreadRow({
  thread,
  isSelected,
  isSelecting,
  onToggle,
}: ThreadRowProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { mail } = useSession();
  const { haptics } = useServices();
  const navigation = useAppNavigation();
  const { threadId, folder, latest, isUnread, hasWarning } = thread;
  const { primaryMove, deletion } = useThreadActions()({ folder, threadIds: [threadId] });
  const labels = useLabels(thread.labelIds);
  const content = getThreadRowContent(
    thread,
    labels.map(({ name }) => name),
    {
      ...useFormatters(),
      getName: (address) => mail.recipients.resolve(address).name,
    },
  );

  function openThread(): void {
    const drafts = mail.messagesByThread.getGroup(threadId).filter(({ status }) => status === 'draft');
    if (folder === 'drafts' && drafts.length === 1) navigation.navigate('Compose', { draftId: latest.id });
    else navigation.navigate('MailThread', { threadId, folder: folder === 'labelled' ? undefined : folder });
  }

  return (
    <SwipeableRow
      isDisabled={isSelecting}
      leftAction={{ label: 'Delete', icon: deletion.icon, tone: 'danger', onTrigger: deletion.onPress }}
      rightAction={
        primaryMove && {
          label: primaryMove.label,
          icon: primaryMove.icon,
          tone: 'success',
          onTrigger: primaryMove.onPress,
        }
      }
      onThreshold={haptics.playImpact}
    >
      <Touchable
        feedback="highlight"
        aria-label={content.accessibilityLabel}
        aria-selected={isSelecting ? isSelected : undefined}
        onPress={() => (isSelecting ? onToggle(threadId) : openThread())}
        onLongPress={() => onToggle(threadId)}
        style={[styles.row, isLargeText && styles.divider, isSelected && styles.selected]}
      >
        {isUnread && !isLargeText && <View style={styles.dot} />}
        {(!isLargeText || isSelected) && (
          <SenderAvatar name={content.avatarName} hasWarning={hasWarning} isSelected={isSelected} />
        )}
        <RowText thread={thread} content={content} labels={labels} />
      </Touchable>
    </SwipeableRow>
  );
});

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 10,
  },
  divider: { borderBottomWidth: 1, borderColor: colors.border },
  selected: { backgroundColor: colors.surface },
  dot: {
    position: 'absolute',
    start: 6,
    top: 28,
    width: 7,
    height: 7,
    borderRadius: 4,
    backgroundColor: colors.accent,
  },
  largeDot: { width: 12, height: 12, borderRadius: 6, backgroundColor: colors.accent },
  count: { flexShrink: 0 },
  tags: { paddingTop: spacing.xs },
}));
