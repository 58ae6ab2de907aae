import axe from 'axe-core';
import { expect, test } from './support/fixtures';

const CONTROLS = 'button, a, input, textarea, [role=button], [role=radio], [role=link], [role=tab]';

/** Photographs the screen into the test's output folder, and holds it to the accessibility floor. */
export async function audit(page, name) {
  await page.waitForTimeout(400);
  await page.screenshot({ path: test.info().outputPath(`${name}.png`) });

  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const findings = await page.evaluate(async (controls) => {
    const top = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
    const { violations } = await window.axe.run(top, { resultTypes: ['violations'] });
    const serious = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 240)}`);
    const small = [...top.querySelectorAll(controls)]
      .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden=true]'))
      .filter((control) => {
        const { width, height, right } = control.getBoundingClientRect();
        return width < 43.5 || height < 43.5 || right > innerWidth;
      })
      .map((control) => `too small or cut off: ${control.outerHTML.slice(0, 160)}`);
    return [...serious, ...small];
  }, CONTROLS);
  expect.soft(findings, name).toEqual([]);
}
