// Each pattern is matched against a sentence's normalized words, with contractions expanded.
const GREETING =
  /^(hi|hiya|hello|hey|welcome|howdy|(good )?(morning|afternoon|evening))\b|\b(my name is|welcome (back|to))\b/;
const TOPIC =
  /\b((this|today's) (\w+ )?(videos?|recording|clip|tutorial|lesson|demonstration|guide|procedure)|today|purpose of|(show|showing|teach|teaching) you|(walk|take|talk|run) you through|(this|here) is how|how (to|we|i))\b/;
const CLOSING =
  /\b(that is (pretty much |about |basically )?(it|all|how|everything)|there you (have it|go)|(we|you) are (all )?(done|finished|set|ready)|(all|job) done|thanks|thank you|see you|subscribe|good luck|bye|any questions|concludes|is (now )?(ready|complete|done|finished)$|ready (for|to use|to go)|good to go)\b/;
const TOOL_LIST =
  /\b((you|we|i) (will |are going to |am going to )?(only |just |also )?(need|require)(?! to\b)|(is|are|be) (needed|required)|(tools?|equipment)( \w+){0,3} (are|is|includes?)|(i|we) have (got )?(a|an|my|our|some)|(bring|gather|grab|get) (a|an|your)( \w+){1,7} and (a|an|your|some|the))\b/;
const SEQUENCE_CUE =
  /^((and|so|okay|ok|alright|all right|right|well) )*(now|next|then|first|second|third|finally|last|lastly|after|afterwards|once|before|from there|at this (point|stage)|in the end|moving on|time to|(step|number) \w+|to (start|begin|finish)|with (that|the \w+( \w+)? (off|out|on|in|done))|when (that|you|it) (is|are|have)|(the|our) (next|(first|last|final) (thing|step|job|part))|((i|we) (will |always )?|let us )?(start|begin|finish))\b|^(and )?(so|okay|ok|alright|all right)\b/;

export const isIntroduction = (text) => GREETING.test(text) || TOPIC.test(text);
export const isClosing = (text) => CLOSING.test(text);
export const isToolList = (text) => TOOL_LIST.test(text);
export const hasSequenceCue = (text) => SEQUENCE_CUE.test(text);

/** Tells whether a sentence greets, names the job or lists its tools, and gives no instruction of its own. */
export function isPreamble({text, phrases}) {
  const hasInstruction =
    phrases.some(({form}) => form === 'imperative') || (/\bfirst\b/.test(text) && phrases.length > 0);
  return (isIntroduction(text) && !hasInstruction) || (isToolList(text) && phrases.length === 0);
}
