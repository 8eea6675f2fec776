    // Anything that no rule below allows is denied. The Admin SDK bypasses these rules.

    function isVerifiedDevice() {
      return request.auth != null
        && get(/databases/$(database)/documents/devices/$(request.auth.token.deviceId)).data.status == 'verified';
    }

    // A missing document is readable, because a transaction reads before it creates.
    function canRead() {
      return isVerifiedDevice() && (resource == null || request.auth.uid in resource.data.readerIds);
    }

    function canReadAsWorkspaceMember() {
      return isVerifiedDevice() && request.auth.token.workspaceId in resource.data.readerIds;
    }

    function getMetadataFields() {
      return ['formatVersion', 'workspaceId', 'ownerId', 'readerIds', 'revision', 'updatedAt', 'fieldTimes',
        'deletedAt', 'syncedAt'];
    }

    // An edit time in the future would win against every later edit.
    function isOwnersWrite() {
      let data = request.resource.data;
      return isVerifiedDevice()
        && data.ownerId == request.auth.uid
        && data.workspaceId == request.auth.token.workspaceId
        && data.formatVersion == 1
        && data.syncedAt == request.time
        && data.updatedAt is number && data.updatedAt <= request.time.toMillis() + 60000
        && data.fieldTimes is map && data.fieldTimes.size() <= 50;
    }

    function isNextRevisionByOwner() {
      return isOwnersWrite()
        && resource.data.ownerId == request.auth.uid
        && request.resource.data.revision == resource.data.revision + 1;
    }

    // Writing over one's own tombstone counts as a create, so use this with `allow create, update`.
    function isOwnersCreate(fields, readerIds) {
      let data = request.resource.data;
      return (resource == null
          ? isOwnersWrite() && data.revision == 1
          : isNextRevisionByOwner() && resource.data.deletedAt != null)
        && data.deletedAt == null
        && data.readerIds == readerIds
        && data.keys().hasOnly(getMetadataFields().concat(fields));
    }

    function isOwnersUpdate(fields) {
      return resource != null
        && isNextRevisionByOwner()
        && resource.data.deletedAt == null
        && request.resource.data.diff(resource.data).affectedKeys()
          .hasOnly(['revision', 'updatedAt', 'fieldTimes', 'syncedAt'].concat(fields));
    }

    function isOwnersTombstone() {
      return isNextRevisionByOwner()
        && request.resource.data.deletedAt == request.resource.data.updatedAt
        && request.resource.data.readerIds == resource.data.readerIds
        && request.resource.data.keys().hasOnly(getMetadataFields());
    }

    // A create or an update of a document that only its owner reads.
    function isPrivateWrite(fields) {
      return isOwnersCreate(fields, [request.auth.uid]) || isOwnersUpdate(fields);
    }

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    function isList(value, maxLength) {
      return value is list && value.size() <= maxLength;
    }

    function isEncryptedItem(data, maxLength) {
      return isText(data.cipherBody, maxLength)
        && data.wrappedKeys is map && data.wrappedKeys.keys().hasOnly(data.readerIds);
    }

    match /workspaces/{workspaceId} {
      allow read: if canReadAsWorkspaceMember();
    }

    match /members/{memberId} {
      allow read: if canReadAsWorkspaceMember();
    }

    match /publicKeys/{keyId} {
      allow read: if canReadAsWorkspaceMember() || (resource == null && isVerifiedDevice());
    }

    // Readable in any status, so that a device learns of its own revocation.
    match /devices/{deviceId} {
      allow get: if request.auth != null && request.auth.token.deviceId == deviceId;
    }

    match /revocations/{revocationId} {
      allow read: if canRead();
    }

    // Ids start with the owner's id, so that no other member can occupy one.
    match /keyPins/{pinId} {
      allow read: if canRead();
      allow create, update: if isPrivateWrite(['cipherBody', 'wrappedKeys'])
        && pinId.split('_')[0] == request.auth.uid
        && isEncryptedItem(request.resource.data, 10000);
    }
