import {Tiktoken} from 'js-tiktoken/lite';

/** In the order of their tokens. Whisper writes Javanese as `jw`; Hawaiian has no two-letter code. */
export const LANGUAGES =
  `en zh de es ru ko fr ja pt tr pl ca nl ar sv it id hi fi vi he uk el ms cs ro da hu ta no th ur
  hr bg lt la mi ml cy sk te fa lv bn sr az sl kn et mk br eu is hy ne mn bs kk sq sw gl mr pa si km sn yo so af oc ka be
  tg sd gu am yi lo uz fo ht ps tk nn mt sa lb my bo tl mg as tt haw ln ha ba jv su`.split(/\s+/);

/** The special tokens of the multilingual checkpoints. All text tokens come before `endOfText`. */
export const TOKENS = {
  endOfText: 50257,
  startOfTranscript: 50258,
  firstLanguage: 50259,
  transcribe: 50359,
  startOfPrompt: 50361,
  noSpeech: 50362,
  noTimestamps: 50363,
};

/** How GPT-2, and so Whisper, splits text before byte pair encoding. */
const PIECE_PATTERN = /'s|'t|'re|'ve|'m|'ll|'d| ?\p{L}+| ?\p{N}+| ?[^\s\p{L}\p{N}]+|\s+(?!\S)|\s+/u;

/** `vocabularyBytes` is `multilingual.tiktoken`: each line has a token's bytes in Base64, and its number. */
export function createTokenizer(vocabularyBytes) {
  const lines = vocabularyBytes.toString().trim().split('\n');
  // The last token is empty, and its "=" is not valid Base64.
  const encodedTokens = lines.slice(0, -1).map((line) => line.split(' ')[0]);
  // With no special tokens declared, text such as "<|endoftext|>" is encoded as plain text.
  const encoding = new Tiktoken({
    pat_str: PIECE_PATTERN.source,
    special_tokens: {},
    bpe_ranks: `! 0 ${encodedTokens.join(' ')}`,
  });
  return {encodeText: (text) => encoding.encode(text), decodeTokens: (tokens) => encoding.decode(tokens)};
}
