import FileIcon from 'lucide-react-native/icons/file';
import type { ReactElement, ReactNode } from 'react';
import type { IconComponent } from '../base/Icon';
import { Row, Stack } from '../base/layout';
import { Text } from '../base/Text';
import { ProgressBar } from '../feedback/progress';
import { createStyles } from '../theme/ThemeProvider';
import { radii, spacing, type TintName } from '../theme/tokens';
import { useIsLargeText } from '../theme/typography';
import { IconTile } from './Avatar';
import { OptionalTouchable, TextSlot } from './ListRow';

interface AttachmentCardProps {
  name: string;
  detail?: string;
  icon?: IconComponent;
  tint?: TintName;
  /** From 0 to 1, while a transfer runs. */
  progress?: number;
  /** Replaces `detail`. */
  error?: string;
  action?: ReactNode;
  onPress?: () => void;
  onLongPress?: () => void;
}

export function AttachmentCard({
  name,
  detail,
  icon = FileIcon,
  tint,
  progress,
  error,
  action,
  ...pressHandlers
}: AttachmentCardProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <Row style={styles.card}>
      <OptionalTouchable {...pressHandlers} style={styles.content}>
        {!isLargeText && <IconTile icon={icon} tint={tint} />}
        <Stack flex={1} gap="xxs">
          <Text
            weight="medium"
            numberOfLines={isLargeText ? 3 : 1}
            ellipsizeMode={isLargeText ? 'tail' : 'middle'}
          >
            {name}
          </Text>
          <TextSlot variant="secondary" color={error ? 'danger' : 'textTertiary'}>
            {error ?? detail}
          </TextSlot>
          {progress !== undefined && <ProgressBar progress={progress} label={name} />}
        </Stack>
      </OptionalTouchable>
      {action}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.background,
    overflow: 'hidden',
  },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: 10 },
}));
