import type { MailImport } from '@waxwing/core/transfer/schema';
import {
  Button,
  Card,
  CardRow,
  IconTile,
  ProgressBar,
  Stack,
  Text,
  useDialogs,
  type IconComponent,
  type Tone,
} from '@waxwing/ui';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Download from 'lucide-react-native/icons/download';
import Upload from 'lucide-react-native/icons/upload';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecord } from '../../hooks/useRecords';
import { usePendingAction } from '../../hooks/useRunAction';
import { useSession } from '../../hooks/useSession';
import { describeUpload, isTransferring } from '../blobs/uploadStatus.model';
import {
  describeFailure,
  describeImport,
  isPaused,
  listExamples,
  PAUSED_MESSAGE,
  SKIP_REASON_LABELS,
} from './ImportCard.model';

const STATUS_TILES: Record<MailImport['status'] | 'paused', { icon: IconComponent; tone: Tone }> = {
  uploading: { icon: Upload, tone: 'accent' },
  running: { icon: Download, tone: 'accent' },
  paused: { icon: Clock, tone: 'warning' },
  done: { icon: Check, tone: 'success' },
  failed: { icon: CircleAlert, tone: 'danger' },
  cancelled: { icon: X, tone: 'neutral' },
};

function CancelButton({ mailImport: { id, sourceName } }: { mailImport: MailImport }): ReactElement {
  const { transfer } = useSession();
  const dialogs = useDialogs();
  const { runAction, isPending } = usePendingAction();

  async function cancelImport(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: `Stop importing ${sourceName}?`,
      message: 'Mail that is already imported stays.',
      confirmLabel: 'Stop import',
      cancelLabel: 'Keep going',
      isDestructive: true,
    });
    if (isConfirmed) await transfer.cancelImport(id);
  }

  return (
    <Button
      label="Cancel import"
      variant="plain"
      size="medium"
      isLoading={isPending}
      onPress={() => runAction(cancelImport)}
    />
  );
}

export function ImportCard({ mailImport }: { mailImport: MailImport }): ReactElement {
  const { sourceName, status, duplicateCount, skipped, startedAt } = mailImport;
  const { formatNumber, formatSize, formatDateTime } = useFormatters();
  const upload = useRecord(useSession().blobs.uploads, status === 'uploading' ? mailImport.blobId : null);
  const isActive = status === 'uploading' || status === 'running';
  const shownStatus = isPaused(mailImport) ? 'paused' : status;
  const errorCode = shownStatus === 'paused' ? null : (upload?.errorCode ?? mailImport.errorCode);
  const statusText = isTransferring(upload) ? describeUpload(upload, formatSize) : describeImport(mailImport);

  return (
    <Card>
      <CardRow
        leading={<IconTile {...STATUS_TILES[errorCode ? 'failed' : shownStatus]} size={36} shape="circle" />}
        label={sourceName}
        description={isActive ? statusText : `${statusText}\n${formatDateTime(startedAt)}`}
      />
      {shownStatus === 'paused' && (
        <Stack padding="lg">
          <Text variant="secondary" color="textSecondary">
            {PAUSED_MESSAGE}
          </Text>
        </Stack>
      )}
      {errorCode !== null && (
        <Stack padding="lg">
          <Text role="alert" variant="secondary" color="danger">
            {describeFailure(errorCode)}
          </Text>
        </Stack>
      )}
      {duplicateCount > 0 && <CardRow label="Already in Waxwing" value={formatNumber(duplicateCount)} />}
      {skipped.map((group) => (
        <CardRow
          key={group.reason}
          label={SKIP_REASON_LABELS[group.reason]}
          description={listExamples(group, formatNumber)}
          value={formatNumber(group.count)}
        />
      ))}
      {isActive && (
        <Stack paddingX="lg" paddingY="sm" gap="xs">
          <Stack paddingY="sm">
            <ProgressBar
              progress={upload?.progress ?? mailImport.progress}
              label={`Importing ${sourceName}`}
            />
          </Stack>
          <CancelButton mailImport={mailImport} />
        </Stack>
      )}
    </Card>
  );
}
