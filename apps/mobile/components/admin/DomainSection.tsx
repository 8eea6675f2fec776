import { useQuery } from '@tanstack/react-query';
import type { CheckedRecord, DomainStatus } from '@waxwing/core/admin/schema';
import { Banner, Button, Card, CardRow, IconButton, Row, Section, Stack, Tag, Text } from '@waxwing/ui';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Globe from 'lucide-react-native/icons/globe';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { useCopyText } from '../../hooks/useCopyText';
import { useMembers, useWorkspace } from '../../hooks/useDirectory';
import { useSession } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { QueryContent } from '../settings/QueryContent';
import { ACCOUNT_QUERY_KEY } from '../settings/useOperationQuery';
import {
  getDomainNote,
  getRecordInstruction,
  hasMxBlockers,
  RECORD_TEXTS,
  STATUS_TAGS,
} from './DomainSection.model';

function RecordInstruction({ record, domain }: { record: CheckedRecord; domain: string }): ReactElement {
  const copyText = useCopyText();
  const { instruction, value } = getRecordInstruction(record, domain);
  // A DKIM key fills a screen, and is copied rather than read.
  const previewLineCount = record.purpose === 'dkim' ? 3 : undefined;

  return (
    <Stack gap="sm" paddingX="lg" paddingY="md">
      <Row gap="sm">
        <Stack flex={1} gap="xxs">
          <Text variant="secondary" color="textTertiary" selectable>
            {instruction}
          </Text>
          <Text variant="secondary" weight="medium" selectable numberOfLines={previewLineCount}>
            {value}
          </Text>
        </Stack>
        <IconButton
          icon={Copy}
          iconSize={22}
          label={`Copy the ${RECORD_TEXTS[record.purpose].label} record`}
          onPress={() => copyText(value)}
        />
      </Row>
      {record.foundValues.length > 0 && (
        <Stack gap="xxs">
          <Text variant="secondary" color="textTertiary">
            Found instead
          </Text>
          <Text variant="secondary" color="danger" selectable numberOfLines={previewLineCount}>
            {record.foundValues.join('\n')}
          </Text>
        </Stack>
      )}
    </Stack>
  );
}

function MemberNames({ title, memberIds }: { title: string; memberIds: string[] }): ReactElement | null {
  const names = useMembers()
    .filter(({ id }) => memberIds.includes(id))
    .map(({ displayName }) => displayName);
  if (names.length === 0) return null;
  return (
    <Text variant="secondary">
      {title} <Text weight="semibold">{names.join(', ')}</Text>
    </Text>
  );
}

function MxInstruction({ record, status }: { record: CheckedRecord; status: DomainStatus }): ReactElement {
  const [isRevealed, setIsRevealed] = useState(false);
  if (isRevealed || !hasMxBlockers(status))
    return <RecordInstruction record={record} domain={status.domain} />;
  return (
    <Stack padding="sm">
      <Banner
        tone="warning"
        icon={TriangleAlert}
        title="Before you move your mail"
        actions={[{ label: 'Show the MX record anyway', onPress: () => setIsRevealed(true) }]}
      >
        <MemberNames
          title={`These people get their sign-in codes at ${status.domain}, and must change their sign-in email first:`}
          memberIds={status.memberIdsWithLoginOnDomain}
        />
        <MemberNames
          title="These people have not joined yet, so their mail waits until they do:"
          memberIds={status.memberIdsWithoutKeys}
        />
      </Banner>
    </Stack>
  );
}

function RecordsCard({ status }: { status: DomainStatus }): ReactElement {
  return (
    <Card>
      {status.records.flatMap((record) => {
        const { purpose } = record;
        const isVerified = record.status === 'verified';
        const tag = <Tag {...STATUS_TAGS[record.status]} icon={isVerified ? Check : TriangleAlert} />;
        const row = <CardRow key={purpose} {...RECORD_TEXTS[purpose]} trailing={tag} />;
        if (isVerified || status.state === 'default') return [row];
        const key = `${purpose}-instruction`;
        return [
          row,
          purpose === 'mx' ? (
            <MxInstruction key={key} record={record} status={status} />
          ) : (
            <RecordInstruction key={key} record={record} domain={status.domain} />
          ),
        ];
      })}
    </Card>
  );
}

export function DomainSection(): ReactElement {
  const { admin } = useSession();
  const { navigate } = useAppNavigation();
  const currentDomain = useWorkspace()?.mailDomain ?? '';
  const query = useQuery({
    queryKey: [ACCOUNT_QUERY_KEY, 'checkMailDomain'],
    queryFn: admin.checkMailDomain,
  });
  const domain = query.data?.domain ?? currentDomain;
  return (
    <Section title={`Mail domain: ${domain}`}>
      <QueryContent query={query}>
        {(status) => (
          <>
            <RecordsCard status={status} />
            <Text variant="footnote" color={status.state === 'contested' ? 'danger' : 'textTertiary'}>
              {getDomainNote(status, currentDomain)}
            </Text>
            <Button
              variant="secondary"
              size="medium"
              icon={RefreshCw}
              label="Check again"
              isLoading={query.isFetching}
              onPress={() => void query.refetch()}
            />
          </>
        )}
      </QueryContent>
      <Card>
        <CardRow
          icon={Globe}
          label={query.data?.state === 'default' ? 'Use your own domain' : 'Change domain'}
          hasChevron
          onPress={() => navigate('MailDomain', { domain })}
        />
      </Card>
    </Section>
  );
}
