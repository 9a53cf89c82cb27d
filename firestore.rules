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

    match /sessions/{sessionId} {
      function getMemberPath(userId) {
        return /databases/$(database)/documents/sessions/$(sessionId)/members/$(userId);
      }

      function getMember(userId) {
        return get(getMemberPath(userId)).data;
      }

      function getSession() {
        return get(/databases/$(database)/documents/sessions/$(sessionId)).data;
      }

      function isHost() {
        return isActiveUser(getSession().hostId);
      }

      // Only joinSession sets `status` to present, after checking entitlement and capacity.
      function isAdmitted() {
        return isActive()
          && getMember(request.auth.uid).status == 'present'
          && !exists(/databases/$(database)/documents/sessions/$(sessionId)/blocks/$(request.auth.uid))
          && !(getSession().hostId in getAccount().hiddenUserIds);
      }

      function isParticipant(userId) {
        return isUser(userId) && isAdmitted() && getSession().state == 'live';
      }

      function canPublish(member) {
        return member.role != 'listener' && !member.isMutedByHost;
      }

      function isHandChange() {
        return changesOnly(['handRaised'])
          && request.resource.data.handRaised is bool
          && resource.data.role == 'listener'
          && getSession().type == 'audio';
      }

      // Naming the message keeps one batch from carrying several messages past the rate limit.
      function isChatRateLimitChange() {
        return changesOnly(['lastMessageAt', 'lastMessageId'])
          && request.resource.data.lastMessageAt == request.time
          && isText(request.resource.data.lastMessageId, 1, 40)
          && request.time >= resource.data.get('lastMessageAt', timestamp.value(0)) + duration.value(1, 's');
      }

      function isValidMessage(message, messageId) {
        let sender = getAfter(getMemberPath(request.auth.uid)).data;
        return message.keys().hasOnly(['userId', 'displayName', 'text', 'sentAt'])
          && isText(message.text, 1, 200)
          && message.displayName == sender.displayName
          && message.sentAt == request.time
          && sender.lastMessageAt == request.time
          && sender.lastMessageId == messageId
          && !sender.isChatMuted
          && (sender.role == 'host' || !getSession().isChatMuted);
      }

      // The id allows one offer and one answer per pair of members; a new connection overwrites them.
      function isValidSignal(signal, signalId) {
        let publisherId = signal.type == 'offer' ? signal.recipientId : signal.senderId;
        return signal.keys().hasOnly(['type', 'senderId', 'recipientId', 'connectionId', 'publicationId', 'sdp'])
          && signal.type in ['offer', 'answer']
          && signalId == signal.type + '_' + signal.senderId + '_' + signal.recipientId
          && isText(signal.connectionId, 1, 40)
          && isText(signal.publicationId, 1, 40)
          && isText(signal.sdp, 1, 20000)
          && getSession().transport == 'direct'
          && getMember(signal.recipientId).status == 'present'
          && !(signal.recipientId in getAccount().hiddenUserIds)
          && canPublish(getMember(publisherId));
      }

      allow get: if isAdmitted();

      match /members/{userId} {
        // A member's own document stays readable, because it is how the app learns of a removal.
        allow get: if isActiveUser(userId);
        // Only present members are listed, so nobody can look up whom the host blocked or removed.
        allow list: if isAdmitted() && resource.data.status == 'present';
        allow update: if isParticipant(userId) && (isHandChange() || isChatRateLimitChange());
      }

      match /messages/{messageId} {
        allow read: if isAdmitted();
        allow create: if isParticipant(request.resource.data.userId)
          && isValidMessage(request.resource.data, messageId);
      }

      match /loveBatches/{batchId} {
        allow read: if isAdmitted();
      }

      match /heartbeats/{userId} {
        allow create, update: if isParticipant(userId)
          && request.resource.data.keys().hasOnly(['seenAt'])
          && request.resource.data.seenAt == request.time;
      }

      match /signals/{signalId} {
        allow read: if (isUser(resource.data.recipientId) || isUser(resource.data.senderId)) && isAdmitted();
        allow create, update: if isParticipant(request.resource.data.senderId)
          && isValidSignal(request.resource.data, signalId);
      }

      match /blocks/{userId} {
        allow get: if isActiveUser(userId);
        allow read: if isHost();
      }
    }

    match /topics/{tag} {
      allow read: if isActive();
    }

    match /config/public {
      allow get: if isActive();
    }
  }
}
