import FileText from 'lucide-react-native/icons/file-text';
import { CardsSkeleton } from '../../components/CardsSkeleton';
import { EmptyView } from '../../components/EmptyView';
import { Notice } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { ScreenLayout } from '../../components/ScreenLayout';
import { Section } from '../../components/Section';
import { usePendingPosts } from '../../hooks/publishing/usePendingPosts';
import { PendingPostCard } from './PendingPostCard';

const SECTION_TITLES = {
  failed: 'Not posted',
  active: 'Posting',
  draft: 'On this phone',
  scheduled: 'Scheduled',
};

const getSectionName = ({ state }) => (state in SECTION_TITLES ? state : 'active');

export function DraftsScreen({ navigation }) {
  const { pendingPosts, serverQuery } = usePendingPosts();
  const isLocalOnly = serverQuery.isPaused && !serverQuery.data && pendingPosts.length > 0;

  return (
    <ScreenLayout title="Drafts" isScrollable>
      {Object.entries(SECTION_TITLES).map(([name, title]) => {
        const sectionPosts = pendingPosts.filter(
          (pendingPost) => getSectionName(pendingPost) === name,
        );
        return (
          sectionPosts.length > 0 && (
            <Section key={name} title={title}>
              {sectionPosts.map((pendingPost) => (
                <PendingPostCard key={pendingPost.id} pendingPost={pendingPost} />
              ))}
            </Section>
          )
        );
      })}
      {isLocalOnly ? (
        <Notice message="Scheduled posts appear when you’re back online." />
      ) : (
        <QueryView query={serverQuery} skeleton={<CardsSkeleton heights={[82, 82, 82]} />}>
          {() =>
            pendingPosts.length === 0 && (
              <EmptyView
                icon={FileText}
                title="No drafts"
                message="Posts that you save or schedule wait here."
                actionLabel="Create a post"
                onAction={() => navigation.navigate('Create')}
              />
            )
          }
        </QueryView>
      )}
    </ScreenLayout>
  );
}
