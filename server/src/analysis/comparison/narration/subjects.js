// What each statement is about: one of the steps, the job as a whole, or something else.
import {joinWords} from '../../language/tokens.js';
import {readWordList} from '../../language/wordLists.js';
import {getStem, isStopWord} from '../../language/words.js';
import {createTopicVector} from '../../language/wordVectors.js';
import {getSum} from '../../statistics.js';
import {computeDotProduct} from '../../vectors.js';
import {createIndicators, scoreFeatures} from './model.js';
import {
  ASSOCIATION_SIMILARITY,
  getTermWeight,
  isParticle,
  matchTerm,
  measureOverlap,
  SYNONYM_SIMILARITY,
} from './terms.js';

// Limits on what one statement can prove: its words may point to the wrong step, or be no work at all.
const MISLEADING_SHARE = 0.05;
const MIN_OTHER_PROBABILITY = 0.05;

// Talk about the whole job is likeliest among this many first and last statements.
const OPENING_COUNT = 4;
const CLOSING_COUNT = 3;

const SMALL_TALK_TERMS = readWordList(new URL('wordLists/smallTalk.txt', import.meta.url)).map(getStem);
const SMALL_TALK_TOPIC = createTopicVector(SMALL_TALK_TERMS);
const OVERVIEW_PATTERN =
  /\b(today|(is|was|'s) how|how (i|we|to)|show you|demonstrat\w+|video|attempt|task|job|procedure|(this|that) (is|was) (my|me|the|a)|i will be|here to|finished|complete\w*|all done)\b/;

function getMatchKind(term, similarity, {titleTerms}) {
  if (isParticle(term)) {
    return 'particle';
  }
  if (similarity === 1) {
    return titleTerms.includes(term) ? 'titleTerm' : 'otherTerm';
  }
  return {[SYNONYM_SIMILARITY]: 'synonym', [ASSOCIATION_SIMILARITY]: 'association'}[similarity] ?? 'relatedTerm';
}

/** A term counts for less the more steps it matches. */
function listMatchFeatures({terms, scopes}, profiles, matchesByTerm) {
  const topic = createTopicVector(terms);
  const verbs = scopes.flatMap((scope) => scope.verbs);
  return profiles.map((profile, index) => {
    const features = {titleTerm: 0, otherTerm: 0, synonym: 0, association: 0, relatedTerm: 0, particle: 0};
    for (const term of terms) {
      const similarities = matchesByTerm.get(term);
      const spread = Math.max(1, getSum(similarities.map((similarity) => similarity ** 2)));
      features[getMatchKind(term, similarities[index], profile)] +=
        (getTermWeight(term) * similarities[index]) / Math.sqrt(spread);
    }
    return {
      ...features,
      anyMatch: Math.sqrt(getSum(Object.values(features))),
      titleCoverage: measureOverlap(profile.titleTerms, terms),
      termCoverage: measureOverlap(profile.terms, terms),
      verb: Math.max(0, ...verbs.map((verb) => matchTerm(verb, profile.verbs))),
      topic: computeDotProduct(topic, profile.topic),
      stepSize: Math.log(5 + profile.terms.length),
    };
  });
}

function describeSmallTalk({terms, tokens, scopes}, procedureTerms) {
  const topic = createTopicVector(terms);
  const clauses = scopes.flatMap((scope) => scope.clauses);
  return {
    ...createIndicators([
      `other first ${tokens[0].word}`,
      ...tokens.filter(({word}) => isStopWord(word)).map(({word}) => `other ${word}`),
    ]),
    other: 1,
    otherQuestion: scopes[0].markers[0]?.kind === 'question',
    otherWord: terms.some((term) => SMALL_TALK_TERMS.includes(term) && !procedureTerms.includes(term)),
    otherTopic: computeDotProduct(topic, SMALL_TALK_TOPIC),
    otherLength: Math.log(1 + terms.length),
    otherGerund: tokens.slice(0, 4).some(({word}) => /(?<!th|morn|even)ing$/.test(word)),
    otherSpeakerAction: clauses.some(({mood, action}) => mood === 'personal' && action.lemma !== 'be'),
    otherCopula: clauses[0]?.action.lemma === 'be',
    otherParticle: terms.some(isParticle),
    otherMarker: scopes.some(({markers}) => markers.length > 0),
  };
}

/**
 * @returns {import('./model.js').Features[][]} Per statement, the features of each subject: the steps, then the job as
 *   a whole, then anything else.
 */
export function listSubjectFeatures(statements, {profiles, background}) {
  const allProfiles = [...profiles, background];
  const procedureTerms = allProfiles.flatMap(({terms}) => terms);
  const procedureTopic = createTopicVector(procedureTerms);
  const matchesByTerm = new Map(
    [...new Set(statements.flatMap(({terms}) => terms))].map((term) => [
      term,
      allProfiles.map(({terms}) => matchTerm(term, terms)),
    ]),
  );
  return statements.map((statement, index) => {
    const stepFeatures = listMatchFeatures(statement, allProfiles, matchesByTerm);
    const backgroundFeatures = stepFeatures.pop();
    const leadingTokens = statement.tokens.filter(({tag}) => !/CONJ|INTJ|ADV/.test(tag)).slice(0, 2);
    const jobFeatures = {
      ...backgroundFeatures,
      ...createIndicators([`job ${joinWords(leadingTokens)}`]),
      job: 1,
      jobFirstOrLast: statement.context === statements[0].context || statement.context === statements.at(-1).context,
      jobWording: OVERVIEW_PATTERN.test(joinWords(statement.tokens)),
      jobAtEdge: index < OPENING_COUNT || index >= statements.length - CLOSING_COUNT,
      jobMarker: statement.scopes.some(({markers}) => markers.length > 0),
      jobProcedureTopic: computeDotProduct(createTopicVector(statement.terms), procedureTopic),
      jobOverlap: measureOverlap(statement.terms, background.terms),
    };
    return [...stepFeatures, jobFeatures, describeSmallTalk(statement, procedureTerms)];
  });
}

/** Adds `stepScores`: per step, the log odds that the statement is about that step rather than about none. */
export function scoreStatements(statements, procedure, model) {
  const stepCount = procedure.profiles.length;
  return listSubjectFeatures(statements, procedure).map((subjects, index) => {
    const logits = subjects.map((features) => scoreFeatures(model.subject, features));
    const odds = logits.map((logit) => Math.exp(logit - Math.max(...logits)));
    const probabilities = odds.slice(0, stepCount).map((value) => value / getSum(odds));
    const workProbability = getSum(probabilities);
    const stepScores = probabilities.map(
      (probability) =>
        Math.log(stepCount * probability + MISLEADING_SHARE * workProbability + Number.EPSILON) -
        Math.log(1 - workProbability + MIN_OTHER_PROBABILITY),
    );
    return {...statements[index], stepScores, workProbability};
  });
}
