/** Returns the thumbnail links of the free `posts` that have the hashtag `tag`. */
export function listTopicCovers(tag, posts) {
  return posts
    .filter(({ access, hashtags }) => access === 'free' && hashtags.includes(tag))
    .flatMap(({ media }) => media[0]?.feed ?? []);
}

/** Gives each topic a `cover` from posts that are already loaded, so it costs no read. None repeats. */
export function addTopicCovers(topics, posts) {
  const usedKeys = new Set();
  return topics.map((topic) => {
    const cover = listTopicCovers(topic.tag, posts).find(({ key }) => !usedKeys.has(key));
    usedKeys.add(cover?.key);
    return { ...topic, cover };
  });
}
