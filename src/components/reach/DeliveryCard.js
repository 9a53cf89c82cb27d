import { formatInteger } from '../../utils/format';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { ProgressBar } from '../ProgressBar';

export function DeliveryCard({ deliveredCount, followerCount }) {
  const noun = followerCount === 1 ? 'follower' : 'followers';
  return (
    <Card>
      <AppText variant="overline" color="textMuted" role="heading">
        Delivered to
      </AppText>
      <AppText variant="title">
        {formatInteger(deliveredCount)} of {formatInteger(followerCount)} {noun}
      </AppText>
      <ProgressBar
        label="Followers reached"
        fraction={followerCount > 0 ? deliveredCount / followerCount : 0}
        color="earnings"
      />
      <AppText variant="caption" color="textMuted">
        {describeDelivery(deliveredCount, followerCount)}
      </AppText>
    </Card>
  );
}

function describeDelivery(deliveredCount, followerCount) {
  if (followerCount === 0) return 'Everyone who follows you later gets this post too.';
  if (deliveredCount < followerCount) return 'It’s on its way to the rest.';
  return 'It’s in the Following feed of everyone who follows you.';
}
