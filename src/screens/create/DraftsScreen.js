import FileText from 'lucide-react-native/icons/file-text';
import { StyleSheet } from 'react-native';
import { EmptyView } from '../../components/EmptyView';
import { Notice } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { ScreenLayout } from '../../components/ScreenLayout';
import { Section } from '../../components/Section';
import { Skeleton } from '../../components/Skeleton';
import { usePendingPosts } from '../../hooks/publishing/usePendingPosts';
import { spacing } from '../../theme';
import { PendingPostCard } from './PendingPostCard';

const SECTION_TITLES = {
  failed: 'Not posted',
  active: 'Posting',
  draft: 'On this phone',
  scheduled: 'Scheduled',
};

const SKELETON_CARD_COUNT = 3;

const getSectionName = ({ state }) => (state in SECTION_TITLES ? state : 'active');

export function DraftsScreen({ navigation }) {
  const { pendingPosts, serverQuery } = usePendingPosts();
  const isLocalOnly = serverQuery.isPaused && !serverQuery.data && pendingPosts.length > 0;
  const skeleton = Array.from({ length: SKELETON_CARD_COUNT }, (_, index) => (
    <Skeleton key={index} height={82} radius="card" style={styles.skeleton} />
  ));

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
        <QueryView query={serverQuery} skeleton={skeleton}>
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

const styles = StyleSheet.create({ skeleton: { marginBottom: spacing.sm } });
