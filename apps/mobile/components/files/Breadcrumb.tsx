import type { FileItem } from '@waxwing/core/files/schema';
import { Icon, Row, spacing, Text, Touchable } from '@waxwing/ui';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

interface BreadcrumbProps {
  rootLabel: string;
  /** Outermost first. The last is the current folder. */
  folders: readonly Pick<FileItem, 'id' | 'name'>[];
  /** Null is the top level. */
  onSelect: (folderId: string | null) => void;
}

export function Breadcrumb({ rootLabel, folders, onSelect }: BreadcrumbProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const segments = [{ id: null, name: rootLabel }, ...folders];
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => scrollViewRef.current?.scrollToEnd({ animated: false })}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {segments.map(({ id, name }, index) =>
        index === segments.length - 1 ? (
          <Text key={id} variant="secondary" weight="medium">
            {name}
          </Text>
        ) : (
          <Row key={id} gap="xs">
            <Touchable role="link" onPress={() => onSelect(id)} style={styles.link}>
              <Text variant="secondary" color="textTertiary">
                {name}
              </Text>
            </Touchable>
            <Icon icon={ChevronRight} size={14} color="textTertiary" isInline />
          </Row>
        ),
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  content: { alignItems: 'center', gap: spacing.xs, minHeight: 44, paddingHorizontal: spacing.gutter },
  link: { justifyContent: 'center', alignItems: 'center' },
});
