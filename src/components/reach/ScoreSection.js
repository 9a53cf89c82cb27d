import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { AppText } from '../AppText';
import { Notice } from '../Notice';
import { Section } from '../Section';
import { RankingFactors } from './RankingFactors';
import { RankingPromise } from './RankingPromise';

export function ScoreSection({ ranking }) {
  const tags = ranking.matchedInterests.map((interest) => `#${interest}`).join(' ');
  return (
    <Section title="For You score">
      <AppText variant="title">{ranking.score.toFixed(2)}</AppText>
      <RankingFactors
        ranking={ranking}
        interestTitle={tags ? `Tagged ${tags}` : 'No interest hashtag'}
        interestSubtitle={
          tags
            ? 'Applies to viewers who chose these interests.'
            : 'A hashtag such as #music lifts it for people who chose that interest.'
        }
      />
      {!ranking.isRanked && (
        <Notice
          icon={CalendarClock}
          message="For You ranks the newest posts, then continues by date. This post now appears by date."
        />
      )}
      <RankingPromise />
    </Section>
  );
}
