rules_version = '2';

// A path with no match here is server-only. Clients write only the two documents that have an `allow update`.
service cloud.firestore {
  match /databases/{database}/documents {
    match /booths/{boothId} {
      function getBooth() {
        return get(/databases/$(database)/documents/booths/$(boothId)).data;
      }

      function isUser(uid) {
        return request.auth != null && request.auth.uid == uid;
      }

      // A removed member's token keeps its claims for up to an hour, so the membership document is checked too.
      function hasRole(role) {
        return request.auth != null
          && request.auth.token.get('boothId', null) == boothId
          && request.auth.token.get('role', null) == role
          && get(/databases/$(database)/documents/booths/$(boothId)/staffMembers/$(request.auth.uid)).data.status == 'active';
      }

      function isOwner() {
        return hasRole('owner');
      }

      function isMember() {
        return isOwner() || (hasRole('staff') && getBooth().plan == 'pro');
      }

      function isProOwner() {
        return isOwner() && getBooth().plan == 'pro';
      }

      function canReadSession(sessionId) {
        return isProOwner()
          || (isMember() && (sessionId == getBooth().activeSessionId || sessionId == getBooth().lastPlayedSessionId));
      }

      function changesOnly(fieldNames) {
        return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fieldNames);
      }

      function hasValidSettings(booth) {
        return booth.name is string && booth.name.trim().size() > 0 && booth.name.toUtf8().size() <= 60 * 36
          && booth.language in ['en', 'ko', 'ja']
          && (booth.capPerGuest == null || (booth.capPerGuest is int && booth.capPerGuest >= 1 && booth.capPerGuest <= 20))
          && booth.isNoRepeatsEnabled is bool
          && booth.isQuietRoom is bool;
      }

      allow get: if true;
      allow update: if isOwner()
        && changesOnly(['name', 'language', 'capPerGuest', 'isNoRepeatsEnabled', 'isQuietRoom'])
        && hasValidSettings(request.resource.data);

      match /staffMembers/{memberId} {
        allow get: if isUser(memberId);
        allow read: if isOwner();
      }

      match /entitlements/{product} { allow read: if isOwner(); }
      match /imports/{importPath=**} { allow read: if isOwner(); }
      match /planUsage/{usageId} { allow read: if isOwner(); }

      match /records/{recordId} { allow read: if isMember(); }
      match /sets/{setId} { allow read: if isMember(); }
      match /recordStats/{recordId} { allow read: if isMember(); }
      match /aggregates/{aggregateId} { allow read: if isProOwner(); }

      match /guests/{guestId} {
        allow get: if isUser(guestId);
        allow read: if isMember();
        allow update: if isUser(guestId)
          && changesOnly(['nickname'])
          && request.resource.data.nickname is string
          && request.resource.data.nickname.trim().size() > 0
          && request.resource.data.nickname.toUtf8().size() <= 24 * 36;
      }

      match /cues/{cueId} {
        allow read: if isUser(resource.data.guestId) || canReadSession(resource.data.sessionId);

        match /hearts/{guestId} { allow get: if isUser(guestId); }
      }

      match /messages/{messageId} { allow read: if isUser(resource.data.guestId) || isMember(); }

      match /sessions/{sessionId} {
        allow get: if canReadSession(sessionId);
        allow list: if isProOwner();

        match /queueEntries/{recordId} { allow read: if true; }
      }

      match /playback/current { allow get: if true; }
    }
  }
}
