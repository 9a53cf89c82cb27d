/** Gives the moderator three open cases and one appeal. */
export async function seedReports({ fixtures, setHoursAgo, users, posts }) {
  const { robin, hana, jonas, priya, amara } = users;
  const [post, otherPost] = posts.filter(
    ({ kind, access }) => kind === 'image' && access === 'free',
  );
  const createComment = async (author, text) => {
    const comment = await fixtures.createComment(author, post.id, text);
    return { targetType: 'comment', targetId: comment.id, parentId: post.id };
  };

  setHoursAgo(0.9);
  const rudeComment = await createComment(users.omar, 'Nobody asked for this. Give up already.');
  const rudeCase = await fixtures.createReport(hana, { ...rudeComment, reason: 'harassment' });
  const sanctionId = await fixtures.applySanction(robin, rudeCase.id, 'removal', 'harassment');
  await fixtures.call(users.omar, 'appealSanction', {
    sanctionId,
    text: 'We are friends and this is a running joke between us. You can ask them.',
  });

  setHoursAgo(0.6);
  await fixtures.createReport(amara, {
    targetType: 'post',
    targetId: otherPost.id,
    reason: 'impersonation',
    details: 'I think I have seen this photo on another account.',
  });

  setHoursAgo(0.3);
  const spammer = await fixtures.createUser({
    id: 'growfast',
    handle: 'growfast',
    displayName: 'GrowFast Promo',
    bio: '10,000 real followers for $5. Message us today!',
  });
  const spamComment = await createComment(spammer, 'Want 10k followers overnight? See my profile!');
  await fixtures.createReport(jonas, { ...spamComment, details: 'Posts this under every photo.' });
  await fixtures.createReport(priya, spamComment);
  await fixtures.createReport(priya, { targetType: 'user', targetId: spammer.id });
}
