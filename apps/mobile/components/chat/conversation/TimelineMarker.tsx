import { createStyles, Row, spacing, Tag, Text } from '@waxwing/ui';
import Check from 'lucide-react-native/icons/check';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFormatters } from '../../../hooks/useFormatters';
import type { MessageRow, TimelineRow } from './timeline.model';

/** A row of the timeline that is not a message. */
export function TimelineMarker({ row }: { row: Exclude<TimelineRow, MessageRow> }): ReactElement {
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
