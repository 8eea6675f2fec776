import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { encodeBase64 } from '@waxwing/core/encoding';
import type { MailBody, MailMessage } from '@waxwing/core/mail/schema';
import { useEffect } from 'react';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useSession } from '../../../hooks/useSession';

/** The device's storage is the cache, so decrypted content leaves memory with the screen that shows it. */
const LOCAL_QUERY_OPTIONS = { staleTime: Infinity, gcTime: 0 } as const;
const NO_IMAGES = {};

export function useMailBody({ id }: MailMessage): UseQueryResult<MailBody> {
  const { bodies } = useSession().mail;
  const queryClient = useQueryClient();
  // A body that was missing offline appears once the background fetch has stored it.
  useEffect(
    () =>
      bodies.subscribe((messageId, body) => {
        if (messageId === id) queryClient.setQueryData(['mailBody', id], body);
      }),
    [bodies, queryClient, id],
  );
  return useQuery({ queryKey: ['mailBody', id], queryFn: () => bodies.read(id), ...LOCAL_QUERY_OPTIONS });
}

/** `data:` URLs by content id. An image that cannot be loaded is left out, and the body shows its alt text. */
export function useInlineImages(messageId: string, { attachments }: MailBody): Record<string, string> {
  const { blobs } = useSession();
  const isOffline = useIsOffline();
  const images = attachments.filter(({ contentId }) => contentId !== null);

  async function loadImages(): Promise<Record<string, string>> {
    const results = await Promise.allSettled(
      images.map(async ({ contentId, mime, blob }) => [
        contentId,
        `data:${mime};base64,${encodeBase64(await blobs.downloadBytes(blob))}`,
      ]),
    );
    return Object.fromEntries(
      results.flatMap((result) => (result.status === 'fulfilled' ? [result.value] : [])),
    );
  }

  const { data } = useQuery({
    queryKey: ['mailInlineImages', messageId, isOffline],
    queryFn: loadImages,
    enabled: images.length > 0,
    placeholderData: (previous) => previous,
    ...LOCAL_QUERY_OPTIONS,
  });
  return data ?? NO_IMAGES;
}
