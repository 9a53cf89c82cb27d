import { colors, MAX_FONT_SCALE, maxFontScales, typography } from '../../src/theme/index.js';

const SMALL_PHONE = { viewport: { width: 360, height: 640 }, insets: { top: 24, bottom: 0 } };
const LARGE_PHONE = { viewport: { width: 430, height: 932 }, insets: { top: 59, bottom: 34 } };

// Drawn over the app, so that content under an inset shows in the picture.
const CUTOUT_AND_HOME_BAR_CSS = `
  body::before, body::after {
    content: ''; position: fixed; z-index: 99999; left: 50%; translate: -50%;
    border-radius: 999px; pointer-events: none;
  }
  body::before { top: 11px; width: 126px; height: 37px; background: ${colors.black}; }
  body::after { bottom: 8px; width: 154px; height: 5px; background: ${colors.text}; }`;

export const DEVICES = {
  small: { ...SMALL_PHONE, css: '' },
  'large-text': { ...SMALL_PHONE, css: createLargeTextCss() },
  large: { ...LARGE_PHONE, css: CUTOUT_AND_HOME_BAR_CSS },
};

// An override lasts as long as the DevTools session that set it.
const devToolsSessions = new WeakMap();

export async function emulateDevice(page, { viewport, insets, css }) {
  if (!devToolsSessions.has(page))
    devToolsSessions.set(page, await page.context().newCDPSession(page));
  await devToolsSessions.get(page).send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize(viewport);
  await page.evaluate((cssText) => {
    const styleSheet = new CSSStyleSheet();
    styleSheet.replaceSync(cssText);
    document.adoptedStyleSheets = [styleSheet];
  }, css);
}

/** The browser has no system text size, so each variant is matched by its metrics and scaled. */
function createLargeTextCss() {
  const variantRules = Object.entries(typography).map(([variant, { fontSize, lineHeight }]) => {
    const scale = maxFontScales[variant] ?? MAX_FONT_SCALE;
    return `[style*="font-size: ${fontSize}px"][style*="line-height: ${lineHeight}px"] {
      font-size: ${fontSize * scale}px !important;
      line-height: ${lineHeight * scale}px !important;
    }`;
  });
  const inputFontSize = typography.button.fontSize * MAX_FONT_SCALE;
  return [...variantRules, `input, textarea { font-size: ${inputFontSize}px !important; }`].join(
    '\n',
  );
}
