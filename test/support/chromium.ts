import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

const executablePath =
  process.env.CHROMIUM_PATH ?? NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
if (!executablePath) throw new Error('Chromium was not found. Put it on PATH, or set CHROMIUM_PATH to it.');

/** The installed Chromium, at the size of a phone. */
export const phoneBrowser = {
  launchOptions: { executablePath },
  viewport: { width: 390, height: 844 },
  locale: 'en-US',
};

export const serving = (folder, port) => ({
  command: `node dev/serve.mjs ${folder} ${port}`,
  url: `http://127.0.0.1:${port}`,
});
