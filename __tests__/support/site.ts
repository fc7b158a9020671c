import { startBackend } from './backend';
import { launchChromium, visit } from './browser';

/** Gives a test file a real server and Chromium. `open()` is a new browser profile on it. */
export function useSite(settings = () => ({})) {
  let server, browser;
  const site = { url: '', open: options => visit(browser, site.url, options) };
  beforeAll(async () => {
    [server, browser] = await Promise.all([startBackend(settings()), launchChromium()]);
    site.url = server.url;
  });
  afterEach(() => Promise.all(browser.contexts().map(context => context.close())));
  afterAll(() => Promise.all([browser.close(), server.stop()]));
  return site;
}

export const expectText = (page, text) =>
  page.getByText(text).filter({ visible: true }).first().waitFor();
