import { View } from 'react-native';
import { UploadStatusList } from '../create/UploadStatusList';
import { StoryBar } from '../stories/StoryBar';

export function FeedHeader({ firstPage, children }) {
  return (
    <View>
      <StoryBar stories={firstPage?.stories ?? []} liveSessions={firstPage?.liveSessions ?? []} />
      <UploadStatusList />
      {children}
    </View>
  );
}
