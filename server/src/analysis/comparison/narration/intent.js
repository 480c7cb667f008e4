// Recognizes how a speaker relates to an action. Patterns match normalized text: "I won't" is "i will not".

const OPENING = String.raw`^(?:(?:and|but|so|okay|oh|oops|whoops|well|yeah|actually|sorry|wait|hmm|nah|no) )*`;
const SPEAKER = String.raw`(?:${OPENING}|\b(?:i|we|let us|so) )`;
const AUXILIARIES = String.raw`(?:(?:am|are|was|were|do|did|have|had|will|would|can|could|shall|just|really|actually|still|also|probably|totally|completely|going to|have to) )*`;
const OBSERVATION = String.raw`(?:see|seeing|hear|hearing|feel|feeling|smell|notice|want (?!to)|sure|too|bad|much|(?:a|an|one|be)\b)`;

// The ways in which English says that an action is not done, by kind.
const DECLINE_PATTERNS = {
  // "I didn't lock it", "not checking that". "I don't see any leaks" is an observation.
  negation: new RegExp(`${SPEAKER}${AUXILIARIES}(?:not|never) (?!${OBSERVATION})`),
  passiveNegation:
    /\b(not|never) (been|got|get|gets|getting|being) \w+ed\b|\bnot (\w+ ){1,6}yet\b|\bnot \w+ing (it|that|them|the)\b/,
  omission:
    /\b(forg[eo]t\w*|skip\w*|omit\w*|missed|neglected|overlooked|ignor\w+|slipped my mind|left out|(pass|passing|off) on (the )?\w+ing)\b/,
  needlessness:
    /\b(not|never|why) (\w+ ){0,3}(bother\w*|worry about|worth|necessary|need\w*|required|have to)\b|\bno (\w+ )?(need|needed|time|point|reason|sense|use)\b|\b(pointless|unnecessary|overkill|waste of time|who needs)\b/,
  inability:
    /\b(ran|run|am|are|all) out of\b|\b(have|got|so) no\b|\bthere is (none|no (way|room))\b|\b(unable|not able|too (busy|tired|late|early|scared|hard)) to\b/,
  doingWithout:
    /\b(go|going|do|doing|manage|fine)( \w+){0,4} without (?!\w+ing)|\b(instead of|rather than) \w+ing\b|\b(i|we) (will |am |are |just )*(assume|assuming|trust)\b/,
  postponement:
    /\b(later|tomorrow|next time|another (time|day)|other time|for now|can (wait|stay)|(have|has) to wait|hold off|holding off|after (lunch|break))\b/,
  delegation:
    /\b(someone|somebody) else\b|\b(i|we) (will|am going to) let (?!it|them|this|that)|\bnot my job\b|\bleav\w+ (\w+ ){1,4}(for|to) (the )?[a-z]+( to \w+|$)(?<!minutes?|seconds?|hours?|dry|cool|soak|set|rest)/,
  leavingAsIs:
    /\b(leave|leaving|left) ((\w+ ){0,4}(alone|as (it is|is|they are)|where (it is|they are))\b|(it|that|them)$)/,
  counterfactual:
    /\b(normally|usually|ordinarily|ideally)\b.*\bwould\b|\b(i|we|you) would (?!say|like|better)|\b(should|could|would) have\b|\b(supposed|meant) to\b|\bpretend\w*\b|\bif (i|we) had\b/,
  question: new RegExp(
    `${OPENING}(?:(?:do|did|should|must|am|was|are|were|can|could|have) (?:i|we)|(?:is|are) there|does (?:it|this|that|anyone)|how (?:do|would)|where (?:is|are))\\b`,
  ),
};
// These contain the words of a refusal, but the action is done or the remark is about the speaker.
const NON_DECLINE_PATTERN =
  /\b((not|never|almost|nearly|before i) (want to )?(forget|forgot|skip|miss|missed)|(seconds?|minutes?) later|(like|as) (i|we|you|it) (am|are|is) supposed to)\b/;
const KEEPING_PATTERN =
  /\b(?:(?:i|we) (?:will |am |are |just |going to )*(?:leave|leaving|left|keep|keeping)|stays|staying|is still|are still)\b(.*)/;
const ABSENCE_PATTERN = /\b(?:no|without) (?:the |a |any |my )?(\w+(?: \w+)?)/;
const POSSIBLE_DECLINE_PATTERN = /\b(not|no|never|without|leave|leaving|left|instead|enough|should|already|if|maybe)\b/;
const LIMIT_PATTERN = /\b(only|just|half|halfway|partly|partway|some of|one of|good enough|close enough|will do)\b/;
const ADVICE_PATTERN =
  /\b(not|never|careful|avoid|beware|watch|mind|caution|warning|otherwise|should|keep|can|will(?! \w+ the))\b/;

/** True if the speaker says that an action is left out, whatever the step. */
export function isDecline(text) {
  return !NON_DECLINE_PATTERN.test(text) && Object.values(DECLINE_PATTERNS).some((pattern) => pattern.test(text));
}

/** Returns the words that describe what stays unchanged: "the cover on" in "I'm leaving the cover on", or ''. */
export function findKeptState(text) {
  return text.match(KEEPING_PATTERN)?.[1] ?? '';
}

/** Returns the words that name what is lacking: "gloves today" in "no gloves today", or ''. */
export function findAbsentThing(text) {
  return text.match(ABSENCE_PATTERN)?.[1] ?? '';
}

/** True if the text has a word that often, but not always, means that an action is left out. */
export function mayBeDecline(text) {
  return POSSIBLE_DECLINE_PATTERN.test(text);
}

/** True if the speaker limits an action: "just the top one". */
export function hasLimit(text) {
  return LIMIT_PATTERN.test(text);
}

/** True if a clause of an instruction is a warning or a remark rather than something to do. */
export function isAdvice(text) {
  return ADVICE_PATTERN.test(text);
}
