// Scores how far the grammar of a clause presents it as something to do now, whatever its verb and object are.
import {listWordClasses} from '../language/lexicon.js';
import {joinWords} from '../language/tokens.js';
import {findActionVerb} from '../language/verbs.js';
import {SEQUENCE_WORD} from './passages.js';
import {CAUSATIVE_VERBS, findVerbalNoun, hasLightVerb} from './verbClasses.js';

const SCORES = {direct: 1, indirect: 0.9, state: 0.6, precondition: 0.5, elaboration: 0.45, remote: 0.3, none: 0};
const DIRECTIVE = /\b(is|be) ((important|necessary|essential|best|better|easiest) )?to\b/;
const ANNOUNCEMENT = /\b(step|stage|thing|job|task|do|time)\b/;
// "The first step in removing the pump is …" names the goal before the step.
const GOAL = /\b(step|stage|thing|job|task) in$/;
const ADVICE = /\b(suggest|recommend|important|sure)( that)?$/;
const HABIT = /\b(every (\w+ )?|times an? )(hours?|day|morning|night|shift|week|month|year)\b/;
const REMOTE = /\b(could|may|might|yesterday|tomorrow|ago|later|(says?|said) to|(last|next) (time|week|month|year))\b/;
const SUPPOSITION = /\b(imagine|suppose|supposing|pretend|let us say|what if)\b/;

/** Tells whether a clause predicts harm rather than a step: "and you will strip the thread". */
export function isConsequence({lead, action}) {
  const leadText = joinWords(lead);
  const isPrediction = /\byou (will|would|could|can|might|may)\b/.test(leadText) && !SEQUENCE_WORD.test(leadText);
  return (
    isPrediction && !leadText.endsWith(' to') && listWordClasses([action.token]).some((name) => /hazards/i.test(name))
  );
}

/** Tells whether a clause rejects its action, before the verb or in the object: "put no oil on the belt". */
export function isNegative({polarity, object}) {
  return polarity !== 'positive' || /^(no (?!more|less)|neither )/.test(joinWords(object));
}

/** "I suggest that you mark the cap" and "once you have secured the wrench" still name work to be done. */
function scoreSubordinateClause({mood, link, lead}, previous) {
  if (mood !== 'personal') {
    return SCORES.none;
  }
  if (link === 'embedded' && previous?.polarity === 'positive' && ADVICE.test(joinWords(previous.tokens))) {
    return SCORES.indirect;
  }
  return /\b(once|after)\b/.test(joinWords(lead)) ? SCORES.precondition : SCORES.none;
}

/** "To" and "by" name the real action after "use the key", and only explain it after "turn the key". */
function scoreDependentClause(governor) {
  if (!governor || (/^(be|time)$/.test(governor.action.lemma) && ANNOUNCEMENT.test(joinWords(governor.tokens)))) {
    return SCORES.indirect;
  }
  const {action, object, formScore} = governor;
  if (/^(say|tell|think)$/.test(action.lemma)) {
    return SCORES.none;
  }
  const isComplete =
    findActionVerb(action.lemma) && !hasLightVerb(governor) && !/^some(one|body)$/.test(object[0]?.word);
  return formScore * (isComplete ? SCORES.elaboration : SCORES.direct);
}

function scoreMainClause(clause) {
  const {tokens, mood, lead, subject, action, modifiers, condition} = clause;
  const leadText = joinWords(lead);
  if (mood === 'statement') {
    const isAnnounced = action.token.form === 'gerund' && ANNOUNCEMENT.test(joinWords(subject));
    const isReworded = CAUSATIVE_VERBS.has(action.lemma) || findVerbalNoun(clause);
    const isDone = /^(he|she)$/.test(subject[0]?.word) || DIRECTIVE.test(leadText) || isAnnounced || isReworded;
    return isDone && !/\b(can|could|may|might|would)\b/.test(leadText) ? SCORES.indirect : SCORES.none;
  }
  const isCompleted = action.token.form === 'past' && mood !== 'passive' && /\b(have|has|had|am|are)\b/.test(leadText);
  const isHabit = mood === 'personal' && HABIT.test(joinWords(tokens));
  const isGoal = action.token.form === 'gerund' && GOAL.test(leadText);
  if (isCompleted || isHabit || isGoal || REMOTE.test(leadText)) {
    return SCORES.remote;
  }
  // Without a time, a place or an obligation, a passive more often describes a state: "the valve is closed".
  const isEvent =
    SEQUENCE_WORD.test(leadText) || /\b(be|gets?|needs?)\b/.test(leadText) || modifiers.length > 0 || condition;
  return mood === 'passive' && !isEvent ? SCORES.state : SCORES.direct;
}

/** "Imagine you drop it" and "force it and you will crack it" only suppose their actions. */
function isSupposed(clause, previous, next) {
  const isThreatened = next?.lead[0]?.word === 'and' && isConsequence(next);
  const isImagined = SUPPOSITION.test(joinWords([...(previous?.tokens ?? []), ...clause.lead]));
  return isThreatened || isImagined || (Boolean(previous) && isConsequence(clause));
}

function scoreForm(clause, previous, next) {
  const {action, mood, link} = clause;
  if (!action || isNegative(clause) || mood === 'question' || link === 'reason' || isSupposed(clause, previous, next)) {
    return SCORES.none;
  }
  if (link === 'condition' || link === 'embedded') {
    return scoreSubordinateClause(clause, previous);
  }
  if (link === 'purpose' || link === 'means') {
    return scoreDependentClause(previous);
  }
  return link === 'coordinate' && previous.polarity === 'positive' ? previous.formScore : scoreMainClause(clause);
}

/** Adds `formScore`, from 0 to 1, to the clauses of one sentence. */
export function scoreForms(parsedClauses) {
  const clauses = [];
  for (const [index, clause] of parsedClauses.entries()) {
    clauses.push({...clause, formScore: scoreForm(clause, clauses.at(-1), parsedClauses[index + 1])});
  }
  return clauses;
}
