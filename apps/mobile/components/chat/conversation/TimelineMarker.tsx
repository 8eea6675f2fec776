import { createStyles, Row, spacing, Tag, Text } from '@waxwing/ui';
import Check from 'lucide-react-native/icons/check';
import KeyRound from 'lucide-react-native/icons/key-round';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { shallow } from 'zustand/shallow';
import { useFormatters } from '../../../hooks/useFormatters';
import type { MessageRow, TimelineRow } from './timeline.model';

type Marker = Exclude<TimelineRow, MessageRow>;

/** A row of the timeline that is not a message. Each change builds new rows, so their fields are compared. */
export const TimelineMarker = memo(MarkerContent, (previous, next) => shallow(previous.row, next.row));

function MarkerContent({ row }: { row: Marker }): ReactElement {
  const styles = useStyles();
  const { formatDay } = useFormatters();
  if (row.kind === 'unread') {
    return (
      <Row gap="md" style={styles.divider}>
        <View style={styles.line} />
        <Text variant="caption" weight="medium" color="accent" align="center">
          {row.count === 1 ? '1 unread message' : `${row.count} unread messages`}
        </Text>
        <View style={styles.line} />
      </Row>
    );
  }
  if (row.kind === 'day') {
    return (
      <Text role="heading" variant="caption" color="textTertiary" align="center" style={styles.divider}>
        {formatDay(row.time)}
      </Text>
    );
  }
  return (
    <View style={styles.notice}>
      {row.topic === 'keyChanged' && <Tag label={row.text} icon={KeyRound} tone="warning" />}
      {row.topic === 'keyVerified' && <Tag label={row.text} icon={Check} tone="success" />}
      {row.topic === 'group' && (
        <Text variant="footnote" color="textSecondary" align="center">
          {row.text}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  divider: { paddingHorizontal: spacing.gutter, paddingTop: spacing.md, paddingBottom: spacing.sm },
  line: { flex: 1, height: 1, backgroundColor: colors.border },
  notice: { alignItems: 'center', paddingHorizontal: spacing.xl, paddingVertical: spacing.sm },
}));
