import Users from 'lucide-react-native/icons/users';
import { EmptyView } from '../../components/EmptyView';
import { PagedList } from '../../components/PagedList';
import { ScreenLayout } from '../../components/ScreenLayout';
import { TextTabs } from '../../components/TextTabs';
import { useFollowList } from '../../hooks/discovery/useFollow';
import { FollowableUserRow } from './FollowableUserRow';

const RELATION_OPTIONS = [
  { value: 'followers', label: 'Followers' },
  { value: 'following', label: 'Following' },
];

export function FollowsScreen({ navigation, route }) {
  const { userId, handle, relation } = route.params;
  const followsQuery = useFollowList(userId, relation);
  const emptyViewProps = {
    followers: { title: 'No followers yet', message: `People who follow @${handle} show up here.` },
    following: {
      title: 'Not following anyone',
      message: `People @${handle} follows show up here.`,
    },
  };

  return (
    <ScreenLayout title={`@${handle}`}>
      <TextTabs
        options={RELATION_OPTIONS}
        value={relation}
        onChange={(value) => navigation.setParams({ relation: value })}
      />
      <PagedList
        key={relation}
        query={followsQuery}
        renderItem={({ item }) => <FollowableUserRow user={item} />}
        emptyView={<EmptyView icon={Users} {...emptyViewProps[relation]} />}
      />
    </ScreenLayout>
  );
}
