import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { Icon } from '../base/Icon';
import { Row, Stack } from '../base/layout';
import { Text } from '../base/Text';
import { OptionalTouchable, TextSlot } from '../content/ListRow';
import { IsInHeaderContext } from '../controls/Button';
import { IconButton } from '../controls/IconButton';
import { createStyles } from '../theme/ThemeProvider';
import { sizes, spacing } from '../theme/tokens';
import { MAX_HEADER_SCALE, useHasShortLines, useIsLargeText } from '../theme/typography';

const MAX_TAB_TITLE_SCALE = 1.25;

interface HeaderProps {
  title?: string;
  /** The accessible name of an abbreviated title. */
  titleLabel?: string;
  subtitle?: string;
  onBack?: () => void;
  onClose?: () => void;
  closeLabel?: string;
  onTitlePress?: () => void;
  /** An avatar before the title. */
  leading?: ReactNode;
  actions?: ReactNode;
  hasDivider?: boolean;
  /** Replaces the title, for example with a search field. */
  children?: ReactNode;
}

export function Header({
  title,
  titleLabel,
  subtitle,
  onBack,
  onClose,
  closeLabel = 'Close',
  onTitlePress,
  leading,
  actions,
  hasDivider,
  children,
}: HeaderProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <Row style={[styles.header, hasDivider && styles.divider]}>
      {onBack && <IconButton icon={ArrowLeft} label="Back" onPress={onBack} />}
      {onClose && <IconButton icon={X} label={closeLabel} onPress={onClose} />}
      {children ? (
        <Stack flex={1} style={styles.customContent}>
          {children}
        </Stack>
      ) : (
        <OptionalTouchable
          feedback="opacity"
          onPress={onTitlePress}
          style={[styles.titleArea, !leading && styles.withoutLeading]}
        >
          {!isLargeText && leading}
          <Stack flex={1}>
            <TextSlot
              role="heading"
              aria-label={titleLabel}
              variant="header"
              maxScale={MAX_HEADER_SCALE}
              numberOfLines={isLargeText ? 3 : 1}
            >
              {title}
            </TextSlot>
            <TextSlot
              variant="caption"
              color="textTertiary"
              maxScale={MAX_HEADER_SCALE}
              numberOfLines={isLargeText ? 2 : 1}
            >
              {subtitle}
            </TextSlot>
          </Stack>
        </OptionalTouchable>
      )}
      <Row>
        <IsInHeaderContext value>{actions}</IsInHeaderContext>
      </Row>
    </Row>
  );
}

interface TabHeaderProps {
  title: string;
  /** Makes the title a dropdown. */
  onTitlePress?: () => void;
  /** The accessible name of the dropdown. Defaults to `title`. */
  titleLabel?: string;
  actions?: ReactNode;
}

export function TabHeader({ title, onTitlePress, titleLabel, actions }: TabHeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <Row justify="space-between" style={[styles.header, styles.tabHeader]}>
      <OptionalTouchable
        feedback="opacity"
        aria-label={titleLabel}
        onPress={onTitlePress}
        style={styles.tabTitle}
      >
        <Text role="heading" variant="title" maxScale={MAX_TAB_TITLE_SCALE} numberOfLines={2}>
          {title}
        </Text>
        {onTitlePress && <Icon icon={ChevronDown} size={20} color="textSecondary" />}
      </OptionalTouchable>
      <Row gap="xxs">
        <IsInHeaderContext value>{actions}</IsInHeaderContext>
      </Row>
    </Row>
  );
}

interface SelectionHeaderProps {
  selectedCount: number;
  onClose: () => void;
  actions?: ReactNode;
}

export function SelectionHeader({ selectedCount, onClose, actions }: SelectionHeaderProps): ReactElement {
  const title = `${selectedCount} selected`;
  // Beside four actions a short line has room for the count alone.
  const hasShortLines = useHasShortLines();
  return (
    <Header
      title={hasShortLines ? String(selectedCount) : title}
      titleLabel={title}
      closeLabel="Cancel selection"
      onClose={onClose}
      actions={actions}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: { minHeight: sizes.header, paddingStart: spacing.sm, paddingEnd: 10, paddingVertical: spacing.xxs },
  divider: { borderBottomWidth: 1, borderBottomColor: colors.border },
  titleArea: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xxs,
    paddingVertical: spacing.xs,
  },
  withoutLeading: { paddingStart: 10 },
  customContent: { paddingStart: spacing.xxs, paddingEnd: spacing.sm },
  tabHeader: { paddingStart: spacing.gutter, paddingEnd: spacing.md },
  tabTitle: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
}));
