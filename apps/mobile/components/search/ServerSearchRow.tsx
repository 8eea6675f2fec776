import { getErrorMessage } from '@waxwing/core/errors';
import { Card, CardRow, Spinner, Stack } from '@waxwing/ui';
import Cloud from 'lucide-react-native/icons/cloud';
import type { ReactElement } from 'react';
import { useFormatters } from '../../hooks/useFormatters';
import type { ServerSearch } from './useServerSearch';

export function ServerSearchRow({ status, cursor, error, request }: ServerSearch): ReactElement {
  const { formatDate } = useFormatters();
  const isPending = status === 'pending';
  const isFinished = status === 'success' && cursor === null;

  function getTexts(): { label: string; description: string } {
    if (isPending) return { label: 'Searching the server', description: 'Matching mail appears above.' };
    if (status === 'error') return { label: 'Try the server again', description: getErrorMessage(error) };
    if (isFinished) return { label: 'Searched the server', description: 'All matching mail is shown.' };
    if (cursor)
      return {
        label: 'Search older mail',
        description: `Searched back to ${formatDate(cursor.receivedAt)}.`,
      };
    return {
      label: 'Search mail on the server',
      description: 'Some mail is not on this device yet. Sends your search to check subjects and addresses.',
    };
  }

  return (
    <Stack padding="gutter">
      <Card>
        <CardRow
          {...getTexts()}
          icon={Cloud}
          indicator={isPending && <Spinner />}
          hasChevron={!isPending && !isFinished}
          onPress={isPending || isFinished ? undefined : request}
        />
      </Card>
    </Stack>
  );
}
