import assert from 'node:assert/strict';
import {beforeEach, test} from 'node:test';
import sharp from 'sharp';
import {drawAnnotation, parseAnnotatedFile} from '../../src/features/videos/annotations.js';
import {createReadySop, createUser, saveSteps} from '../support/factories.js';
import {useTestServer} from '../support/testServer.js';

const ARROW = {shape: 'arrow', fromX: 0.1, fromY: 0.25, toX: 0.9, toY: 0.25};
const CIRCLE = {shape: 'circle', fromX: 0.75, fromY: 0.75, toX: 0.25, toY: 0.25};
const [WIDTH, HEIGHT] = [400, 800];

const server = useTestServer();
let user;
let sop;

beforeEach(async () => {
  user = await createUser(server);
  sop = await createReadySop(server, user);
});

/** Draws on a black frame, and returns whether each `[x, y]` of `points`, in fractions, has become orange. */
async function listPaintedPoints(annotation, points) {
  const frame = sharp({create: {width: WIDTH, height: HEIGHT, channels: 3, background: 'black'}});
  const image = await drawAnnotation(await frame.jpeg().toBuffer(), annotation);
  const redValues = await sharp(image).extractChannel('red').raw().toBuffer();
  return points.map(([x, y]) => redValues[y * HEIGHT * WIDTH + x * WIDTH] > 200);
}

test('draws an arrow between its points', async () => {
  assert.deepEqual(
    await listPaintedPoints(ARROW, [
      [0.5, 0.25],
      [0.5, 0.5],
    ]),
    [true, false],
  );
});

test('draws a circle that touches its box and leaves the middle free', async () => {
  assert.deepEqual(
    await listPaintedPoints(CIRCLE, [
      [0.5, 0.25],
      [0.25, 0.5],
      [0.5, 0.5],
    ]),
    [true, true, false],
  );
});

test("saves an annotation and names it in the path of the step's image", async () => {
  const [step] = (await saveSteps(user, sop, [{...sop.steps[0], annotation: ARROW}])).steps;

  assert.deepEqual(step.annotation, ARROW);
  assert.deepEqual(parseAnnotatedFile(new URL(step.imageUrl).pathname), {
    storedFile: new URL(sop.steps[0].imageUrl).pathname,
    annotation: ARROW,
  });
});

test('keeps annotations through a change of title', async () => {
  await saveSteps(user, sop, [{...sop.steps[0], annotation: CIRCLE}]);

  const {body} = await user.api.patch(`/sops/${sop.id}`).send({title: 'Another title'}).expect(200);

  assert.deepEqual(body.steps[0].annotation, CIRCLE);
});

test('drops the annotation of a step without an image', async () => {
  const {steps} = await saveSteps(user, sop, [{title: 'Wash up', annotation: ARROW}]);

  assert.equal(steps[0].annotation, null);
});

test('refuses a point outside the image', async () => {
  const steps = [{...sop.steps[0], annotation: {...ARROW, toX: 1.5}}];

  await user.api.put(`/sops/${sop.id}/steps`).send({baseRevision: sop.revision, steps}).expect(400);
});
