import type { HtmlViewProps } from '@waxwing/mobile/services';
import { useEffect, useState, type ReactElement } from 'react';

export function IframeHtmlView({ html, label, onLinkPress }: HtmlViewProps): ReactElement {
  const [root, setRoot] = useState<HTMLElement>();
  const [height, setHeight] = useState(0);

  useEffect(() => {
    if (!root) return undefined;
    const observer = new ResizeObserver(() => setHeight(Math.ceil(root.getBoundingClientRect().height)));
    observer.observe(root);
    return () => observer.disconnect();
  }, [root]);

  useEffect(() => {
    function handleClick(event: MouseEvent): void {
      const link = (event.target as Element).closest('a');
      if (!link) return;
      event.preventDefault();
      onLinkPress(link.href);
    }
    root?.addEventListener('click', handleClick);
    return () => root?.removeEventListener('click', handleClick);
  }, [root, onLinkPress]);

  return (
    <iframe
      title={label}
      sandbox="allow-same-origin"
      srcDoc={html}
      onLoad={({ currentTarget }) => setRoot(currentTarget.contentDocument?.documentElement)}
      style={{ width: '100%', height, border: 0, colorScheme: 'normal' }}
    />
  );
}
