import { getErrorCode, getErrorMessage } from '@waxwing/core/errors';
import { hasSenderWarning, type MailMessage } from '@waxwing/core/mail/schema';
import {
  Banner,
  createStyles,
  Icon,
  IconButton,
  IconTile,
  ListRow,
  Row,
  SkeletonRows,
  spacing,
  Stack,
  Tag,
  Text,
  Touchable,
  useIsLargeText,
} from '@waxwing/ui';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronsDownUp from 'lucide-react-native/icons/chevrons-down-up';
import CornerUpLeft from 'lucide-react-native/icons/corner-up-left';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Lock from 'lucide-react-native/icons/lock';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Pencil from 'lucide-react-native/icons/pencil';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useCopyText } from '../../../hooks/useCopyText';
import { useFormatters } from '../../../hooks/useFormatters';
import { useSession } from '../../../hooks/useSession';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { InvitationCard } from '../../calendar/InvitationCard';
import { getRecipientNames, getSenderName, NOT_SENT_LABEL, SENDER_WARNING_TITLE } from '../message.model';
import { BlockedSenderBanner } from '../blocks/BlockedSenderBanner';
import { SenderAvatar } from '../SenderAvatar';
import { useThreadActions } from '../useThreadActions';
import { AuthorKeyBanner } from './AuthorKeyBanner';
import { DeliveryBanner } from './DeliveryBanner';
import { MessageBody } from './MessageBody';
import { SenderWarningBanner } from './SenderWarningBanner';
import { describeProtection, getForeignReplyAddresses } from './thread.model';
import { useMailBody } from './useMailBody';
import { useMessageActions } from './useMessageActions';

interface MessageCardProps {
  message: MailMessage;
  isExpanded: boolean;
  /** Undefined for a thread's only message, which stays expanded. */
  onToggle: ((messageId: string) => void) | undefined;
  /** Closes the thread. */
  onLeave: () => void;
}

function MessageDetails({ message }: { message: MailMessage }): ReactElement {
  const { formatDateTime } = useFormatters();
  const copyText = useCopyText();
  const { fromAddr, to, cc, bcc, receivedAt } = message;
  const lines = {
    From: fromAddr,
    To: to.join(', '),
    Cc: cc.join(', '),
    Bcc: bcc.join(', '),
    Date: formatDateTime(receivedAt),
    Security: describeProtection(message),
  };
  return (
    <Banner
      message={
        <Stack gap="xs" flex={1}>
          {Object.entries(lines)
            .filter(([, value]) => value !== '')
            .map(([label, value]) => (
              <Text key={label} variant="secondary" onLongPress={() => copyText(value)}>
                <Text color="textSecondary">{label}: </Text>
                {value}
              </Text>
            ))}
        </Stack>
      }
    />
  );
}

function MessageHeader({ message, onToggle }: Pick<MessageCardProps, 'message' | 'onToggle'>): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { recipients } = useSession().mail;
  const { formatListTime } = useFormatters();
  const { replyActions, showMenu } = useMessageActions(message);
  const [areDetailsShown, setAreDetailsShown] = useState(false);
  const name = getSenderName(message);
  const recipientNames = getRecipientNames(message, (address) =>
    recipients.isOwnAddress(address) ? 'me' : recipients.resolve(address).name,
  );
  const time = (
    <Text variant="footnote" color="textTertiary" style={styles.time}>
      {formatListTime(message.receivedAt)}
    </Text>
  );
  return (
    <Stack gap="sm">
      <Row gap="md" align="flex-start">
        {!isLargeText && <SenderAvatar name={name} hasWarning={hasSenderWarning(message)} />}
        <Touchable
          aria-expanded={areDetailsShown}
          accessibilityHint="Shows the recipients and security details"
          onPress={() => setAreDetailsShown(!areDetailsShown)}
          style={styles.sender}
        >
          <Row gap="sm" justify="space-between">
            <Text weight="semibold">{name}</Text>
            {!isLargeText && time}
          </Row>
          {message.fromName !== '' && (
            <Text variant="footnote" color="textSecondary">
              {message.fromAddr}
            </Text>
          )}
          <Row gap="xs">
            {message.isEndToEndEncrypted && (
              <Icon
                icon={Lock}
                size={12}
                color="success"
                strokeWidth={2.25}
                label="End-to-end encrypted"
                isInline
              />
            )}
            <Text variant="footnote" color="textTertiary" numberOfLines={1}>
              To {recipientNames || 'undisclosed recipients'}
            </Text>
            <Icon icon={ChevronDown} size={14} color="textTertiary" isInline />
          </Row>
          {isLargeText && time}
        </Touchable>
        {onToggle && message.draft === null && (
          <IconButton
            icon={Ellipsis}
            color="textSecondary"
            label={`Actions for message from ${name}`}
            onPress={() =>
              showMenu([
                ...replyActions,
                { label: 'Collapse', icon: ChevronsDownUp, onPress: () => onToggle(message.id) },
              ])
            }
            style={styles.menuButton}
          />
        )}
      </Row>
      {areDetailsShown && <MessageDetails message={message} />}
    </Stack>
  );
}

function MessageContent({ message }: { message: MailMessage }): ReactElement {
  const styles = useStyles();
  const { data: body, error, refetch } = useMailBody(message);
  if (body) {
    const foreignAddresses = getForeignReplyAddresses(message, body);
    return (
      <>
        {foreignAddresses.length > 0 && (
          <Banner
            tone="warning"
            icon={CornerUpLeft}
            message={`Replies go to ${foreignAddresses.join(', ')}`}
          />
        )}
        {body.calendar && <InvitationCard message={message} calendar={body.calendar} />}
        <MessageBody message={message} body={body} />
      </>
    );
  }
  if (error === null) {
    return (
      <View style={styles.skeleton}>
        <SkeletonRows rowCount={2} hasAvatar={false} />
      </View>
    );
  }
  const explanation =
    getErrorCode(error) === 'offline'
      ? 'This message has not been downloaded yet. It opens when you are online.'
      : getErrorMessage(error);
  return <Banner message={explanation} actions={[{ label: 'Retry', onPress: () => void refetch() }]} />;
}

function ExpandedMessage({ message, onToggle, onLeave }: MessageCardProps): ReactElement {
  const { markAsSpam } = useThreadActions()(
    { folder: message.folder, threadIds: [message.threadId] },
    onLeave,
  );
  return (
    <Stack gap="md" paddingX="gutter" paddingY="md">
      {hasSenderWarning(message) && <SenderWarningBanner message={message} onMarkAsSpam={markAsSpam} />}
      <BlockedSenderBanner message={message} />
      <AuthorKeyBanner message={message} />
      <DeliveryBanner message={message} />
      <MessageHeader message={message} onToggle={onToggle} />
      <MessageContent message={message} />
    </Stack>
  );
}

function CollapsedMessage({ message, onToggle }: MessageCardProps): ReactElement {
  const { formatListTime } = useFormatters();
  const navigation = useAppNavigation();
  const { id, status, snippet, receivedAt, attachmentCount } = message;
  const isDraft = status === 'draft';
  const hasWarning = hasSenderWarning(message);
  const name = isDraft ? 'Draft' : getSenderName(message);
  const warningLabel = hasWarning ? SENDER_WARNING_TITLE : status === 'failed' && NOT_SENT_LABEL;
  return (
    <ListRow
      title={name}
      subtitle={snippet}
      meta={formatListTime(receivedAt)}
      leading={
        isDraft ? (
          <IconTile icon={Pencil} shape="circle" />
        ) : (
          <SenderAvatar name={name} hasWarning={hasWarning} />
        )
      }
      trailing={
        attachmentCount > 0 && (
          <Icon icon={Paperclip} size={15} color="textTertiary" label="Has attachments" isInline />
        )
      }
      onPress={() => (isDraft ? navigation.navigate('Compose', { draftId: id }) : onToggle?.(id))}
    >
      {warningLabel && <Tag tone="danger" icon={TriangleAlert} label={warningLabel} />}
    </ListRow>
  );
}

/** Only an expanded message reads its body and mounts a web view. */
export const MessageCard = memo(function MessageCard(props: MessageCardProps): ReactElement {
  const styles = useStyles();
  const { message, isExpanded, onToggle } = props;
  const showsBody = message.status !== 'draft' && (isExpanded || !onToggle);
  return (
    <View style={onToggle && styles.divider}>
      {showsBody ? <ExpandedMessage {...props} /> : <CollapsedMessage {...props} />}
    </View>
  );
});

const useStyles = createStyles(({ colors }) => ({
  divider: { borderBottomWidth: 1, borderColor: colors.border },
  sender: { flex: 1, gap: 1 },
  // The rows bring their own gutter.
  skeleton: { marginHorizontal: -spacing.gutter },
  time: { flexShrink: 0 },
  menuButton: { marginTop: -spacing.sm, marginHorizontal: -10 },
}));
