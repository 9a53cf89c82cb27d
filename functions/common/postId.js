const POST_ID_PATTERN = /^(.+)-[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

/** The app chooses a post's id. It names the author, so nobody else can reuse it after a deletion. */
export function createPostId(authorId, uuid) {
  return `${authorId}-${uuid}`;
}

export function isPostIdOf(authorId, postId) {
  return postId.match(POST_ID_PATTERN)?.[1] === authorId;
}
