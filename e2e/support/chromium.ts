import { findChromium } from '../../scripts/chromium.cjs';

/** With no browser on the PATH, Playwright uses its own. */
export const launchOptions = { executablePath: findChromium(), args: ['--disable-quic'] };
