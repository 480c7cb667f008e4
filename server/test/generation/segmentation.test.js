import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  createFrames,
  createTranscript,
  generateFromRecording,
  generateFromSentences,
  listTitles,
} from './support/recordings.js';

const listStartSecs = ({steps}) => steps.map((step) => step.startSec);

test('leaves out the introduction and the closing remarks', () => {
  const sop = generateFromSentences([
    "Hi, today we're going to sharpen a chisel.",
    'First, flatten the back.',
    'It should shine all over.',
    'Next, hone the bevel.',
    'Ten strokes is enough.',
    "And that's it, thanks for watching.",
  ]);

  assert.deepEqual(listTitles(sop), ['Flatten the back', 'Hone the bevel']);
});

test('names each action of a bare list of instructions in a title', () => {
  const sop = generateFromSentences(['Lock the door.', 'Print the report.', 'Count the bills.', 'Seal the bag.']);

  assert.match(listTitles(sop).join(), /lock the door.*print the report.*count the bills.*seal the bag/i);
});

test('keeps an instruction in the announced step that it directly follows', () => {
  const transcript = [
    ...createTranscript(['First, stop the pump.', 'Press the red button.'], {pauseSec: 0.6}),
    ...createTranscript(['Next, drain the line.', 'Open the lower tap.'], {pauseSec: 0.6, startSec: 8}),
    ...createTranscript(['Finally, close the cabinet.'], {startSec: 15}),
  ];

  assert.deepEqual(listTitles(generateFromRecording({transcript})), [
    'Stop the pump',
    'Drain the line',
    'Close the cabinet',
  ]);
});

test('makes a step of an unannounced instruction that follows a pause', () => {
  const sop = generateFromSentences(['First, stop the pump.', 'Tighten the gland nut.', 'Finally, close the cabinet.']);

  assert.deepEqual(listTitles(sop), ['Stop the pump', 'Tighten the gland nut', 'Close the cabinet']);
});

test('lets a step last until the next one starts', () => {
  const {steps} = generateFromRecording({
    transcript: createTranscript(['First, sand the edge.', 'Next, paint the edge.'], {pauseSec: 20}),
  });

  assert.equal(steps[0].endSec, steps[1].startSec);
});

test('finds the actions within running commentary', () => {
  const chatter = [
    'my uncle had a shop like this and it was really the best place in town',
    'i think that is why i love this kind of work so much',
    'they were very good people but the rent was not cheap',
  ];
  const transcript = createTranscript(
    [
      'hi everyone and welcome back to my garage today',
      ...chatter,
      'so first we are going to pour the primer into the tray',
      'about a liter of it into the deep end',
      ...chatter,
      'now we are going to apply the paint onto the door',
      'in long strokes over the panel with the roller',
      ...chatter,
      'thanks for watching and see you next time',
    ],
    {pauseSec: 0},
  );

  const titles = listTitles(generateFromRecording({transcript}));

  assert.deepEqual(
    titles.map((title) => title.split(' ').slice(0, 3).join(' ')),
    ['Pour the primer', 'Apply the paint'],
  );
});

test('starts a step at each marker', () => {
  const sop = generateFromSentences(['Open the lid.', 'It is stiff.', 'Remove the tray.', 'Wipe the rim.'], {
    markerSecs: [10, 6.5],
  });

  assert.deepEqual(listStartSecs(sop), [1, 6.5, 10]);
});

const LAMP_NARRATION = [
  "Today I'll show you how to change the lamp.",
  'First, open the cover.',
  'Next, pull the lamp.',
  'Then insert the spare.',
  'Finally, close the cover.',
];
const LAMP_TITLES = ['Open the cover', 'Pull the lamp', 'Insert the spare', 'Close the cover'];

test('still finds the steps that the author did not mark', () => {
  const transcript = createTranscript(LAMP_NARRATION);

  const sop = generateFromRecording({transcript, markerSecs: [transcript[3].startSec + 0.5]});

  assert.deepEqual(listTitles(sop), LAMP_TITLES);
});

test('makes no step of the introduction before the first marker', () => {
  const transcript = createTranscript(LAMP_NARRATION);

  const sop = generateFromRecording({transcript, markerSecs: [transcript[1].startSec - 1]});

  assert.deepEqual(listTitles(sop), LAMP_TITLES);
});

test('splits a detected step at a marker within it', () => {
  const transcript = createTranscript(['First, drain the tank.', 'It takes a while.', 'The water is brown.'], {
    pauseSec: 6,
  });

  const sop = generateFromRecording({transcript, markerSecs: [transcript[2].startSec]});

  assert.deepEqual(listStartSecs(sop), [1, transcript[2].startSec]);
});

test('finds the same steps in each repetition of a long narration', () => {
  const sop = generateFromSentences(Array(10).fill(LAMP_NARRATION).flat());

  assert.deepEqual(listTitles(sop), Array(10).fill(LAMP_TITLES).flat());
});

test('makes one step of an action that the speaker announces and then repeats', () => {
  const sop = generateFromSentences(['The next step is to remove the four screws.', 'Remove the screws.']);

  assert.deepEqual(listTitles(sop), ['Remove the four screws']);
});

test('ignores a double tap and markers at the ends of the video', () => {
  assert.deepEqual(listStartSecs(generateFromRecording({durationSec: 30, markerSecs: [0, 10, 10.3, 30, 45]})), [0, 10]);
});

test('splits a long unmarked part by its narration', () => {
  const transcript = createTranscript(['First, drain the tank.', 'Next, scrub the walls.', 'Then, fill the tank.'], {
    pauseSec: 50,
  });

  const sop = generateFromRecording({transcript, markerSecs: [transcript[2].startSec]});

  assert.deepEqual(listTitles(sop), ['Drain the tank', 'Scrub the walls', 'Fill the tank']);
});

test('joins the shortest steps when there are more than 60 markers', () => {
  const markerSecs = Array.from({length: 99}, (_, index) => 5 * (index + 1));

  assert.equal(generateFromRecording({durationSec: 500, markerSecs}).steps.length, 60);
});

test('splits a silent video where the picture changes', () => {
  assert.deepEqual(
    listStartSecs(generateFromRecording({durationSec: 48, frames: createFrames([12, 21, 15])})),
    [0, 10.5, 31.5],
  );
});

test('makes one flagged step without invented content of a silent, still video', () => {
  const {tools, steps} = generateFromRecording({durationSec: 12, frames: createFrames([12])});

  assert.deepEqual(tools, []);
  assert.deepEqual(steps, [
    {
      title: 'Follow the video from 0:00',
      detail: '',
      caution: null,
      startSec: 0,
      endSec: 12,
      imageSec: 6,
      needsReview: true,
    },
  ]);
});

test('adds steps for work done during a long silence', () => {
  const sop = generateFromSentences(['First, open the hatch.'], {durationSec: 150, frames: createFrames([75, 75])});

  assert.deepEqual(listTitles(sop), ['Open the hatch', 'Follow the video from 0:22', 'Follow the video from 1:13']);
});

test('prefers a sharp frame to a blurred one in the middle of the step', () => {
  const frames = createFrames([12]).map((frame) => ({...frame, sharpness: frame.timeSec === 9 ? 200 : 5}));

  assert.equal(generateFromRecording({durationSec: 12, frames}).steps[0].imageSec, 9);
});
