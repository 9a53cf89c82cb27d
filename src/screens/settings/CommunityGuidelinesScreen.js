import Eye from 'lucide-react-native/icons/eye';
import Flag from 'lucide-react-native/icons/flag';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { GUIDELINES } from '../../../functions/common/moderation';
import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { GuidelineRow } from '../../components/safety/GuidelineRow';
import { ScreenLayout } from '../../components/ScreenLayout';
import { Section } from '../../components/Section';

export function CommunityGuidelinesScreen() {
  return (
    <ScreenLayout title="Guidelines" isScrollable>
      <AppText color="textMuted">
        These apply to every post, comment, profile and live room, free or exclusive.
      </AppText>
      <Section title="Not allowed">
        {Object.keys(GUIDELINES).map((reason) => (
          <GuidelineRow key={reason} reason={reason} />
        ))}
      </Section>
      <Section title="How we enforce them">
        <ListRow
          icon={Flag}
          tone="earnings"
          title="A person reviews every report"
          subtitle="The number of reports never hides anything."
        />
        <ListRow
          icon={Eye}
          tone="earnings"
          title="No quiet penalties"
          subtitle="We never lower your reach. If we remove something, we tell you what and why."
        />
        <ListRow
          icon={Undo2}
          tone="earnings"
          title="You can appeal"
          subtitle="Every decision can be appealed once, from Account status in Settings."
        />
      </Section>
    </ScreenLayout>
  );
}
