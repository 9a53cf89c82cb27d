import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { RankingFactors } from '../../components/reach/RankingFactors';
import { RankingPromise } from '../../components/reach/RankingPromise';
import { SheetLayout } from '../../components/SheetLayout';

/** Explains the `ranking` that came with a For You card, so it needs no request. */
export function RankingReasonsScreen({ navigation, route }) {
  const { ranking } = route.params;

  return (
    <SheetLayout title="Why am I seeing this?">
      {ranking.score === null ? (
        <ListRow
          icon={CalendarClock}
          title="It’s next by date"
          subtitle="After the newest posts, For You continues through every post in order."
        />
      ) : (
        <RankingFactors ranking={ranking} {...describeInterests(ranking.matchedInterests)} />
      )}
      <RankingPromise />
      <Button
        label="Change my interests"
        variant="secondary"
        onPress={() => navigation.replace('EditProfile')}
      />
    </SheetLayout>
  );
}

function describeInterests(matchedInterests) {
  if (matchedInterests.length === 0) {
    return {
      interestTitle: 'It’s outside your interests',
      interestSubtitle: 'That never hides a post.',
    };
  }
  return {
    interestTitle: `You’re interested in ${formatList(matchedInterests)}`,
    interestSubtitle: 'Its hashtags match what you chose.',
  };
}

function formatList(words) {
  return words.length === 1 ? words[0] : `${words.slice(0, -1).join(', ')} and ${words.at(-1)}`;
}
