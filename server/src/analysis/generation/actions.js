// Finds the clauses that tell the viewer to do something, and scores how well each would name a step.
import {findHeadNoun} from '../language/phrases.js';
import {joinWords} from '../language/tokens.js';
import {findActionVerb} from '../language/verbs.js';
import {findAntecedent} from './antecedents.js';
import {scoreForms} from './moods.js';
import {
  CAUSATIVE_VERBS,
  NON_ACTION_VERBS,
  findVerbalNoun,
  hasDestination,
  hasLightVerb,
  isTool,
} from './verbClasses.js';

/**
 * @typedef {object} Action
 * @property {Clause} clause
 * @property {string} verb The base form, for an imperative.
 * @property {Token[]} object With a pronoun replaced by its antecedent, if one was found.
 * @property {object[]} modifiers See `Clause`.
 * @property {boolean} isInferred Whether the object comes from an earlier sentence.
 * @property {number} score From 0 to 1.
 * @property {number} sentenceSec The start of the clause's sentence.
 */

const VERB_SCORES = {listed: 1, check: 0.9, unlisted: 0.65, light: 0.55, possibleNoun: 0.5, takingTool: 0.3};
const OBJECT_SCORES = {noun: 1, placeOnly: 0.8, inferred: 0.7, pronounAndPlace: 0.6, none: 0.36};
const CHECK = /^(check|confirm|verify|ensure|make sure)( that)?$/;

/** Rewords the constructions in which the grammatical verb does not name the action. */
function normalizeClause(clause) {
  const {action, subject, object, modifiers, mood} = clause;
  const isThingMoving =
    mood === 'statement' &&
    findHeadNoun(subject) &&
    (action.particle || (action.lemma === 'go' && hasDestination(clause)));
  if (isThingMoving && CAUSATIVE_VERBS.has(action.lemma)) {
    const [particle] = clause.tokens.slice(clause.lead.length + 1);
    const isParticleSeparate = action.particle && !modifiers.some(({tokens}) => tokens[0] === particle);
    const particles = isParticleSeparate ? [{preposition: null, object: [], tokens: [particle, ...object]}] : [];
    return {verb: CAUSATIVE_VERBS.get(action.lemma), object: subject, modifiers: [...particles, ...modifiers]};
  }
  const verb = findVerbalNoun(clause)?.lemma;
  if (verb) {
    return action.lemma === 'give' ? {verb, object, modifiers: modifiers.slice(1)} : {verb, object: subject, modifiers};
  }
  return {verb: action.lemma, object, modifiers};
}

function scoreVerb(clause, {verb, object}) {
  const {action, lead} = clause;
  if (NON_ACTION_VERBS.has(verb) || action.token.tag === 'AUX' || /^(you|me|us)$/.test(object[0]?.word)) {
    return 0;
  }
  if (verb === action.lemma && hasLightVerb(clause)) {
    return isTool(object) ? VERB_SCORES.takingTool : VERB_SCORES.light;
  }
  // With no subject before it and no determiner after it, the word may be a noun: "water damage on the left".
  const isMarked = /DET|PRON|NUM/.test(object[0]?.tag) || lead.some(({tag}) => /PRON|TO|AUX|ADV/.test(tag));
  if (!isMarked && !action.token.isTaggedVerb && !action.particle) {
    return VERB_SCORES.possibleNoun;
  }
  return findActionVerb(verb) ? VERB_SCORES.listed : VERB_SCORES.unlisted;
}

function scoreObject({object, modifiers, isInferred}) {
  if (findHeadNoun(object) || object.some(({tag, word}) => tag === 'NUM' || word === 'everything')) {
    return isInferred ? OBJECT_SCORES.inferred : OBJECT_SCORES.noun;
  }
  if (!modifiers.some((modifier) => modifier.preposition && findHeadNoun(modifier.object))) {
    return OBJECT_SCORES.none;
  }
  return object.length > 0 ? OBJECT_SCORES.pronounAndPlace : OBJECT_SCORES.placeOnly;
}

/** The classifier often takes a plain instruction for another kind, so those count in part, and chatter counts against it. */
function scoreSentence({instruction, tool, warning, description, chatter}) {
  return (instruction + 0.4 * warning + 0.3 * description + 0.2 * tool) ** 0.75 * Math.min(1, 1.4 * (1 - chatter));
}

/** Returns the action of the clause at `index`, with the score of its verb and object. */
function readAction({clauses, tokens}, index, previousClauses) {
  const [clause, next] = clauses.slice(index);
  const verb = clause.action.lemma;
  const complement = clause.tokens.slice(clause.lead.length + 1);
  if (next?.link === 'embedded' && CHECK.test(joinWords([{word: verb}, ...complement]))) {
    const modifiers = [{preposition: null, object: [], tokens: [...complement, ...next.tokens], isClause: true}];
    return {
      verb,
      object: [],
      modifiers,
      isInferred: false,
      score: verb === 'make' ? VERB_SCORES.light : VERB_SCORES.check,
    };
  }
  const normalized = normalizeClause(clause);
  // An antecedent from further back than the previous sentence is wrong more often than right.
  const antecedent = findAntecedent(normalized.object, clause, [...previousClauses, ...clauses.slice(0, index)]);
  const isInferred = antecedent !== null && !tokens.includes(antecedent[0]);
  const action = {...normalized, object: antecedent ?? normalized.object, isInferred};
  return {...action, score: scoreVerb(clause, action) * scoreObject(action)};
}

function listActions(sentence, previousClauses) {
  return sentence.clauses.flatMap((clause, index) => {
    const action = clause.formScore > 0 ? readAction(sentence, index, previousClauses) : {score: 0};
    const score = action.score * clause.formScore * scoreSentence(sentence.kinds);
    return score > 0 ? [{...action, clause, score, sentenceSec: sentence.startSec}] : [];
  });
}

/** Adds `formScore` to each clause of the sentences, and `actions` to each sentence. */
export function findActions(parsedSentences) {
  const sentences = parsedSentences.map((sentence) => ({...sentence, clauses: scoreForms(sentence.clauses)}));
  return sentences.map((sentence, index) => ({
    ...sentence,
    actions: listActions(sentence, sentences[index - 1]?.clauses ?? []),
  }));
}
