rules_version = '2';

// Whatever is not allowed here is denied, and is served by the callables.
service cloud.firestore {
  match /databases/{database}/documents {
    function getAccount() {
      return get(/databases/$(database)/documents/privateUserData/$(request.auth.uid)).data;
    }

    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    // An ID token outlives a suspension or deletion by up to an hour, so the account is read.
    function isActive() {
      return request.auth != null
        && getAccount().suspendedAt == null
        && getAccount().deletedAt == null;
    }

    function isActiveUser(userId) {
      return isUser(userId) && isActive();
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    function isText(value, minLength, maxLength) {
      return value is string && value.trim().size() >= minLength && value.size() <= maxLength;
    }

    function isValidProfile(profile) {
      return isText(profile.displayName, 1, 50)
        && isText(profile.bio, 0, 300)
        && profile.interests is list
        && profile.interests.size() <= 10
        && profile.interests.hasOnly([
          'art', 'music', 'food', 'travel', 'photography', 'nature', 'pets', 'fitness', 'science', 'comedy',
          'gaming', 'fashion', 'beauty', 'books', 'film', 'dance', 'tech', 'sports', 'wellness', 'crafts'
        ]);
    }

    function isOptionalFlag(data, field) {
      return data.get(field, false) is bool;
    }

    function isValidNotificationPreferences(data) {
      return data.keys().hasOnly(['mutedTypes'])
        && data.mutedTypes is list
        && data.mutedTypes.size() <= 5
        && data.mutedTypes.hasOnly(['follow', 'love', 'subscriber', 'comment', 'live']);
    }

    // `hiddenWords` is one text with a word or phrase per line, because rules cannot check a list's items.
    function isValidSafetyPreferences(data) {
      return data.keys().hasOnly(['hiddenWords']) && isText(data.hiddenWords, 0, 2000);
    }

    function isValidDataPreferences(data) {
      return data.keys().hasOnly(['isAutoplayOff', 'isUploadWifiOnly'])
        && isOptionalFlag(data, 'isAutoplayOff')
        && isOptionalFlag(data, 'isUploadWifiOnly');
    }

    function isValidSpendingPreferences(data) {
      return data.keys().hasOnly(['monthlyLimitCents'])
        && (data.monthlyLimitCents == null
          || (data.monthlyLimitCents is int && data.monthlyLimitCents >= 0 && data.monthlyLimitCents <= 1000000));
    }

    match /users/{userId} {
      allow get: if isUser(userId) || (isActive() && !(userId in getAccount().hiddenUserIds));
      allow update: if isActiveUser(userId)
        && changesOnly(['displayName', 'bio', 'interests'])
        && isValidProfile(request.resource.data);

      match /preferences/{name} {
        allow read, delete: if isActiveUser(userId);
        allow create, update: if isActiveUser(userId) && (
          (name == 'notifications' && isValidNotificationPreferences(request.resource.data))
          || (name == 'safety' && isValidSafetyPreferences(request.resource.data))
          || (name == 'data' && isValidDataPreferences(request.resource.data))
          || (name == 'spending' && isValidSpendingPreferences(request.resource.data))
        );
      }

      match /savedPosts/{postId} {
        allow read, delete: if isActiveUser(userId);
        allow create, update: if isActiveUser(userId)
          && postId.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,199}')
          && request.resource.data.keys().hasOnly(['postId', 'createdAt'])
          && request.resource.data.postId == postId
          && request.resource.data.createdAt == request.time;
      }

      match /notifications/{notificationId} {
        allow read: if isActiveUser(userId);
        allow update: if isActiveUser(userId) && changesOnly(['isRead']) && request.resource.data.isRead is bool;
      }
    }

    // Readable while suspended, because it is how the app learns of the suspension.
    match /privateUserData/{userId} {
      allow get: if isUser(userId);
    }

    match /follows/{followId} {
      allow read: if isActiveUser(resource.data.followerId) || isActiveUser(resource.data.followeeId);
    }

    match /userBlocks/{blockId} {
      allow read: if isActiveUser(resource.data.blockerId);
    }

    match /posts/{postId} {
      allow read: if isActiveUser(resource.data.authorId);
    }

    match /loveWallets/{userId} {
      allow get: if isActiveUser(userId);
    }

    match /loves/{loveId} {
      allow read: if isActiveUser(resource.data.fromUserId) || isActiveUser(resource.data.toUserId);
    }

    match /purchases/{purchaseId} {
      allow read: if isActiveUser(resource.data.userId);
    }

    match /subscriptions/{subscriptionId} {
      allow read: if isActiveUser(resource.data.subscriberId) || isActiveUser(resource.data.creatorId);
    }

    match /earnings/{earningId} {
      allow read: if isActiveUser(resource.data.creatorId);
    }

    match /payouts/{payoutId} {
      allow read: if isActiveUser(resource.data.creatorId);
    }

    match /topics/{tag} {
      allow read: if isActive();
    }

    match /config/public {
      allow get: if isActive();
    }
  }
}
