import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const LARGE_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 568 };

// Consecutive variants differ in one setting, so each costs one render. Roles, labels and contrast
// do not depend on the viewport, so axe runs once per color scheme.
const VARIANTS = [
  { colorScheme: 'light', viewport: LARGE_VIEWPORT, runsAxe: true },
  { colorScheme: 'dark', viewport: LARGE_VIEWPORT, runsAxe: true },
  { colorScheme: 'dark', viewport: SMALL_VIEWPORT, runsAxe: false },
  { colorScheme: 'light', viewport: SMALL_VIEWPORT, runsAxe: false },
] as const;

// These rules concern HTML documents and browser keyboard focus, which the phone app lacks.
const BROWSER_ONLY_AXE_RULES = [
  'aria-hidden-focus',
  'document-title',
  'scrollable-region-focusable',
];

const DOM_IDLE_MS = 100;
const DOM_IDLE_TIMEOUT_MS = 2_000;

/** Resolves once the DOM stops changing, or at the timeout if an animation never ends. */
export async function waitUntilDomIsIdle(page: Page) {
  await page.evaluate(
    async ({ idleMs, timeoutMs }) => {
      await document.fonts.ready;
      // Resize and media query events are dispatched with the next frame.
      await new Promise(requestAnimationFrame);

      const deadline = performance.now() + timeoutMs;
      let idleAt = performance.now() + idleMs;
      const observer = new MutationObserver(() => {
        idleAt = performance.now() + idleMs;
      });
      observer.observe(document, { subtree: true, childList: true, attributes: true });
      while (performance.now() < Math.min(idleAt, deadline)) {
        await new Promise(requestAnimationFrame);
      }
      observer.disconnect();
    },
    { idleMs: DOM_IDLE_MS, timeoutMs: DOM_IDLE_TIMEOUT_MS },
  );
}

/** Scrolls to `text` now, and again whenever a smaller viewport hides it. */
export function keepTextInView(page: Page, text: RegExp) {
  return page.getByText(text).evaluate((element) => {
    const scrollToElement = () => element.scrollIntoView({ block: 'center' });
    new IntersectionObserver(scrollToElement, { threshold: 1 }).observe(element);
  });
}

async function findSeriousViolations(page: Page) {
  // Legacy mode skips the extra page that axe opens to support cross-origin frames.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .disableRules(BROWSER_ONLY_AXE_RULES)
    .analyze();

  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}

/**
 * Saves `screenshots/<name>.<light|dark>-<390|320>.png` without reloading, and leaves the page in
 * light mode at 390 x 844. A serious or critical axe violation fails the test without stopping it.
 */
export async function captureScreen(page: Page, name: string) {
  for (const { colorScheme, viewport, runsAxe } of VARIANTS) {
    const variantName = `${name}.${colorScheme}-${viewport.width}`;
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(viewport);
    await waitUntilDomIsIdle(page);
    await page.screenshot({ path: `screenshots/${variantName}.png`, animations: 'disabled' });

    if (runsAxe) {
      const violations = await findSeriousViolations(page);
      expect.soft(violations, `Accessibility violations in ${variantName}`).toEqual([]);
    }
  }

  await page.setViewportSize(LARGE_VIEWPORT);
  await waitUntilDomIsIdle(page);
}
