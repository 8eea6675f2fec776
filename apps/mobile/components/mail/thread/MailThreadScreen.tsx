import type { MailFolder, MailMessage } from '@waxwing/core/mail/schema';
import {
  BottomBar,
  Button,
  Header,
  Icon,
  IconButton,
  Row,
  Screen,
  spacing,
  Stack,
  Text,
  useIsLargeText,
} from '@waxwing/ui';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import MailX from 'lucide-react-native/icons/mail-x';
import Star from 'lucide-react-native/icons/star';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useHasMounted } from '../../../hooks/useHasMounted';
import { useGroup } from '../../../hooks/useRecords';
import { useSession } from '../../../hooks/useSession';
import type { ScreenProps } from '../../../navigation/types';
import { List } from '../../shared/List';
import { MissingRecordScreen } from '../../shared/MissingRecordScreen';
import { getSubjectText } from '../message.model';
import { QuickRuleButton } from '../rules/QuickRuleButton';
import { useOrganizeSheets } from '../useOrganizeSheets';
import { useThreadActions, type ThreadAction } from '../useThreadActions';
import { MessageCard } from './MessageCard';
import { chooseFolder } from './thread.model';
import { ThreadTags } from './ThreadTags';
import { useMailThread, useShownMessages } from './useMailThread';
import { useMessageActions } from './useMessageActions';

const getMessageKey = ({ id }: MailMessage): string => id;
/** Showing the earlier messages moves the list down to reveal them. */
const NO_SCROLL_ANCHORING = { disabled: true };

function ReplyBar({ actions }: { actions: ThreadAction[] }): ReactElement {
  const isLargeText = useIsLargeText();
  // Three stacked buttons at large text would leave little room for the message.
  const [primary, ...others] = actions;
  if (isLargeText && primary) {
    return (
      <BottomBar>
        <Stack flex={1}>
          <Button variant="secondary" size="medium" {...primary} />
        </Stack>
        {others.map((action) => (
          <IconButton key={action.label} variant="secondary" {...action} />
        ))}
      </BottomBar>
    );
  }
  return (
    <BottomBar>
      {actions.map(({ label, icon, onPress }) => (
        <Button
          key={label}
          variant="secondary"
          size="medium"
          isFlexible
          label={label}
          icon={actions.length > 2 ? undefined : icon}
          onPress={onPress}
        />
      ))}
    </BottomBar>
  );
}

interface ThreadViewProps {
  folder: MailFolder;
  messages: readonly MailMessage[];
  /** The message that Reply answers. */
  newest: MailMessage;
  messageId: string | undefined;
  onBack: () => void;
}

function ThreadView({ folder, messages, newest, messageId, onBack }: ThreadViewProps): ReactElement {
  const { threadId } = newest;
  const { visibleMessages, foldedCount, isExpanded, toggleMessage, showFolded } = useMailThread(
    threadId,
    folder,
    messages,
    messageId,
  );
  const { primaryMove, deletion, getMenuActions } = useThreadActions()(
    { folder, threadIds: [threadId] },
    onBack,
  );
  const { replyActions, showMenu } = useMessageActions(newest);
  const organize = useOrganizeSheets({ folder, threadIds: [threadId] }, onBack);
  const lastReceived = messages.filter(({ status }) => status === 'received').at(-1);
  const isStarred = messages.some(({ starred }) => starred);
  const hasSeveralMessages = messages.length > 1;
  const hasMounted = useHasMounted();

  const renderMessage = useCallback(
    ({ item }: { item: MailMessage }) => (
      // The key keeps a recycled cell from showing another message's images as loaded.
      <MessageCard
        key={item.id}
        message={item}
        isExpanded={isExpanded(item.id)}
        onToggle={hasSeveralMessages ? toggleMessage : undefined}
        onLeave={onBack}
      />
    ),
    [isExpanded, toggleMessage, hasSeveralMessages, onBack],
  );

  const actions = (
    <>
      {lastReceived && folder !== 'spam' && <QuickRuleButton message={lastReceived} />}
      {primaryMove && <IconButton {...primaryMove} />}
      <IconButton {...deletion} />
      <IconButton
        icon={Ellipsis}
        label="More actions"
        onPress={() => showMenu([...organize.menuActions, ...getMenuActions({ isUnread: false, isStarred })])}
      />
    </>
  );
  return (
    <Screen
      header={<Header onBack={onBack} actions={actions} />}
      footer={newest.draft === null && <ReplyBar actions={replyActions} />}
    >
      {hasMounted && (
        <List
          data={visibleMessages}
          keyExtractor={getMessageKey}
          renderItem={renderMessage}
          maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
          contentContainerStyle={styles.list}
          ListHeaderComponent={
            <Stack gap="md" paddingX="gutter" style={styles.heading}>
              <Row gap="sm">
                <Text role="heading" variant="heading" selectable>
                  {getSubjectText(messages[0] ?? newest)}
                </Text>
                {isStarred && (
                  <Icon icon={Star} size={18} color="warning" label="Starred" isFilled isInline />
                )}
              </Row>
              <ThreadTags messages={messages} onEditLabels={organize.openLabels} />
              {foldedCount > 0 && (
                <Button
                  variant="secondary"
                  size="small"
                  label={`Show ${foldedCount} earlier messages`}
                  onPress={showFolded}
                />
              )}
            </Stack>
          }
        />
      )}
      {organize.sheets}
    </Screen>
  );
}

export function MailThreadScreen({ route, navigation }: ScreenProps<'MailThread'>): ReactElement {
  const { threadId, messageId } = route.params;
  const { mail } = useSession();
  const allMessages = useGroup(mail.messagesByThread, threadId);
  const [fixedFolder, setFixedFolder] = useState(route.params.folder);
  const folder = fixedFolder ?? chooseFolder(allMessages, messageId);
  // Otherwise the screen would follow the thread into Trash while it closes.
  if (fixedFolder === undefined && allMessages.length > 0) setFixedFolder(folder);

  const messages = useShownMessages(threadId, folder);
  const newest = messages.filter(({ draft }) => draft === null).at(-1) ?? messages.at(-1);
  if (newest)
    return (
      <ThreadView
        key={`${threadId}/${messageId}`}
        {...{ folder, messages, newest, messageId }}
        onBack={navigation.goBack}
      />
    );
  return (
    <MissingRecordScreen
      collection={mail.messages}
      icon={MailX}
      title="Message not found"
      message="It was moved or deleted."
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: spacing.lg },
  heading: { paddingTop: spacing.xs },
});
