/** Drags from the point `from` to `to`. Both are `[x, y]` in fractions of the box of `locator`, and may be outside it. */
export async function dragAcross(locator, from, to) {
  // Hovering waits until the screen's transition has ended.
  await locator.hover();
  const {x, y, width, height} = await locator.boundingBox();
  const getPoint = ([ratioX, ratioY]) => [x + ratioX * width, y + ratioY * height];
  const {mouse} = locator.page();
  await mouse.move(...getPoint(from));
  await mouse.down();
  await mouse.move(...getPoint(to), {steps: 4});
  await mouse.up();
}
