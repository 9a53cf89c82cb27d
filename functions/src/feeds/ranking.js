import { INTERESTS } from '../../common/interests.js';
import { HOUR_MS } from '../../common/time.js';

const RECENCY_HALF_LIFE_HOURS = 24;
const BOOST_PER_INTEREST = 0.5;
const MAX_COUNTED_INTEREST_COUNT = 2;

/** Returns all that ranking knows of a post. Reports, wording, price and access are not in it. */
export function toCandidate({ id, publishedAt, hashtags, engagedAccountCount = 0 }) {
  const interests = hashtags.filter((tag) => INTERESTS.includes(tag));
  return { id, publishedAt, interests, engagedAccountCount };
}

/** The For You formula. Returns the score with its inputs and factors, which users can inspect. */
export function scoreCandidate(candidate, { interests, now }) {
  const { publishedAt, engagedAccountCount } = candidate;
  const ageHours = Math.max(0, now - publishedAt) / HOUR_MS;
  const matchedInterests = candidate.interests.filter((interest) => interests.includes(interest));

  const recencyFactor = 0.5 ** (ageHours / RECENCY_HALF_LIFE_HOURS);
  const interestFactor =
    1 + BOOST_PER_INTEREST * Math.min(matchedInterests.length, MAX_COUNTED_INTEREST_COUNT);
  const engagementFactor = 1 + Math.log10(1 + engagedAccountCount);

  return {
    publishedAt,
    matchedInterests,
    engagedAccountCount,
    recencyFactor,
    interestFactor,
    engagementFactor,
    score: recencyFactor * interestFactor * engagementFactor,
  };
}

/** Returns `{ id, ranking }` by descending score. Equal scores keep the order of `candidates`. */
export function rankCandidates(candidates, viewer) {
  return candidates
    .map((candidate) => ({ id: candidate.id, ranking: scoreCandidate(candidate, viewer) }))
    .sort((first, second) => second.ranking.score - first.ranking.score);
}
