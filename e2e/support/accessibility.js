import axe from 'axe-core';

const MIN_TARGET_SIZE = 48;
const TARGET_ROLES = ['button', 'link', 'tab', 'checkbox', 'radio', 'switch', 'slider', 'textbox', 'searchbox'];

/** Returns one line for each element that breaks an axe-core rule. `options` go to `axe.run`. */
export async function listViolations(page, options) {
  await page.evaluate(axe.source);
  const {violations} = await page.evaluate((runOptions) => window.axe.run({preload: false, ...runOptions}), options);
  return violations.flatMap(({id, nodes}) =>
    nodes.map(({html}) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '')}`),
  );
}

/** Returns one line for each control that is narrower or lower than MIN_TARGET_SIZE. */
export async function listSmallTargets(page) {
  const controls = TARGET_ROLES.map((role) => page.getByRole(role)).reduce((union, locator) => union.or(locator));
  const targets = await controls.evaluateAll((elements) =>
    elements.map((element) => ({
      name: element.ariaLabel ?? element.textContent,
      width: element.offsetWidth,
      height: element.offsetHeight,
    })),
  );
  return targets
    .filter(({width, height}) => Math.min(width, height) < MIN_TARGET_SIZE)
    .map(({name, width, height}) => `"${name}" is ${width}x${height}`);
}
