// Every key names the upload attempt, so a task of an abandoned attempt cannot overwrite a later one's files.

/** Originals and intermediate files. No link for a viewer is ever signed under `uploads/`. */
export function getWorkingKey({ postId, attemptId }, name) {
  return `uploads/${postId}/${attemptId}/${name}`;
}

export function getOriginalKey(attempt, fileIndex) {
  return getWorkingKey(attempt, `original-${fileIndex}`);
}

export function getServedKey({ postId, attemptId }, name) {
  return `posts/${postId}/${attemptId}-${name}`;
}
