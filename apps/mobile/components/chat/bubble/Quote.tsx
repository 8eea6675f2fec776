import { Row, Stack, Text, useTheme, type ColorName } from '@waxwing/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRecord } from '../../../hooks/useRecords';
import { useSession } from '../../../hooks/useSession';
import { getMessagePreview } from '../chatText.model';
import { useMemberNames } from '../useMemberNames';
import type { ChatMessage } from '@waxwing/core/chat/schema';

interface QuoteProps {
  conversationId: string;
  messageId: string;
  /** The default is the quoted sender's name. */
  title?: string;
  color?: ColorName;
}

/** A reply holds only an id, so it cannot misquote, and it shows nothing to someone who joined later. */
export function useQuotedMessage(
  conversationId: string,
  messageId: string | null | undefined,
): ChatMessage | undefined {
  const message = useRecord(useSession().chat.messages, messageId);
  return message?.conversationId === conversationId ? message : undefined;
}

export function Quote({
  conversationId,
  messageId,
  title,
  color = 'textSecondary',
}: QuoteProps): ReactElement {
  const { colors } = useTheme();
  const { getName } = useMemberNames();
  const message = useQuotedMessage(conversationId, messageId);
  return (
    <Row gap="sm" align="stretch">
      <View style={[styles.bar, { backgroundColor: colors[color] }]} />
      <Stack style={styles.text}>
        {message && (
          <Text variant="secondary" weight="semibold" color={color} numberOfLines={1}>
            {title ?? getName(message.senderId)}
          </Text>
        )}
        <Text variant="secondary" color={color} numberOfLines={1}>
          {message ? getMessagePreview(message.content) : 'Original message not available'}
        </Text>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({ bar: { width: 2, borderRadius: 1 }, text: { flexShrink: 1 } });
