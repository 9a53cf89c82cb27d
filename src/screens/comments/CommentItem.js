import { useNavigation } from '@react-navigation/native';
import { CommentRow } from '../../components/comments/CommentRow';
import { Caption } from '../../components/post/Caption';
import { useCommentMenu } from '../../hooks/comments/useCommentMenu';
import { getCurrentTime } from '../../hooks/time';

export function CommentItem({ comment, postAuthorId, numberOfLines }) {
  const navigation = useNavigation();
  const showCommentMenu = useCommentMenu(postAuthorId);

  return (
    <CommentRow
      comment={comment}
      now={getCurrentTime()}
      onOpenAuthor={() => navigation.push('Profile', { userId: comment.author.id })}
      onOpenMenu={() => showCommentMenu(comment)}
    >
      <Caption text={comment.text} numberOfLines={numberOfLines} />
    </CommentRow>
  );
}
