import {readWordList} from '../language/wordLists.js';
import {getStem} from '../language/words.js';

const readList = (name) => readWordList(new URL(`wordLists/${name}.txt`, import.meta.url));
const createSet = (text) => new Set(text.split(' '));

export const TOOLS = new Set(readList('tools'));
export const POSSIBLE_TOOLS = new Set(readList('possibleTools'));
export const WORK_OBJECTS = new Set(readList('workObjects'));
export const NOUNS = new Set([...WORK_OBJECTS, ...TOOLS, ...POSSIBLE_TOOLS]);

export const MODIFIERS = new Set(readList('modifiers'));
export const NON_TOOLS = new Set(readList('nonTools'));
export const NON_ACTION_VERBS = new Set(readList('nonActionVerbs'));
export const COMMON_VERBS = new Set(readList('commonVerbs'));
export const OBSCENITIES = new Set(readList('obscenities'));
export const LIGHT_VERBS = new Set(readList('lightVerbs'));
export const HAZARD_STEMS = new Set(readList('hazards').map(getStem));
export const WEAK_HAZARD_STEMS = new Set(readList('weakHazards').map(getStem));

export const DETERMINERS = createSet(
  'a an the this that these those my your our his her its their some any each every both another all',
);
export const OBJECT_PRONOUNS = createSet('it them this that these those everything one him');
export const AGENT_PRONOUNS = createSet('i we you');
export const PARTICLES = createSet('up down on off in out back over away together apart aside through around');
export const PREPOSITIONS = createSet(
  'of to in into on onto round at by for from with without about over under through around across along against above below behind between inside outside near beside underneath beneath toward towards past using like',
);
export const SUBORDINATORS = createSet(
  'if when whenever once after before until till because since while as unless where whether although though',
);
export const FINITE_AUXILIARIES = createSet(
  'is are was were has have had will would can could should may might must does did am',
);
export const CONNECTIVES = createSet(
  'and but so then now next first second third finally lastly last okay ok alright right well afterwards yeah um uh',
);
export const ADVERBS = createSet('just also always simply still again really even now then first next please upside');

export function getSingular(text) {
  return text
    .replace(/knives$/, 'knife')
    .replace(/(ch|sh|x|ss)es$/, '$1')
    .replace(/(..[^aeiou])ies$/, '$1y')
    .replace(/([^s])s$/, '$1');
}

/** Tells whether a list of singular nouns holds `text`, which may be a plural. */
export function isListed(nouns, text) {
  return nouns.has(text) || nouns.has(getSingular(text));
}
