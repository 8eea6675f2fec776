import { useQuery } from '@tanstack/react-query';
import type { LocalFile } from '@waxwing/client/services';
import { decodeUtf8 } from '@waxwing/core/encoding';
import { EmptyState, Stack, Text } from '@waxwing/ui';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { getFileAppearance } from '../shared/fileAppearance';
import { getPreviewKind } from './preview.model';
import { useImageUri } from './useImageUri';
import { ZoomableImage } from './ZoomableImage';

interface FilePreviewProps {
  file: LocalFile;
  onOpen: () => void;
}

function NoPreview({ file, onOpen }: FilePreviewProps): ReactElement {
  return (
    <EmptyState
      icon={getFileAppearance(file).icon}
      title={file.sizeBytes === 0 ? 'This file is empty' : 'Ready to open'}
      message="Another app gets a copy that Waxwing no longer protects."
      action={{ label: 'Open in another app', icon: ExternalLink, onPress: onOpen }}
    />
  );
}

function ImagePreview(props: FilePreviewProps): ReactElement | null {
  const uri = useImageUri(props.file.uri);
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed) return <NoPreview {...props} />;
  return uri ? <ZoomableImage uri={uri} label={props.file.name} onError={() => setHasFailed(true)} /> : null;
}

function TextPreview(props: FilePreviewProps): ReactElement {
  const { fileSystem } = useServices();
  const { uri, sizeBytes } = props.file;
  const { data: text, isError } = useQuery({
    queryKey: ['textPreview', uri, sizeBytes],
    queryFn: async () => decodeUtf8(await fileSystem.readBytes(uri, 0, sizeBytes)),
    staleTime: Infinity,
    gcTime: 0,
  });
  if (isError) return <NoPreview {...props} />;
  return (
    <ScrollView>
      <Stack padding="gutter">
        <Text selectable>{text}</Text>
      </Stack>
    </ScrollView>
  );
}

export function FilePreview(props: FilePreviewProps): ReactElement {
  const previewKind = getPreviewKind(props.file);
  if (previewKind === 'image') return <ImagePreview {...props} />;
  return previewKind === 'text' ? <TextPreview {...props} /> : <NoPreview {...props} />;
}
