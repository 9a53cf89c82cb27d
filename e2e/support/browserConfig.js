import { LOOPBACK, ports } from '../../dev/stack/machine.js';
import { findProgram } from '../../dev/stack/prerequisites.js';

const executablePath =
  process.env.CHROMIUM_PATH ?? findProgram('chromium', 'chromium-browser', 'google-chrome');
if (!executablePath) throw new Error('Chromium is not on PATH: install it, or set CHROMIUM_PATH.');

/** Shared by the end-to-end, interop and screenshot runs. */
export const browserConfig = {
  outputDir: `${import.meta.dirname}/../../test-results`,
  // The tests share the stack's clock and fakes.
  workers: 1,
  forbidOnly: true,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: `http://${LOOPBACK}:${ports.preview}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    // Endless animations would keep the software renderer busy.
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: {
      executablePath,
      args: [
        '--disable-background-networking',
        // The Firestore SDK probes a Google host when its channel fails; tests may reach only loopback.
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
        '--disable-gpu',
        '--allow-loopback-in-peer-connection',
        // Each new window would spend a second of CPU time on the address bar's popups.
        '--disable-features=WebRtcHideLocalIpsWithMdns,WebUIOmniboxPopup,WebUIOmniboxAimPopup',
        '--use-fake-device-for-media-stream',
        '--autoplay-policy=no-user-gesture-required',
      ],
    },
  },
};
