/** Returns the Auth user of a `destination` that the caller has just proved to be theirs. */
export async function findOrCreateAuthUser(auth, channel, destination) {
  const isEmail = channel === 'email';
  const identifier = isEmail ? { email: destination } : { phoneNumber: destination };
  const [user] = (await auth.getUsers([identifier])).users;
  if (user && (!isEmail || user.emailVerified)) return user;

  // Auth's client API can set an email without proof. Its owner must not land in that account.
  if (user) await auth.updateUser(user.uid, { email: `${user.uid}@unverified.invalid` });
  return auth.createUser({ ...identifier, emailVerified: isEmail });
}
