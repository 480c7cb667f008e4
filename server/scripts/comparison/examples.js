// Turns scripted procedures into the examples of each part of the narration model.
import {createAttempt, createRandom, createSop, recordBlocks} from '../../benchmark/comparison/scripts.js';
import {assessCoverage} from '../../src/analysis/comparison/narration/coverage.js';
import {assessRefusal} from '../../src/analysis/comparison/narration/refusals.js';
import {listRelevanceFeatures} from '../../src/analysis/comparison/narration/relevance.js';
import {listStatements} from '../../src/analysis/comparison/narration/statements.js';
import {createProcedure} from '../../src/analysis/comparison/narration/stepProfiles.js';
import {listSubjectFeatures, scoreStatements} from '../../src/analysis/comparison/narration/subjects.js';

const STEPS_PER_WORDING = 5;
const RELATED_COUNT = 8;
const UNRELATED_COUNT = 12;

const getRandom = createRandom(0);
const pickItem = (items) => items[Math.floor(getRandom() * items.length)];
const parseSentences = (sentences) => listStatements(recordBlocks([sentences], getRandom).recording.transcript);
const createQuestion = (features, isTrue, source) => ({choices: [{}, features], answer: Number(isTrue), source});

/** Adds the profiles that the comparison makes of a script. */
export function addProfiles(script, source) {
  const {steps, reference} = createSop(script, getRandom);
  const procedure = createProcedure(steps, reference.transcript);
  return {
    ...script,
    source,
    procedure,
    steps: script.steps.map((step, index) => ({...step, profile: procedure.profiles[index]})),
  };
}

export function listSubjectExamples({steps, smallTalk, overview, procedure, source}, remarks) {
  const label = (sentences, answer) => parseSentences(sentences).map((statement) => ({...statement, answer}));
  const listSteps = (key) => steps.flatMap((step, index) => label(step[key], index));
  const [opening, closing] = overview.map((sentence) => label([sentence], steps.length));
  const [greeting, farewell, ...asides] = label([...remarks, ...smallTalk], steps.length + 1);
  const work = listSteps('done');
  const body = [...opening, ...work.toSpliced(Math.floor(work.length / 2), 0, ...asides), ...closing];
  const narrations = [
    source % 2 === 0 ? body : [greeting, ...body, farewell],
    listSteps('declined'),
    listSteps('partly'),
  ];
  return narrations.flatMap((statements) =>
    listSubjectFeatures(statements, procedure).map((choices, index) => ({
      choices,
      answer: statements[index].answer,
      source,
    })),
  );
}

function createRefusalExample(text, profile, isRefusal, source) {
  const statements = parseSentences([text]);
  const {focus} = assessRefusal(statements, profile) ?? {};
  const {context} = statements.find(({scopes}) => scopes.includes(focus)) ?? {};
  const features = assessRefusal(
    statements.filter((statement) => statement.context === context),
    profile,
  )?.features;
  return createQuestion(features ?? {}, isRefusal, source);
}

/** Most steps are done, so those wordings count three times. */
export function listRefusalExamples({steps, source}) {
  return steps.flatMap(({done, partly, declined, profile}) => [
    ...done.flatMap((text) => Array(3).fill(createRefusalExample(text, profile, false, source))),
    ...partly.map((text) => createRefusalExample(text, profile, false, source)),
    createRefusalExample(declined.join('. '), profile, true, source),
  ]);
}

/** Fills a wording with steps of the form "Close the valve", whose verb takes a regular -ing. */
export function listWordingExamples({template, verdict}, scripts) {
  const steps = scripts
    .flatMap((script) => script.steps)
    .filter(({title}) => /^\w+([^aeiou]{2}|[^e]e) the (?!.* and )/.test(title));
  return Array.from({length: STEPS_PER_WORDING}, () => {
    const {title, done, profile} = pickItem(steps);
    const [, verb, object] = title.toLowerCase().match(/^(\w+) (.*)/);
    const values = {
      do: `${verb} ${object}`,
      doing: `${verb.replace(/e$/, '')}ing ${object}`,
      it: object,
      said: done[0],
    };
    const text = template.replace(/{(\w+)}/g, (_, name) => values[name]);
    return createRefusalExample(text, profile, verdict === 'missed', template);
  });
}

/**
 * Most steps are done in full, so the complete wordings count several times, also joined into one sentence. One
 * sentence of a complete wording is a further partial one, where the step has parts.
 */
export function listCoverageExamples({steps, source}) {
  const createExample = (sentences, profile, isPartial) =>
    createQuestion(assessCoverage(parseSentences(sentences), profile).features, isPartial, source);
  return steps.flatMap(({done, expert, partly, profile}) => [
    ...Array(5).fill(createExample(done, profile, false)),
    ...Array(5).fill(createExample([done.join(' and ')], profile, false)),
    ...(partly.length > 0 && done.length > 1 ? done.map((text) => createExample([text], profile, true)) : []),
    createExample(expert, profile, false),
    ...(partly.length > 0 ? [createExample(partly, profile, true)] : []),
  ]);
}

/** Every fourth narration is long: remarks and talk of other work stand between its sentences, as in a real video. */
export function listRelevanceExamples(script, scripts, model) {
  const others = scripts.filter((other) => other !== script);
  const pickAside = () => [pickItem(pickItem(others).smallTalk), ...pickItem(pickItem(others).steps).expert];
  return Array.from({length: RELATED_COUNT + UNRELATED_COUNT}, (_, index) => {
    const isRelated = index < RELATED_COUNT;
    const {sentences} = createAttempt(isRelated ? script : pickItem(others), getRandom);
    const narration = index % 4 === 0 ? sentences.flatMap((sentence) => [sentence, ...pickAside()]) : sentences;
    const statements = scoreStatements(parseSentences(narration), script.procedure, model);
    return createQuestion(listRelevanceFeatures(statements, script.procedure) ?? {}, isRelated, script.source);
  });
}
