// Scores how far the grammar of a clause presents it as something to do now, whatever its verb and object are.
import {joinWords} from '../language/tokens.js';
import {findActionVerb} from '../language/verbs.js';
import {SEQUENCE_WORD} from './passages.js';
import {CAUSATIVE_VERBS, hasLightVerb} from './verbClasses.js';

const SCORES = {direct: 1, indirect: 0.9, state: 0.6, precondition: 0.5, elaboration: 0.45, remote: 0.3, none: 0};
const DIRECTIVE = /\b(is|be) ((important|necessary|essential|best|better|easiest) )?to\b/;
const ANNOUNCEMENT = /\b(step|thing|job|do|time)\b/;
const ADVICE = /\b(suggest|recommend|important|sure)( that)?$/;
const HABIT = /\b(every (\w+ )?|times an? )(hours?|day|morning|night|shift|week|month|year)\b/;
const REMOTE = /\b(could|may|might|yesterday|tomorrow|ago|later|(last|next) (time|week|month|year))\b/;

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
  if (!governor || (governor.action.lemma === 'be' && ANNOUNCEMENT.test(joinWords(governor.tokens)))) {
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

function scoreMainClause({tokens, mood, lead, subject, action, modifiers, condition}) {
  const leadText = joinWords(lead);
  if (mood === 'statement') {
    const isDone = /^(he|she)$/.test(subject[0]?.word) || DIRECTIVE.test(leadText) || CAUSATIVE_VERBS.has(action.lemma);
    return isDone && !/\b(can|could|may|might|would)\b/.test(leadText) ? SCORES.indirect : SCORES.none;
  }
  const isCompleted = action.token.form === 'past' && mood !== 'passive' && /\b(have|has|had|am|are)\b/.test(leadText);
  const isHabit = mood === 'personal' && HABIT.test(joinWords(tokens));
  if (isCompleted || isHabit || REMOTE.test(leadText)) {
    return SCORES.remote;
  }
  // Without a time, a place or an obligation, a passive more often describes a state: "the valve is closed".
  const isEvent =
    SEQUENCE_WORD.test(leadText) || /\b(be|gets?|needs?)\b/.test(leadText) || modifiers.length > 0 || condition;
  return mood === 'passive' && !isEvent ? SCORES.state : SCORES.direct;
}

function scoreForm(clause, previous) {
  const {action, polarity, mood, link} = clause;
  if (!action || polarity !== 'positive' || mood === 'question' || link === 'reason') {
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
  for (const clause of parsedClauses) {
    clauses.push({...clause, formScore: scoreForm(clause, clauses.at(-1))});
  }
  return clauses;
}
