import type { Page } from 'playwright-core';

interface Phone {
  viewport: { width: number; height: number };
  insets: { top: number; bottom: number };
}

export interface Variant extends Phone {
  colorScheme: 'light' | 'dark';
  textScale: number;
}

const NOTCHED_PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 320, height: 640 }, insets: { top: 24, bottom: 16 } };
/** Shows what a phone shows only after scrolling. */
const TALL_PHONE = { ...NOTCHED_PHONE, viewport: { width: 390, height: 2000 } };

const LIGHT = { colorScheme: 'light', textScale: 1 } as const;
const DARK = { colorScheme: 'dark', textScale: 1 } as const;

export const VARIANTS = {
  '390-light': { ...NOTCHED_PHONE, ...LIGHT },
  '390-dark': { ...NOTCHED_PHONE, ...DARK },
  '320-dark': { ...SMALL_PHONE, ...DARK },
  '320-light': { ...SMALL_PHONE, ...LIGHT },
  tall: { ...TALL_PHONE, ...LIGHT },
  'large-text': { ...TALL_PHONE, ...LIGHT, textScale: 2 },
} satisfies Record<string, Variant>;

/** Covers a layout pass and the transition through which the app reads new insets. */
const RENDER_DELAY_MS = 200;

/** A browser has no font scale, so text is zoomed. Layouts that read the scale do not adapt. */
const SCALED_TEXT_SELECTOR =
  ':is([dir="auto"], input, textarea):not([aria-hidden], [role="tab"] *, [dir="auto"] *)';

/** Returns a function that renders the page's current state as a variant. */
export async function createVariantRenderer(
  page: Page,
): Promise<(variant: Variant) => Promise<void>> {
  const session = await page.context().newCDPSession(page);

  return async ({ viewport, insets, colorScheme, textScale }) => {
    // Chromium drops the change event if a render, such as a resize causes, reads the scheme first.
    await page.emulateMedia({ colorScheme });
    await page.evaluate('new Promise(requestAnimationFrame)');
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize(viewport);
    await page.evaluate((cssText) => {
      const styleSheet = new CSSStyleSheet();
      styleSheet.replaceSync(cssText);
      document.adoptedStyleSheets = [styleSheet];
    }, `${SCALED_TEXT_SELECTOR} { zoom: ${textScale} }`);
    await page.waitForTimeout(RENDER_DELAY_MS);
  };
}
