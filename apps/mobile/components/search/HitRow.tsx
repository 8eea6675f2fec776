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
  /** Names and addresses that the item is also found by. One shows when nothing else holds a match. */
  people?: readonly string[];
  author?: string;
  meta?: string;
  leading: ReactElement;
  onPress(): void;
  children?: ReactNode;
}

function hasMatch({ ranges }: { ranges: readonly unknown[] }): boolean {
  return ranges.length > 0;
}

export function HitRow({
  title,
  phrases,
  text = '',
  description,
  people = [],
  author,
  ...rowProps
}: HitRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const excerpt = useMemo(() => createExcerpt(text, phrases), [text, phrases]);
  const highlightedTitle = highlightMatches(title, phrases);
  const defaultSubtitle = description === undefined ? excerpt : highlightMatches(description, phrases);
  const matchedPeople = hasMatch(highlightedTitle)
    ? []
    : people.map((person) => highlightMatches(person, phrases));
  const subtitle = [excerpt, defaultSubtitle, ...matchedPeople].find(hasMatch) ?? defaultSubtitle;
  return (
    <ListRow
      {...rowProps}
      title={<HighlightedText {...highlightedTitle} weight="medium" numberOfLines={isLargeText ? 3 : 1} />}
      subtitle={
        <Text variant="secondary" color="textTertiary" numberOfLines={isLargeText ? 3 : 1}>
          {author && `${author}: `}
          <HighlightedText {...subtitle} />
        </Text>
      }
    />
  );
}
