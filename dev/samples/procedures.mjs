import {espressoScenes} from './scenes/espresso.mjs';
import {tireScenes} from './scenes/tire.mjs';
import {drawWall, waterFilterScenes} from './scenes/waterFilter.mjs';

const EXPERT_FRAMING = {scale: 1, offsetX: 0, offsetY: 0, rotationDeg: 0};
const TRAINEE_FRAMING = {scale: 1.06, offsetX: -16, offsetY: 8, rotationDeg: 1.2};

/** Pairs each scene with the narration that has the same key, in the order of `sceneNames`. */
function createSegments(scenes, narration, sceneNames = Object.keys(narration)) {
  return sceneNames.map((name) => ({name, drawScene: scenes[name], text: narration[name]}));
}

const waterFilterNarration = {
  introduction:
    'This is how to replace the water filter, to keep the drinking water clean. You will need a bucket, a towel and a new cartridge.',
  closeValve: 'First, close the supply valve. Move the handle until it stops.',
  releasePressure:
    'Next, release the pressure. Press the red button until the water stops. Be careful, the water may spray.',
  unscrewHousing: 'Now unscrew the housing. Use the bucket to catch the water.',
  removeCartridge: 'Then remove the old cartridge. Throw it in the trash.',
  insertCartridge: 'Next, insert the new cartridge. Do not touch the inside of the filter.',
  openValve: 'Finally, restore the water supply. Make sure that everything stays dry.',
};

const traineeNarration = {
  introduction: 'Okay, today I am changing the water filter.',
  closeValve: 'I start by closing the supply valve with the red handle.',
  releasePressure: 'I am pressing the button to release the pressure.',
  unscrewHousing: 'Then I unscrew the housing over the bucket.',
  removeCartridge: 'I take out the old cartridge, and it goes in the trash.',
  insertCartridge: 'Here is the new cartridge, and I put it in the filter.',
  openValve: 'To finish, I restore the water supply and look for leaks.',
};

const espressoNarration = {
  introduction: 'This is how to clean the coffee machine after closing. You will need a brush and cleaning powder.',
  brushSeal: 'First, clean the seal with the brush. Be careful, the metal is hot.',
  addPowder: 'Next, put the cleaning powder in the basket.',
  runPump: 'Then start the pump. Let it run for ten seconds.',
  rinseBasket: 'Finally, use fresh water to clean the basket.',
};

const tireNarration = {
  introduction:
    'This is how to change a flat tire on the side of the road. You will need a jack, a socket wrench and the spare wheel.',
  placeTriangle: 'First, place the warning sign behind the van. Watch out for traffic.',
  loosenNuts: 'Next, release the wheel with the socket wrench. Apply slow and steady pressure.',
  raiseVan: 'Then raise the van with the jack. Never put your hands under the wheel.',
  removeWheel: 'Next, remove the flat tire. Lift with your legs.',
  mountSpare: 'Then put on the spare wheel. Make sure it is tight.',
  lowerVan: 'Finally, lower the van and check the air pressure.',
};

const expert = {voice: 'slt', pauseSec: 1.5, framing: EXPERT_FRAMING};
const trainee = {voice: 'rms', gloveColor: '#8B6FD6', framing: TRAINEE_FRAMING};

function createTraineeSegments(sceneNames) {
  return createSegments(waterFilterScenes, traineeNarration, ['introduction', ...sceneNames]);
}

export const sampleVideos = [
  {
    ...expert,
    fileName: 'water-filter.mp4',
    gloveColor: '#3E8FDB',
    segments: createSegments(waterFilterScenes, waterFilterNarration),
  },
  {
    ...expert,
    fileName: 'coffee-machine.mp4',
    gloveColor: '#1DA5A5',
    segments: createSegments(espressoScenes, espressoNarration),
  },
  {
    ...expert,
    fileName: 'flat-tire.mp4',
    voice: 'rms',
    gloveColor: '#F2A63B',
    segments: createSegments(tireScenes, tireNarration),
  },
  {
    ...trainee,
    fileName: 'water-filter-faithful.mp4',
    pauseSec: 2.2,
    segments: createSegments(waterFilterScenes, traineeNarration),
  },
  {
    ...trainee,
    fileName: 'water-filter-step-omitted.mp4',
    pauseSec: 2.4,
    segments: createTraineeSegments([
      'closeValve',
      'unscrewHousing',
      'removeCartridge',
      'insertCartridge',
      'openValve',
    ]),
  },
  {
    ...trainee,
    fileName: 'water-filter-step-moved.mp4',
    pauseSec: 1.9,
    segments: createTraineeSegments([
      'closeValve',
      'unscrewHousing',
      'removeCartridge',
      'releasePressure',
      'insertCartridge',
      'openValve',
    ]),
  },
  {
    ...trainee,
    fileName: 'water-filter-wall.mp4',
    pauseSec: 1.2,
    segments: Object.entries(traineeNarration).map(([name, text]) => ({name, drawScene: drawWall, text})),
  },
];
