/**
 * A WebView with JavaScript switched off cannot report its content height on either platform.
 * So the WebView loads this page, and the untrusted document runs in a frame of it whose sandbox
 * disables scripting, forms and navigating the page. The frame also inherits the page's `script-src 'none'`.
 * The only script that runs is `MEASURE_SCRIPT`, which the app injects into the page.
 */
export function buildHostPage(html: string): string {
  const escapedHtml = html.replace(/&/g, '&amp;').replace(/"/g, '&quot;');
  return `<!doctype html>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="referrer" content="no-referrer">
<meta http-equiv="Content-Security-Policy" content="script-src 'none'; object-src 'none'; form-action 'none'">
<style>
  html { overflow-x: hidden; }
  body { margin: 0; overflow: hidden; contain: paint; background: transparent; }
  iframe { display: block; width: 100%; height: 1px; border: 0; transform-origin: 0 0; }
</style>
<iframe scrolling="no" sandbox="allow-same-origin allow-popups" srcdoc="${escapedHtml}"></iframe>`;
}

/**
 * Scales a wide document down to the page's width and posts its height. Links target a new window,
 * which the app intercepts. It is a string because Hermes keeps no function source.
 */
export const MEASURE_SCRIPT = `(() => {
  const frame = document.querySelector('iframe');
  const measure = () => {
    const root = frame.contentDocument.documentElement;
    Object.assign(frame.style, { width: '100%', height: '1px' });
    const pageWidth = document.body.clientWidth;
    const width = Math.max(root.scrollWidth, pageWidth, 1);
    frame.style.width = width + 'px';
    const height = root.scrollHeight;
    const scale = pageWidth / width;
    Object.assign(frame.style, { height: height + 'px', transform: 'scale(' + scale + ')' });
    const scaledHeight = Math.ceil(height * scale);
    document.body.style.height = scaledHeight + 'px';
    window.ReactNativeWebView.postMessage(String(scaledHeight));
  };
  const prepare = () => {
    for (const link of frame.contentDocument.links) {
      if (link.getAttribute('href').startsWith('#')) link.removeAttribute('href');
      else link.target = '_blank';
    }
    new ResizeObserver(() => requestAnimationFrame(measure)).observe(frame.contentDocument.body);
    measure();
  };
  frame.addEventListener('load', prepare);
  window.addEventListener('resize', measure);
  prepare();
})();
true;`;
