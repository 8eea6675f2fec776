import { createExcerpt, highlightMatches } from '@waxwing/core/search/matching';
import type { Phrase } from '@waxwing/core/search/query';
import { HighlightedText, ListRow, Text, useIsLargeText } from '@waxwing/ui';
import { useMemo, type ReactElement, type ReactNode } from 'react';

interface HitRowProps {
  title: string;
  phrases: readonly Phrase[];
  /** The source of the excerpt. */
  text?: string;
  /** Replaces an excerpt that holds no match. */
  description?: string;
  author?: string;
  meta?: string;
  leading: ReactElement;
  onPress(): void;
  children?: ReactNode;
}

export function HitRow({
  title,
  phrases,
  text = '',
  description,
  author,
  ...rowProps
}: HitRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const excerpt = useMemo(() => createExcerpt(text, phrases), [text, phrases]);
  const hasMatch = excerpt.ranges.length > 0;
  const subtitle = hasMatch || description === undefined ? excerpt : highlightMatches(description, phrases);
  return (
    <ListRow
      {...rowProps}
      title={
        <HighlightedText
          {...highlightMatches(title, phrases)}
          weight="medium"
          numberOfLines={isLargeText ? 3 : 1}
        />
      }
      subtitle={
        <Text variant="secondary" color="textTertiary" numberOfLines={isLargeText ? 3 : 1}>
          {author && `${author}: `}
          <HighlightedText {...subtitle} />
        </Text>
      }
    />
  );
}
