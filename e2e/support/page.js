// Actions on a Playwright page. Screens below the top one stay in the document, hidden.

const getVisibleText = (page, text) => page.getByText(text).filter({visible: true}).first();

/** Presses the topmost button whose accessible name is `name`, which is a whole string or a RegExp. */
export function pressButton(page, name) {
  return page.getByRole('button', {name, exact: true}).last().click();
}

export function fillField(page, label, text) {
  return page.getByLabel(label, {exact: true}).last().fill(text);
}

export function waitForText(page, text) {
  return getVisibleText(page, text).waitFor();
}

export function scrollToText(page, text) {
  return getVisibleText(page, text).evaluate((element) => element.scrollIntoView());
}

export function openRoute(page, name, params) {
  return page.evaluate((route) => window.stepwright.navigation.navigate(route.name, route.params), {name, params});
}
