import { getListedAttachments } from '@waxwing/core/mail/body';
import { countTrackers, hasFoldableQuote, containsRemoteImage } from '@waxwing/core/mail/mailHtml';
import type { MailBody, MailMessage } from '@waxwing/core/mail/schema';
import { isForwardSubject } from '@waxwing/core/mail/threading';
import { Banner, Chip, Row, Stack, Tag, themes, useFontScale, useTheme, useToast } from '@waxwing/ui';
import EyeOff from 'lucide-react-native/icons/eye-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import TextQuote from 'lucide-react-native/icons/text-quote';
import { useMemo, useState, type ReactElement } from 'react';
import { useGroupSize } from '../../../hooks/useRecords';
import { useRunAction } from '../../../hooks/useRunAction';
import { useServices } from '../../../hooks/useServices';
import { useSession } from '../../../hooks/useSession';
import { AttachmentTile } from '../../blobs/AttachmentTile';
import { formatCount } from '../../shared/text';
import { getSenderName } from '../message.model';
import { buildMailDocument, hasOwnColors } from './mailDocument.model';
import { isSenderTrusted } from './thread.model';
import { useInlineImages } from './useMailBody';
import { useOpenMailLink } from './useOpenMailLink';

interface MessageBodyProps {
  message: MailMessage;
  body: MailBody;
}

function useRemoteImages(message: MailMessage): { areAllowed: boolean; loadImages: () => void } {
  const { senders } = useSession().mail;
  const toast = useToast();
  const runAction = useRunAction();
  const [areLoaded, setAreLoaded] = useState(false);
  const isSenderAllowed = useGroupSize(senders.imageSenders, message.fromAddr) > 0;
  const canAllowSender = isSenderTrusted(message);

  function loadImages(): void {
    setAreLoaded(true);
    if (!canAllowSender) return;
    const onPress = (): void => runAction(() => senders.setImagesAllowed(message.fromAddr, true));
    toast.show({
      message: `Always load images from ${message.fromAddr}?`,
      action: { label: 'Always', onPress },
    });
  }

  return { areAllowed: areLoaded || (isSenderAllowed && canAllowSender), loadImages };
}

export function MessageBody({ message, body }: MessageBodyProps): ReactElement {
  const { HtmlView } = useServices();
  const theme = useTheme();
  const fontScale = useFontScale();
  const { bodyHtml } = body;
  const remoteImages = useRemoteImages(message);
  const inlineImages = useInlineImages(message.id, body);
  const openLink = useOpenMailLink(message, bodyHtml);
  const [isQuoteShown, setIsQuoteShown] = useState(false);
  const [hasOriginalColors, setHasOriginalColors] = useState(false);

  const bodyProperties = useMemo(
    () => ({
      hasQuote: !isForwardSubject(message.subject) && hasFoldableQuote(bodyHtml),
      containsRemoteImage: containsRemoteImage(bodyHtml),
      hasOwnColors: hasOwnColors(bodyHtml),
      trackerCount: countTrackers(bodyHtml),
    }),
    [bodyHtml, message.subject],
  );
  const isDarkenable = theme.scheme === 'dark' && bodyProperties.hasOwnColors;

  const html = useMemo(() => {
    const { colors } = isDarkenable ? themes.light : theme;
    return buildMailDocument(bodyHtml, {
      areRemoteImagesAllowed: remoteImages.areAllowed,
      isQuoteFolded: bodyProperties.hasQuote && !isQuoteShown,
      isInverted: isDarkenable && !hasOriginalColors,
      inlineImages,
      fontScale,
      colors: {
        text: colors.textPrimary,
        quote: colors.textSecondary,
        link: colors.accent,
        border: colors.border,
        background: colors.background,
      },
    });
  }, [
    bodyHtml,
    remoteImages.areAllowed,
    bodyProperties,
    isQuoteShown,
    isDarkenable,
    hasOriginalColors,
    inlineImages,
    fontScale,
    theme,
  ]);

  return (
    <Stack gap="md">
      {bodyProperties.containsRemoteImage && !remoteImages.areAllowed && (
        <Banner
          icon={ImageOff}
          message="Remote images are hidden"
          actions={[{ label: 'Load images', onPress: remoteImages.loadImages }]}
        />
      )}
      {(bodyProperties.trackerCount > 0 || isDarkenable) && (
        <Row gap="sm" wrap>
          {isDarkenable && (
            <Chip
              icon={hasOriginalColors ? Moon : Sun}
              label={hasOriginalColors ? 'View in dark colours' : 'View original colours'}
              onPress={() => setHasOriginalColors(!hasOriginalColors)}
            />
          )}
          {bodyProperties.trackerCount > 0 && (
            <Tag
              icon={EyeOff}
              tone="success"
              label={`${formatCount(bodyProperties.trackerCount, 'tracker')} blocked`}
            />
          )}
        </Row>
      )}
      {bodyHtml !== '' && (
        <HtmlView html={html} label={`Message from ${getSenderName(message)}`} onLinkPress={openLink} />
      )}
      {bodyProperties.hasQuote && (
        <Row>
          <Chip
            icon={TextQuote}
            label={isQuoteShown ? 'Hide quoted text' : 'Show quoted text'}
            onPress={() => setIsQuoteShown(!isQuoteShown)}
          />
        </Row>
      )}
      {getListedAttachments(body.attachments).map((attachment) => (
        <AttachmentTile key={attachment.blob.blobId} attachment={attachment} />
      ))}
    </Stack>
  );
}
