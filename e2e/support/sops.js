import {createUser, saveSteps} from '../../server/test/support/factories.js';
import {pressButton} from './page.js';
import {uploadSample} from './samples.js';

const LONG_SENTENCE =
  'Hold the housing with both hands and turn it counterclockwise until the seal lets go, then check the thread. ';

const createText = (length) =>
  LONG_SENTENCE.repeat(Math.ceil(length / LONG_SENTENCE.length))
    .slice(0, length)
    .trim();

export function openSop(stack, user, sop, options) {
  return stack.openApp({user, route: {name: 'SopDetail', params: {sopId: sop.id}}, ...options});
}

/** Returns a free user and their processed sample, with one critical step and one that is flagged for wording. */
export async function createFlaggedSop(stack) {
  const user = await createUser(stack.server);
  const generatedSop = await uploadSample(stack, user, 'water-filter', 'Replace the water filter');
  const steps = generatedSop.steps.map((step, index) => ({...step, needsReview: index === 3, isCritical: index === 1}));
  return {user, sop: await saveSteps(user, generatedSop, steps)};
}

/** Returns the fields of a save request with 60 long steps that reuse the clips and images of `sop`. */
export function createLongContent(sop) {
  return {
    title: createText(80),
    purpose: createText(300),
    description: createText(200),
    tools: [createText(100), 'Filter wrench', 'Bucket', 'Towel', 'Food-safe silicone grease'],
    steps: Array.from({length: 60}, (_value, index) => ({
      ...sop.steps[index % sop.steps.length],
      id: undefined,
      title: createText(200),
      detail: createText(index === 2 ? 4000 : 600),
      caution: index % 2 === 0 ? createText(200) : null,
      isCritical: index % 3 === 0,
      needsReview: index % 2 === 0,
    })),
  };
}

/** Exports the open SOP, and returns the HTML that the app handed to the print engine. */
export async function exportPdfHtml(page) {
  await pressButton(page, 'More options');
  await pressButton(page, 'Export PDF');
  const html = await page.waitForFunction(() => window.stepwright.platform.outputs.pdfs[0]?.html);
  return html.jsonValue();
}
