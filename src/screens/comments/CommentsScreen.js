import Lock from 'lucide-react-native/icons/lock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import { useRef } from 'react';
import { EmptyView } from '../../components/EmptyView';
import { Notice } from '../../components/Notice';
import { PagedList } from '../../components/PagedList';
import { ScreenLayout } from '../../components/ScreenLayout';
import { useComments } from '../../hooks/comments/useComments';
import { getErrorMessage } from '../../utils/errorMessages';
import { CommentComposer } from './CommentComposer';
import { CommentItem } from './CommentItem';

export function CommentsScreen({ navigation, route }) {
  const { postId, isComposing } = route.params;
  const commentsQuery = useComments(postId);
  const listRef = useRef(null);
  const { error, firstPage } = commentsQuery;

  if (error?.reason === 'post-not-found') {
    return (
      <ScreenLayout title="Comments" isScrollable>
        <EmptyView icon={MessageCircleOff} tone="neutral" title={getErrorMessage(error)} />
      </ScreenLayout>
    );
  }

  const isLocked = error?.reason === 'comments-locked';
  // Until the first page says otherwise, as when offline, a comment can be written and queued.
  const isDisabled = firstPage?.areCommentsEnabled === false;
  const composer = isDisabled ? (
    <Notice icon={MessageCircleOff} message={getErrorMessage({ reason: 'comments-disabled' })} />
  ) : (
    <CommentComposer
      postId={postId}
      isAutoFocused={isComposing}
      onSent={() => listRef.current.scrollToOffset({ offset: 0, animated: true })}
    />
  );
  const emptyView = isLocked ? (
    <EmptyView
      icon={Lock}
      tone="credit"
      title="For subscribers"
      message="Subscribe to read the comments on this post and add your own."
      actionLabel="Subscribe"
      onAction={() =>
        navigation.navigate('Subscribe', { creatorId: error.details.creatorId, postId })
      }
    />
  ) : (
    <EmptyView
      icon={MessageCircle}
      title="No comments yet"
      message={isDisabled ? undefined : 'Start the conversation.'}
    />
  );

  return (
    <ScreenLayout title="Comments" footer={!isLocked && composer}>
      <PagedList
        ref={listRef}
        query={isLocked ? keepQueuedComments(commentsQuery) : commentsQuery}
        renderItem={({ item }) => (
          <CommentItem comment={item} postAuthorId={firstPage?.postAuthorId} />
        )}
        emptyView={emptyView}
      />
    </ScreenLayout>
  );
}

/** After access ends, the user can still read and delete their own unsent comments. */
function keepQueuedComments(query) {
  const data = (query.data ?? []).filter(({ delivery }) => delivery);
  return { ...query, data, hasNextPage: false };
}
