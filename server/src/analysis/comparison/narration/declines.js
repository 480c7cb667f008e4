// Recognizes that a speaker is not doing an action. Patterns match normalized text: "I won't" is "i will not".
import {areOpposites, areSynonyms, extractTerms} from './terms.js';

const OPENING = '^(?:(?:and|but|so|okay|oh|oops|whoops|well|yeah|actually|sorry|wait|nah|no) )*';
const SUBORDINATOR = '(?:what|like|that|until|if|where|sure|so(?= \\w+ do not \\w))';
const SPEAKER = `(?:${OPENING}|(?<!\\b${SUBORDINATOR} )\\b(?:i|we|let us) )`;
const AUXILIARY = '(?:am|are|was|were|do|did|have|had|will|would|can|could|dare|going to|have to|better|rather)';
const ADVERB = '(?:just|really|actually|still|also|probably|totally|completely|definitely)';
const OBSERVATION = '(?:see|seeing|hear|hearing|feel|feeling|smell|notice|want(?! to)|sure|too|bad|much|a|an|one)';

// The ways in which English says that something is not done, by kind.
const DECLINE_PATTERNS = {
  // "I didn't lock it", "not checking that". "I don't see any leaks" is an observation.
  negation: [
    new RegExp(`${SPEAKER}(?:(?:${AUXILIARY}|${ADVERB}) )*(?:not|never)\\b(?! ${OBSERVATION}\\b)`),
    /\b(not|never|nothing('s| is)) (been|got|get|gets|getting|being) \w+ed\b/,
    /\bnot (\w+ ){1,6}yet\b|\bnot \w+ing (it|that|them|the)\b|\bnot happening\b/,
  ],
  omission: [
    /\b(forg[eo]t\w*|skip\w*|omit\w*|missed|neglected|overlooked|ignor\w+|blanked|slipped my mind)\b/,
    /\b(left|leave|leaving) out\b|\b(will|to|am) (pass|passing) on\b|\b(give|giving|gave) (up$|.*\ba miss\b)|\bnever mind\b/,
  ],
  needlessness: [
    /(?<!\b(what|that|which) \w+ do )\b(not|never|why) (\w+ ){0,3}(bother\w*|worry about|worth|necessary|need\w*|required|have to)\b/,
    /\bno (\w+ )?(need|needed|time|point|reason|sense|use)\b|\b(pointless|unnecessary|overkill|waste of time|who needs)\b/,
  ],
  inability: [
    /\b(i|we) ((ran|have run|are|am|are all) out of|have (got )?no)\b|\bso no\b|\bthere is no (way|room)\b/,
    /\b(unable|not able|too (\w+ ){1,2})\s?to\b|\b(none|no \w+) left\b|\bwill not (budge|open|start|come)\b/,
    /\bnothing to (?!it|worry|report)\w+|\btoo \w+ for (me|us)\b/,
  ],
  doingWithout: [
    /\b(go|going|do|doing|manage|fine)( \w+){0,4} without (?!\w+ing)|\b(instead of|rather than) \w+ing\b/,
    /\b(i|we) (will |am |are |just )*(assume|assuming|trust|guessing|reusing)\b/,
  ],
  postponement: [
    /\b(later|tomorrow|next time|another (time|day)|other time|for now|in a (bit|while)|after (lunch|break))\b/,
    /\b(can (wait|stay)|(have|has) to wait|(hold|holding) off)\b|\bwill\b.*\b(in the morning|afterwards|end of the (day|shift))\b/,
    /\b(i|we) will (come back|get back|.* (after|at the end)$)/,
  ],
  delegation: [
    /\b(someone|somebody) else\b|\bnot my job\b|\b(i|we) (will|am going to) ((let|ask) (?!it|them|this|that)|get (\w+ ){1,2}to )/,
  ],
  leavingAsIs: [/\b(leave|leaving|left|stays?) (\w+ ){0,4}(alone|as (it is|is|they are)|where (it is|they are))\b/],
  sufficiency: [/\b(that|it|this) will (have to )?do$|\bprobably (\w+ )?(enough|fine|okay|right|good)\b/],
  counterfactual: [
    /\b(i|we|you) would (?!say|like|better)|\b(should|could|would) have\b|\bif (i|we) had\b/,
    /\b(supposed|meant|ought|(i was|we were) going) to\b|\b(normally|ideally|pretend\w*|imagine)\b/,
  ],
};
const QUESTION_OPENINGS = [
  '(?:do|did|am|was|are|were|have|can|could|should|shall|must) (?:i|we)',
  '(?:is|are|does) (?:there|it|this|that)',
  '(?:do|does|is|are) .* (?:have to|need\\w*|necessary|required)',
  "how (?:do|would|am)|where(?:'s| is| are| did)",
];
const QUESTION_PATTERN = new RegExp(`${OPENING}(?:${QUESTION_OPENINGS.join('|')})\\b`);
// These contain the words of a refusal, but the action is done.
const NON_DECLINE_PATTERN =
  /\b((not|never|almost|nearly|before i) (want to )?(forget|forgot|skip|miss|missed)|(seconds?|minutes?) later|(like|as|how|where) \w+ (am|are|is) (supposed|meant) to)\b/;

// These depend on the step: "no oil" declines "Add oil", but "no leaks" does "Check for leaks".
// "So there's no water" gives the result of an action.
const RESULT_CLAUSE = /\w \b(?:so|until|till|sure) (?:that )?there\b.*/;
const NEGATED_WORDS = /\b(?:no|not|never|without|why|(?:is|are|'s) out of)((?: \w+){1,3})/;
const UNCHANGED_STATE =
  /\b(?:(?:i|we|will|am|are) (?:keep|keeping)|stay|stays|staying|still|(?:work|working) with)\b(.*)/;
const LEAVING =
  /(?:\b(?:i|we) (?:(?:will|am|are|have|just|going to) )*(?:leave|left)|\bleaving)\b(?!.* to (?:dry|cool|soak|set))/;
const OTHER_PERSON_ACTION =
  /\b(?!(?:i|we|you|it|that|this|they|which) )\w+ (?:can|will|(?:gets|likes|prefers|wants) to) (\w+)/;
const SUFFICIENT_STATE =
  /\b(?:looks?|seems?) (?:\w+ enough|(?:fine|okay|good|alright) to me)\b|\bso (?:it|they) stays?$/;
const GENERAL_VERBS = new Set(['do', 'get', 'handle', 'deal', 'finish', 'sort']);
const CHECKING_TITLE = /\b(check|inspect|look|test|verify|confirm|examine|ensure|sure|listen|feel|assess|watch)\b/i;
const WAITING_TEXT = /\b(leave|let|allow|aside)\b|^(wait|rest|soak|cool)/i;

const DOUBTFUL_PATTERN =
  /\b(not|never|without|leave|leaving|instead|should|already|if|maybe|still|wrong|broken|stuck|probably|enough|earlier|stay|stays|staying)\b/;

/** True if the speaker says that an action is left out, whatever the step. */
export function isDecline(text) {
  const patterns = Object.values(DECLINE_PATTERNS).flat();
  return !NON_DECLINE_PATTERN.test(text) && patterns.some((pattern) => pattern.test(text));
}

/** Someone who asks about an action is not doing it. Recognized speech has no question marks, so word order decides. */
export function isQuestion(text) {
  return QUESTION_PATTERN.test(text);
}

/** True if the text has a word that often, but not always, means that an action is left out. */
export function mayBeDecline(text) {
  return DOUBTFUL_PATTERN.test(text);
}

function negatesTitle(text, {title, titleTerms}) {
  const [negatedTerm] = extractTerms(text.replace(RESULT_CLAUSE, '').match(NEGATED_WORDS)?.[1] ?? '');
  const essentialTerms = CHECKING_TITLE.test(title) ? titleTerms.slice(0, 1) : titleTerms;
  return (
    essentialTerms.some((term) => term === negatedTerm || areSynonyms(term, negatedTerm)) &&
    !NEGATED_WORDS.test(title.toLowerCase())
  );
}

function keepsOppositeState(text, {titleTerms}) {
  const unchangedTerms = extractTerms(text.match(UNCHANGED_STATE)?.[1] ?? '');
  return unchangedTerms.some(
    (term) => !titleTerms.includes(term) && titleTerms.some((titleTerm) => areOpposites(term, titleTerm)),
  );
}

function delegatesStep(text, {titleTerms}) {
  const verb = text.match(OTHER_PERSON_ACTION)?.[1];
  return verb !== undefined && (GENERAL_VERBS.has(verb) || titleTerms.includes(extractTerms(verb)[0]));
}

/** True if words that could also describe work mean that this step is left out: "I'm leaving the cover on". */
export function declinesStep(text, profile) {
  return (
    negatesTitle(text, profile) ||
    keepsOppositeState(text, profile) ||
    delegatesStep(text, profile) ||
    (SUFFICIENT_STATE.test(text) && !CHECKING_TITLE.test(profile.title)) ||
    (LEAVING.test(text) && !WAITING_TEXT.test(profile.text))
  );
}
