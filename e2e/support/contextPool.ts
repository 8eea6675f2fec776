import type { Browser, BrowserContext, BrowserContextOptions, Page } from '@playwright/test';

/** Any document of the preview's origin that does not start the app. */
const KEEP_ALIVE_PATH = '/metadata.json';

export interface PooledContext {
  context: BrowserContext;
  /** Closes the caller's pages, erases the storage, removes routes and goes online again. */
  release(): Promise<void>;
}

export interface ContextPool {
  /** Resolves to a context with empty storage that no other caller holds. */
  acquireContext(options: BrowserContextOptions): Promise<PooledContext>;
}

async function resetContext(keepAlivePage: Page): Promise<void> {
  const context = keepAlivePage.context();
  await Promise.all(context.pages().flatMap((page) => (page === keepAlivePage ? [] : page.close())));
  await context.unrouteAll({ behavior: 'ignoreErrors' });
  await context.setOffline(false);
  const devTools = await context.newCDPSession(keepAlivePage);
  const { origin } = new URL(keepAlivePage.url());
  await devTools.send('Storage.clearDataForOrigin', { origin, storageTypes: 'all' });
  await devTools.detach();
}

/** For tests that change what a reset cannot undo, such as `page.clock`. */
export function createSingleUseContextPool(browser: Browser): ContextPool {
  return {
    async acquireContext(options) {
      const context = await browser.newContext(options);
      return { context, release: () => context.close() };
    },
  };
}

/**
 * Compiling the bundle is half of a page's processor time, and a renderer process keeps the compiled
 * code. One page keeps each context's process alive, which `--process-per-site` gives its later pages.
 */
export function createReusingContextPool(browser: Browser): ContextPool {
  const idlePagesByOptions = new Map<string, Page[]>();

  async function openKeepAlivePage(options: BrowserContextOptions): Promise<Page> {
    const page = await (await browser.newContext(options)).newPage();
    await page.goto(KEEP_ALIVE_PATH);
    return page;
  }

  return {
    async acquireContext(options) {
      const optionsKey = JSON.stringify(options);
      const idlePages = idlePagesByOptions.get(optionsKey) ?? [];
      idlePagesByOptions.set(optionsKey, idlePages);
      const keepAlivePage = idlePages.pop() ?? (await openKeepAlivePage(options));
      return {
        context: keepAlivePage.context(),
        async release() {
          await resetContext(keepAlivePage);
          idlePages.push(keepAlivePage);
        },
      };
    },
  };
}
