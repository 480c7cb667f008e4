// Whether a sentence says that a step is not done. What a marker means depends on where it stands: "I don't close the
// valve" refuses the step, and "I close the valve so it doesn't leak" does not.
import {areOpposites} from '../../language/relations.js';
import {joinWords} from '../../language/tokens.js';
import {isStopWord} from '../../language/words.js';
import {findBest} from '../selection.js';
import {createIndicators} from './model.js';
import {getTokenStem, hasEquivalent, isParticle, listTermTokens, measureOverlap, sumMatchedWeight} from './terms.js';

// Of two scopes that name a step about equally well, the later one corrects the earlier one.
const RECENCY_BONUS = 0.1;
const MIN_REPORT_MATCH = 0.7;
const MIN_CAUTION_OVERLAP = 0.7;
const DEFECT_TERMS = ['leak', 'crack', 'hole', 'nois', 'dirt', 'rust', 'problem', 'error', 'lump', 'bubbl', 'smoke'];

/** Returns the verbs of the step that `scope` uses, or has a synonym of. */
export function listStepVerbs(scope, {verbs}) {
  return verbs.filter(
    (verb) =>
      !isStopWord(verb) &&
      hasEquivalent(
        verb,
        scope.terms.filter((term) => !isParticle(term)),
      ),
  );
}

function isFinding(scope, profile) {
  const text = joinWords(scope.tokens);
  const namesDefect = scope.terms.some((term) => hasEquivalent(term, DEFECT_TERMS));
  const isAboutSpeaker = /\b(i|we)\b/.test(text) || listStepVerbs(scope, profile).length > 0;
  return /\bnot (see|hear|feel|smell|notice|find)(ing)? any/.test(text) || (namesDefect && !isAboutSpeaker);
}

/** True for markers that refuse nothing: a finding ("no leaks"), a contrast ("not cold") or a repeated caution. */
export function isHarmless(scope, profile) {
  const {tokens, terms, markers, clauses} = scope;
  const hasOnly = (kind) => markers.length > 0 && markers.every((marker) => marker.kind === kind);
  if (hasOnly('needlessness')) {
    return /^(look|seem)/.test(markers[0].token.word) && hasEquivalent('check', profile.titleTerms);
  }
  const isContrast = clauses.length === 0 && /^not (?!\w+ing|today|now|yet|this)/.test(joinWords(tokens));
  const isCaution = profile.prohibitions.some((caution) => measureOverlap(terms, caution.terms) >= MIN_CAUTION_OVERLAP);
  return hasOnly('negation') && (isContrast || isCaution || isFinding(scope, profile));
}

function measureMatch({terms}, profile) {
  return sumMatchedWeight(terms, profile.terms) + sumMatchedWeight(terms, profile.titleTerms);
}

function reportsStep(scope, profile) {
  const isInProgress =
    findReportVerb(scope) !== undefined || /\b(go|com)(es?|ing)? (?!to)/.test(joinWords(scope.tokens));
  const isParaphrase = isInProgress && measureMatch(scope, profile) >= MIN_REPORT_MATCH;
  return scope.markers.length === 0 && (isParaphrase || listStepVerbs(scope, profile).length > 0);
}

/** Returns the scope that names the step best. The reason or result of a reported action is no candidate. */
function findFocus(scopes, profile) {
  const candidates = scopes.filter(
    ({link}, index) =>
      /main|contrast/.test(link) || !scopes.slice(0, index).some((scope) => reportsStep(scope, profile)),
  );
  const scoreScope = (scope, index) =>
    measureMatch(scope, profile) + Math.min(1, listStepVerbs(scope, profile).length) + RECENCY_BONUS * index;
  return findBest(candidates, scoreScope);
}

/** Returns "lifting" of "I'm lifting it" or "lifting it": the speaker reports an action in progress. */
function findReportVerb({tokens, markers}) {
  const token = tokens.find(({word}) => !/^(i|we|am|are|and|so|now|just|okay|then)$/.test(word));
  const isMarker = markers.some((marker) => marker.token === token);
  return /(?<!th)ing$/.test(token?.word) && !isMarker && !isStopWord(token.word) ? token : undefined;
}

/** Returns the position of each token of `focus`: before the words of the step, after them, or in a later purpose. */
function locateFocusTokens(focus, profile) {
  const {tokens} = focus;
  const isReportVerb = (token) => token === findReportVerb(focus);
  const isStepToken = (token) =>
    isReportVerb(token) || (!isParticle(token.word) && hasEquivalent(getTokenStem(token), profile.terms));
  const stepIndex = tokens.indexOf(listTermTokens(tokens).find(isStepToken));
  const purposeIndex = tokens.findIndex(({word}, index) => index > stepIndex && /^(to|with)$/.test(word));
  return tokens.map((token, index) => {
    if (stepIndex === -1 || index <= stepIndex) {
      return 'before';
    }
    return purposeIndex === -1 || index < purposeIndex ? 'after' : 'purpose';
  });
}

function listScopeFeatures({tokens, markers}, positions, profile) {
  const getWord = (token) =>
    !isStopWord(token.word) && profile.terms.includes(getTokenStem(token)) ? '*' : token.word;
  const words = tokens.map(getWord);
  const listKinds = (position) =>
    markers
      .filter(({token}) => positions[tokens.indexOf(token)] === position && getWord(token) !== '*')
      .map(({kind}) => kind);
  const markerFeatures = [...new Set(positions)].flatMap((position) => {
    const kinds = listKinds(position);
    // Two markers can cancel: "don't forget", "almost forgot".
    const isCancelled = kinds.includes('omission') && kinds.some((kind) => /negation|approximation/.test(kind));
    const names = isCancelled && !words.some((word) => word.startsWith('bother')) ? ['cancelled'] : kinds;
    return [...names, ...(names.length > 0 && names[0] !== 'cancelled' ? ['any'] : [])].map(
      (name) => `${position}:${name}`,
    );
  });
  const wordFeatures = words.flatMap((word, index) => [
    `${positions[index]} ${word}`,
    `${positions[index]} ${words[index - 1] ?? '^'} ${word}`,
  ]);
  return [...markerFeatures, ...wordFeatures];
}

function listFeatures(focus, context, profile) {
  const focusIndex = context.indexOf(focus);
  const isPerformed = (scope) => reportsStep(scope, profile);
  const isAction = isPerformed(focus);
  const names = context.flatMap((scope, index) => {
    // A marker elsewhere in the sentence matters less once the focus has reported the action.
    const position = `${index < focusIndex ? 'earlier' : scope.link}${isAction ? 'OfAction' : ''}`;
    const positions = scope === focus ? locateFocusTokens(focus, profile) : scope.tokens.map(() => position);
    return listScopeFeatures(scope, positions, profile);
  });
  const kinds = focus.markers.map(({kind}) => kind);
  const laterScopes = context.slice(focusIndex + 1);
  const isOpposite = (term) =>
    !profile.terms.includes(term) && profile.titleTerms.some((other) => areOpposites(term, other));
  return {
    ...createIndicators(names),
    bias: 1,
    action: isAction,
    report: findReportVerb(focus) !== undefined,
    reportElsewhere: context.some((scope) => scope !== focus && findReportVerb(scope)),
    stepMatch: Math.min(1, sumMatchedWeight(focus.terms, profile.terms)),
    noMarker: context.every(({markers}) => markers.length === 0),
    performedEarlier: context.slice(0, focusIndex).some(isPerformed),
    doneLater: laterScopes.some(
      ({markers, clauses}) =>
        markers.length === 0 && /^(do|does|doing)$/.test(clauses[0]?.action.token.word) && clauses[0].object.length > 0,
    ),
    retracted: laterScopes.some(({tokens, terms}) => terms.length === 0 && tokens.at(-1).word === 'not'),
    oppositeState: kinds.includes('inaction') && focus.terms.some(isOpposite),
    markerOfStep: kinds.some((kind) =>
      profile.instructions.some(({markers}) => markers.some((marker) => marker.kind === kind)),
    ),
  };
}

/**
 * @param {import('./statements.js').Statement[]} statements Of one sentence.
 * @param {import('./stepProfiles.js').StepProfile} profile
 * @returns {?{focus: import('./statements.js').Scope, features: import('./model.js').Features}} Null if nothing in the
 *   statements could refuse the step.
 */
export function assessRefusal(statements, profile) {
  const isKept = (scope) => !isHarmless(scope, profile);
  const focus = findFocus(statements.flatMap(({scopes}) => scopes).filter(isKept), profile);
  return focus ? {focus, features: listFeatures(focus, statements[0].context.filter(isKept), profile)} : null;
}
