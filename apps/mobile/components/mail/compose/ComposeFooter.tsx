import { isValidAddress } from '@waxwing/core/emailAddress';
import { getMessageForCode } from '@waxwing/core/errors';
import { getRecipientEntries, RECIPIENT_FIELD_NAMES } from '@waxwing/core/mail/composeForm';
import { Banner, createStyles, Icon, IconButton, Row, spacing, Stack, Text } from '@waxwing/ui';
import Clock from 'lucide-react-native/icons/clock';
import Folder from 'lucide-react-native/icons/folder';
import Image from 'lucide-react-native/icons/image';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useMember } from '../../../hooks/useDirectory';
import { useRunAction } from '../../../hooks/useRunAction';
import { useSession } from '../../../hooks/useSession';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useChangedKeyMemberId } from '../../chat/useKeyStatus';
import type { RichTextController } from '../../shared/RichTextEditor';
import { RichTextToolbar } from '../../shared/RichTextToolbar';
import { useFilePicker } from '../../shared/useFilePicker';
import { FutureTimeSheet } from '../FutureTimeSheet';
import { getScheduleOptions } from '../timeOptions.model';
import { describeEncryption } from './compose.model';
import type { Compose } from './useCompose';

/** The status stays above the keyboard, where each line of it hides a line of the message. */
const MAX_STATUS_SCALE = 1.4;

const FORMATS = ['bold', 'italic', 'unorderedList'] as const;

function ComposeStatus({ compose: { form, saveStatusText } }: { compose: Compose }): ReactElement {
  const styles = useStyles();
  const { mail } = useSession();
  const navigation = useAppNavigation();
  const addresses = useWatch({ control: form.control, name: RECIPIENT_FIELD_NAMES })
    .flatMap(getRecipientEntries)
    .filter(isValidAddress);
  const recipients = addresses.map(mail.recipients.resolve);
  const encryption = describeEncryption(recipients);
  const memberId = useChangedKeyMemberId(recipients.flatMap(({ readerIds }) => readerIds));
  const name = useMember(memberId)?.displayName;
  const color = encryption?.isEndToEnd ? 'success' : 'textSecondary';

  return (
    <Stack gap="sm" paddingX="gutter" paddingY="sm">
      {memberId && (
        <Banner
          tone="warning"
          icon={KeyRound}
          message={`${name}: ${getMessageForCode('key-changed')}`}
          actions={[{ label: 'Review', onPress: () => navigation.navigate('SafetyNumber', { memberId }) }]}
        />
      )}
      <Row wrap justify="space-between" style={styles.status}>
        <Row gap={6} style={styles.encryption}>
          {encryption && (
            <Icon
              icon={encryption.isEndToEnd ? Lock : LockOpen}
              size={14}
              color={color}
              strokeWidth={2}
              isInline
            />
          )}
          <Text variant="footnote" weight="medium" color={color} maxScale={MAX_STATUS_SCALE}>
            {encryption?.text}
          </Text>
        </Row>
        <Text variant="footnote" color="textTertiary" maxScale={MAX_STATUS_SCALE}>
          {saveStatusText}
        </Text>
      </Row>
    </Stack>
  );
}

export function ComposeFooter({
  compose,
  editor,
}: {
  compose: Compose;
  editor: RichTextController;
}): ReactElement {
  const styles = useStyles();
  const runAction = useRunAction();
  const { pickAndHandleFiles, showAttachSheet } = useFilePicker();
  const [isScheduling, setIsScheduling] = useState(false);
  const { openPicker, picker } = compose.filesAttacher;

  function attachPhotos(): Promise<void> {
    return pickAndHandleFiles('photos', { onPicked: compose.attachFiles });
  }

  function openSchedule(): void {
    Keyboard.dismiss();
    setIsScheduling(true);
  }

  const showSources = (): void =>
    showAttachSheet({
      onPicked: compose.attachFiles,
      extraActions: [{ label: 'Attach from Files', icon: Folder, onPress: openPicker }],
    });

  return (
    <>
      <ComposeStatus compose={compose} />
      <Row align="stretch">
        <Stack flex={1}>
          <RichTextToolbar
            controller={editor}
            formats={FORMATS}
            leading={
              <>
                <IconButton
                  icon={Paperclip}
                  iconSize={22}
                  label="Attach"
                  isDisabled={compose.isAttaching}
                  onPress={showSources}
                />
                <IconButton
                  icon={Image}
                  iconSize={22}
                  label="Attach photo"
                  isDisabled={compose.isAttaching}
                  onPress={() => runAction(attachPhotos)}
                />
              </>
            }
          />
        </Stack>
        <Row style={styles.schedule}>
          <IconButton
            icon={Clock}
            iconSize={22}
            label="Schedule send"
            isDisabled={compose.isAttaching}
            onPress={openSchedule}
          />
        </Row>
      </Row>
      <FutureTimeSheet
        title="Schedule send"
        fieldLabel="Send on"
        confirmLabel="Schedule"
        getOptions={getScheduleOptions}
        visible={isScheduling}
        onClose={() => setIsScheduling(false)}
        onChoose={compose.send}
      />
      {picker}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  status: { columnGap: spacing.md },
  encryption: { flexShrink: 1 },
  schedule: { borderTopWidth: 1, borderColor: colors.border, paddingEnd: spacing.sm },
}));
