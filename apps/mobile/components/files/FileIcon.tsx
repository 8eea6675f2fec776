import type { FileItem } from '@waxwing/core/files/schema';
import { createStyles, IconTile, radii, sizes } from '@waxwing/ui';
import Folder from 'lucide-react-native/icons/folder';
import type { ReactElement } from 'react';
import { Image } from 'react-native';
import { getFileAppearance } from '../shared/fileAppearance';

export function FileIcon({ file }: { file: FileItem }): ReactElement {
  const styles = useStyles();
  if (file.kind === 'folder') return <IconTile icon={Folder} />;
  if (file.thumbnail === null) return <IconTile {...getFileAppearance(file)} />;
  return (
    <Image
      aria-hidden
      source={{ uri: `data:image/jpeg;base64,${file.thumbnail}` }}
      style={styles.thumbnail}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  thumbnail: {
    width: sizes.avatar,
    height: sizes.avatar,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
}));
