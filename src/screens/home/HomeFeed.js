import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { View } from 'react-native';
import { MINUTE_MS } from '../../../functions/common/time';
import { useResumeEffect } from '../../hooks/discovery/useResumeEffect';
import { UploadStatusList } from '../create/UploadStatusList';
import { PostFeed } from '../post/PostFeed';
import { StoryBar } from '../stories/StoryBar';

const RELOAD_AFTER_BACKGROUND_MS = 30 * MINUTE_MS;

/**
 * A `PostFeed` under the story bar, the uploads and an optional `filter` element.
 * @param {object} [props.storyBarPage] The feed response whose stories and live rooms are shown.
 */
export function HomeFeed({ query, storyBarPage, filter, ...feedProps }) {
  const { stories = [], liveSessions = [] } = storyBarPage ?? {};
  const listRef = useRef(null);
  useScrollToTop(listRef);
  useResumeEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
    query.refresh();
  }, RELOAD_AFTER_BACKGROUND_MS);

  return (
    <PostFeed
      ref={listRef}
      query={query}
      ListHeaderComponent={
        <View>
          <StoryBar stories={stories} liveSessions={liveSessions} />
          <UploadStatusList />
          {filter}
        </View>
      }
      {...feedProps}
    />
  );
}
