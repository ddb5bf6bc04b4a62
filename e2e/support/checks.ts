import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";

export async function accessibilityFaults(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"])
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(
      (node) =>
        `${id}: ${node.html.replace(/ (class|style)="[^"]*"/g, "").slice(0, 160)} ${node.failureSummary}`,
    ),
  );
}

/** Text that leaves the screen, spills from its box or ends in an ellipsis. A deliberate clamp to several lines passes. */
export function cutOffText(page: Page) {
  return page.evaluate(() => {
    const faults: string[] = [];
    const dialog = [...document.querySelectorAll("[aria-modal=true]")].at(-1);
    const walker = document.createTreeWalker(dialog ?? document.body, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const text = walker.currentNode.textContent.trim();
      const parent = walker.currentNode.parentElement;
      if (!text || !parent.checkVisibility({ opacityProperty: true }) || parent.closest("[aria-hidden=true]"))
        continue;
      const range = document.createRange();
      range.selectNodeContents(walker.currentNode);
      const drawn = range.getBoundingClientRect();
      for (let box = parent; box; box = box.parentElement) {
        const style = getComputedStyle(box);
        if (style.overflowX === "auto" || style.overflowX === "scroll" || style.webkitLineClamp !== "none")
          break;
        if (style.overflowX !== "hidden" && box !== document.body) continue;
        const { left, right } = box.getBoundingClientRect();
        if (drawn.left < left - 1 || drawn.right > right + 1) {
          faults.push(text);
          break;
        }
      }
    }
    return faults;
  });
}

/** Looks again after a fault, since text that is still fading in has too little contrast. */
export async function expectAccessible(page: Page) {
  await expect.poll(() => accessibilityFaults(page), { timeout: 30_000 }).toEqual([]);
}

export async function expectNothingCutOff(page: Page) {
  await expect.poll(() => cutOffText(page)).toEqual([]);
}
