import { getMessageForCode, type ErrorCode } from '@waxwing/core/errors';
import { limits } from '@waxwing/core/limits';
import {
  Button,
  EmptyState,
  ErrorState,
  Header,
  IconButton,
  ProgressBar,
  Screen,
  Spinner,
  Stack,
  Text,
} from '@waxwing/ui';
import Lock from 'lucide-react-native/icons/lock';
import Share from 'lucide-react-native/icons/share';
import { useEffect, useEffectEvent, type ReactElement, type ReactNode } from 'react';
import { useFormatters } from '../../hooks/useFormatters';
import { useRunAction } from '../../hooks/useRunAction';
import { useServices } from '../../hooks/useServices';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { FilePreview } from './FilePreview';
import { useDecryptedFile, type LoadFile } from './useDecryptedFile';

interface ViewerProps {
  name: string;
  sizeBytes: number;
  loadFile: LoadFile | null;
  exportsOnOpen?: boolean;
  /** Header buttons after Export. */
  actions?: ReactNode;
  /** Rendered above the content. */
  children?: ReactNode;
}

export function NoAccessState(): ReactElement {
  return (
    <EmptyState
      icon={Lock}
      title={getMessageForCode('no-access')}
      message="This is no longer shared with you, or it was deleted."
    />
  );
}

function OpenFailure({ errorCode, onRetry }: { errorCode: ErrorCode; onRetry: () => void }): ReactElement {
  if (errorCode === 'no-access') return <NoAccessState />;
  const message =
    errorCode === 'offline'
      ? 'It is not on this device. Connect to the internet and try again.'
      : getMessageForCode(errorCode);
  return <ErrorState title="This file could not be opened" message={message} onRetry={onRetry} />;
}

function DownloadProgress({
  sizeBytes,
  progress,
  onCancel,
}: {
  sizeBytes: number;
  progress: number;
  onCancel: () => void;
}): ReactElement {
  const { formatSize } = useFormatters();
  // Progress comes per chunk, so a bar would not move for a single one.
  const hasProgress = sizeBytes > limits.chunkBytes;
  return (
    <Stack flex={1} gap="lg" padding="xxl" align="center" justify="center">
      {hasProgress ? (
        <ProgressBar progress={progress} label="Opening" />
      ) : (
        <Spinner size="large" label="Opening" />
      )}
      <Text color="textSecondary" align="center">
        {hasProgress ? `Opening ${formatSize(sizeBytes * progress)} of ${formatSize(sizeBytes)}` : 'Opening'}
      </Text>
      <Button label="Cancel" variant="secondary" size="medium" onPress={onCancel} />
    </Stack>
  );
}

/** Downloads and shows a file or an attachment. Leaving the screen deletes the decrypted copy. */
export function Viewer({
  name,
  sizeBytes,
  loadFile,
  exportsOnOpen = false,
  actions,
  children,
}: ViewerProps): ReactElement {
  const navigation = useAppNavigation();
  const services = useServices();
  const runAction = useRunAction();
  const { formatSize } = useFormatters();
  const decrypted = useDecryptedFile(loadFile);
  const isReady = decrypted.status === 'ready';

  function exportFile(): void {
    if (decrypted.status === 'ready') runAction(() => services.shareFile(decrypted.file));
  }

  const handleReady = useEffectEvent(exportFile);
  useEffect(() => {
    if (isReady && exportsOnOpen) handleReady();
  }, [isReady, exportsOnOpen]);

  return (
    <Screen
      header={
        <Header
          title={name}
          subtitle={formatSize(sizeBytes)}
          onBack={navigation.goBack}
          hasDivider
          actions={
            <>
              {isReady && <IconButton icon={Share} label="Export" onPress={exportFile} />}
              {actions}
            </>
          }
        />
      }
    >
      {children}
      {decrypted.status === 'loading' && (
        <DownloadProgress sizeBytes={sizeBytes} progress={decrypted.progress} onCancel={navigation.goBack} />
      )}
      {decrypted.status === 'error' && (
        <OpenFailure errorCode={decrypted.errorCode} onRetry={decrypted.retry} />
      )}
      {decrypted.status === 'ready' && (
        <FilePreview
          file={decrypted.file}
          onOpen={() => runAction(() => services.openFile(decrypted.file))}
        />
      )}
    </Screen>
  );
}
