// Recognizes how a speaker relates to an action. Patterns match normalized text: "I won't" is "i will not".

const SPEAKER = String.raw`(?:^(?:(?:and|but|so|okay|oh|oops|well|yeah|actually|sorry) )*|\b(?:i|we|let us|so) )`;
const AUXILIARIES = String.raw`(?:(?:am|are|was|were|do|did|have|had|will|would|can|could|shall|just|really|actually|still|also|probably|totally|completely|going to|have to) )*`;
const LATER = String.raw`(?:later|tomorrow|next time|another (?:time|day)|(?:some )?other time|next shift|(?:someone|somebody) else)`;

const DECLINE_PATTERNS = [
  // "I didn't lock it", "not checking that". A remark such as "I don't see any leaks" is no refusal.
  new RegExp(
    `${SPEAKER}${AUXILIARIES}(?:not|never) (?!see|hear|feel|smell|notice|want (?!to)|sure|too|bad|much|a |be )`,
  ),
  /\b(forgot|forgotten|forget|skip|skips|skipped|skipping|omit|omitting|missed|neglected|overlooked|ignore|ignoring)\b/,
  /\b(not|never) (\w+ ){0,3}(bother|bothered|bothering|worry about|worth|necessary|needed|required)\b/,
  /\b(no|not) (need|time|point|reason)\b|\bnot (think|have) (\w+ ){0,2}(need|needs|time)\b/,
  /\b(go|going|do|doing|manage)( \w+)? without\b|\bwithout (the |a |any )?\w+ing\b(?<!touching|spilling|bending|forcing)/,
  /\b(ran|run|am|are) out of\b|\b(have|got) no\b|\bso no\b|\b(pass|passing|hold off|holding off) on\b/,
  /\b(leave|leaving|left) (\w+ ){0,4}(alone|as (it is|is|they are)|where (it is|they are)|for now|out$)|\b(can|to) (wait$|stay\b)/,
  /\b(i|we) (will |am |are |just )*(assume|assuming|trust)\b|\b(instead of|rather than) \w+ing\b/,
  new RegExp(`\\b${LATER}\\b`),
];
// These contain the words of a refusal, but the action is done or the remark is about the speaker.
const NON_DECLINE_PATTERN =
  /\b((not|never|almost|nearly|before i) (want to )?(forget|forgot|skip|miss|missed)|not (know|remember) (if|whether|what|why)|(seconds?|minutes?) later)\b/;
const POSSIBLE_DECLINE_PATTERN = /\b(not|no|never|without|leave|leaving|left|instead|enough|should have|already)\b/;
const LIMIT_PATTERN =
  /\b(only|just|half|halfway|partly|partway|some of|one of|a bit|good enough|close enough|will do)\b/;
const PROHIBITION_PATTERN = /\b(not|never|careful|avoid|beware|watch out|mind|caution|warning|otherwise)\b/;

/** True if the speaker says that an action is left out. */
export function isDecline(text) {
  return !NON_DECLINE_PATTERN.test(text) && DECLINE_PATTERNS.some((pattern) => pattern.test(text));
}

/** True if the text has a word that often, but not always, means that an action is left out. */
export function mayBeDecline(text) {
  return POSSIBLE_DECLINE_PATTERN.test(text);
}

/** True if the speaker limits an action: "just the top one". */
export function hasLimit(text) {
  return LIMIT_PATTERN.test(text);
}

/** True if an instruction says what to avoid rather than what to do. */
export function isProhibition(text) {
  return PROHIBITION_PATTERN.test(text);
}
