rules_version = '2';

service cloud.firestore {
  match /databases/{database}/documents {
    // --- Shared conditions and the workspace ---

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

    // --- Settings ---

    match /settings/{memberId} {
      allow read: if canRead();
      allow create, update: if isPrivateWrite(['signature', 'notifyMail', 'notifyChat', 'notifyReminders'])
        && memberId == request.auth.uid
        && isText(request.resource.data.signature, 2000)
        && request.resource.data.notifyMail is bool
        && request.resource.data.notifyChat is bool
        && request.resource.data.notifyReminders is bool;
    }

    match /securityAlerts/{alertId} {
      allow read: if canRead();
    }

    // --- Mail ---

    function getDraftFields() {
      return ['to', 'cc', 'bcc', 'subject', 'receivedAt', 'cipherBody', 'wrappedKeys'];
    }

    function isTimeOrNull(value) {
      return value == null || value is number;
    }

    function isValidDraft(data) {
      return data.status == 'draft' && data.folder == 'drafts'
        && data.authorId == request.auth.uid
        && isText(data.threadId, 200) && isText(data.subject, 998)
        && isList(data.to, 100) && isList(data.cc, 100) && isList(data.bcc, 100)
        && data.receivedAt is number && data.read is bool && data.starred is bool
        && isEncryptedItem(data, 750000);
    }

    // Verdicts, the sender and every status after `draft` are in no list here, so only the server writes
    // them. So is a deletion, which also removes the body and the attachments.
    match /mailMessages/{messageId} {
      allow read: if canRead();

      allow create, update: if messageId.split('_')[0] == request.auth.uid
        && isOwnersCreate(getDraftFields().concat(['status', 'folder', 'threadId', 'authorId', 'read', 'starred']),
          [request.auth.uid])
        && isValidDraft(request.resource.data);

      // The first edit of an imported draft changes its author from the server to the owner.
      allow update: if isOwnersUpdate(getDraftFields().concat(['authorId', 'read', 'starred']))
        && isValidDraft(request.resource.data);

      allow update: if isOwnersUpdate(['folder', 'read', 'starred', 'labelIds', 'snoozedUntil'])
        && resource.data.status != 'draft'
        && request.resource.data.folder in ['inbox', 'snoozed', 'sent', 'archive', 'spam', 'trash']
        && isList(request.resource.data.get('labelIds', []), 200)
        && isTimeOrNull(request.resource.data.get('snoozedUntil', null))
        && request.resource.data.read is bool && request.resource.data.starred is bool;
    }

    match /mailBodies/{messageId} {
      allow read: if canRead();
    }

    match /mailImageSenders/{senderId} {
      allow read: if canRead();
      allow create, update: if isPrivateWrite(['address']) && isText(request.resource.data.address, 320);
      allow update: if isOwnersTombstone();
    }

    // --- Mail labels, rules and addresses ---

    match /mailLabels/{labelId} {
      allow read: if canRead();
      allow create, update: if isPrivateWrite(['name', 'color'])
        && isText(request.resource.data.name, 100)
        && request.resource.data.color in ['blue', 'green', 'orange', 'purple', 'pink', 'teal'];
      allow update: if isOwnersTombstone();
    }

    function isValidMailRule(data) {
      return isText(data.sender, 254) && isText(data.recipient, 254) && isText(data.subject, 200)
        && (data.sender + data.recipient + data.subject).size() > 0
        && (data.labelId == null || isText(data.labelId, 200))
        && data.destination in ['inbox', 'archive', 'trash']
        && data.starred is bool;
    }

    match /mailRules/{ruleId} {
      allow read: if canRead();
      allow create, update: if isPrivateWrite(['sender', 'recipient', 'subject', 'labelId', 'destination', 'starred'])
        && isValidMailRule(request.resource.data);
      allow update: if isOwnersTombstone();
    }

    match /mailBlocks/{blockId} {
      allow read: if canRead();
      allow create, update: if isPrivateWrite(['sender']) && isText(request.resource.data.sender, 320);
      allow update: if isOwnersTombstone();
    }

    match /mailAutoReplies/{memberId} {
      allow read: if canRead();
      allow create, update: if memberId == request.auth.uid
        && isPrivateWrite(['isEnabled', 'text', 'startAt', 'endAt'])
        && request.resource.data.isEnabled is bool && isText(request.resource.data.text, 2000)
        && request.resource.data.startAt is number && isTimeOrNull(request.resource.data.endAt);
    }

    // Whoever receives at an address may send as it, so only the server writes these.
    match /mailAliases/{aliasId} {
      allow read: if canReadAsWorkspaceMember();
    }

    // --- Mail import ---

    // `mailImportJobs` holds passwords and keys. It has no rule, so only the server reads and writes it.

    match /mailImports/{importId} {
      allow read: if canRead();
    }

    // --- Chat ---

    function getConversationMemberIds(conversationId) {
      return get(/databases/$(database)/documents/conversations/$(conversationId)).data.memberIds;
    }

    function hasValidCiphertexts(data, maxLength) {
      return isText(data.cipherBody, maxLength)
        && data.ciphertexts is map && data.ciphertexts.keys().hasOnly(data.readerIds);
    }

    // The id is derived from clientId, so a repeated send cannot store a second copy.
    function isNewEnvelope(envelopeId) {
      let data = request.resource.data;
      return resource == null
        && isOwnersCreate(['conversationId', 'senderId', 'clientId', 'sentAt', 'cipherBody', 'ciphertexts'],
          getConversationMemberIds(data.conversationId))
        && request.auth.uid in data.readerIds
        && data.senderId == request.auth.uid
        && data.clientId.matches('[0-9a-f-]{36}')
        && envelopeId == request.auth.uid + '_' + data.clientId
        && data.sentAt == request.time;
    }

    match /chatMessages/{messageId} {
      allow read: if canRead();
      allow create: if isNewEnvelope(messageId) && hasValidCiphertexts(request.resource.data, 400000);
      allow update: if isOwnersUpdate(['cipherBody', 'ciphertexts'])
        && request.auth.uid in getConversationMemberIds(resource.data.conversationId)
        && hasValidCiphertexts(request.resource.data, 400000);
    }

    match /chatReactions/{reactionId} {
      allow read: if canRead();
      allow create: if isNewEnvelope(reactionId) && hasValidCiphertexts(request.resource.data, 1000);
    }

    // Membership, ticks and read markers change only through the server.
    match /conversations/{conversationId} {
      allow read: if resource != null && canRead();
    }

    match /chatGroupEvents/{eventId} {
      allow read: if canRead();
    }

    match /chatReceipts/{messageId} {
      allow read: if canRead();
    }

    match /chatStates/{stateId} {
      allow read: if resource != null && canRead();
    }

    // --- Calendar ---

    // The server adds invited members as readers, and alone changes responses, invitees and versions.
    function getEditableEventFields() {
      return ['title', 'location', 'description', 'startAt', 'endAt', 'allDay', 'timeZone', 'recurrence',
        'additionalStartAts', 'excludedStartAts', 'overrides', 'isPartial', 'reminderMin', 'source', 'attendees'];
    }

    function isValidEvent(data) {
      return isText(data.title, 500) && isText(data.location, 1000) && isText(data.description, 20000)
        && data.startAt is number && data.endAt is number && data.endAt >= data.startAt
        && data.allDay is bool && data.isPartial is bool && isText(data.timeZone, 100)
        && (data.recurrence == null || isText(data.recurrence.rule, 500))
        && isList(data.additionalStartAts, 5000) && isList(data.excludedStartAts, 5000)
        && isList(data.overrides, 1000) && isList(data.attendees, 100)
        && data.reminderMin in [null, 0, 5, 15, 30, 60, 1440]
        && (data.source == null || data.source is map);
    }

    // An imported or mailed event arrives with its organizer, version and the answers so far.
    function isEventCreate(eventId, data) {
      return isOwnersCreate(getEditableEventFields().concat(
          ['uid', 'organizer', 'responses', 'invitees', 'sequence', 'stampedAt', 'isCancelled']), [request.auth.uid])
        && eventId.split('_')[0] == request.auth.uid
        && isText(data.uid, 1000)
        && (data.organizer == null || isText(data.organizer.email, 254))
        && data.responses is map && data.responses.size() <= 101
        && data.invitees is map && data.invitees.keys().hasOnly([request.auth.uid])
        && data.sequence is number && data.stampedAt is number && data.isCancelled is bool;
    }

    match /events/{eventId} {
      allow read: if canRead();
      allow create, update: if isValidEvent(request.resource.data)
        && (isEventCreate(eventId, request.resource.data) || isOwnersUpdate(getEditableEventFields()));
      allow update: if isOwnersTombstone();
    }

    // --- Contacts ---

    function isValidContact(data) {
      return isText(data.name, 200)
        && isText(data.nameKey, 200)
        && isText(data.company, 200)
        && isText(data.notes, 10000)
        && isList(data.emails, 50) && isText(data.emails.join(''), 50 * 254)
        && isList(data.phones, 50) && isText(data.phones.join(''), 50 * 100);
    }

    // An import derives ids that start with the owner's id, so that no other member can occupy one.
    match /contacts/{contactId} {
      allow read: if canRead();
      allow create, update: if isPrivateWrite(['name', 'nameKey', 'emails', 'phones', 'company', 'notes'])
        && (contactId.split('_').size() == 1 || contactId.split('_')[0] == request.auth.uid)
        && isValidContact(request.resource.data);
      allow update: if isOwnersTombstone();
    }

    // --- Tasks ---

    // Sharing and deleting a list also change its tasks, so both are server operations.
    match /taskLists/{listId} {
      allow read: if canRead();
      allow create: if isOwnersCreate(['name', 'sharedWith'], [request.auth.uid])
        && listId != 'personal'
        && request.resource.data.sharedWith == []
        && isText(request.resource.data.name, 60);
      allow update: if isOwnersUpdate(['name']) && isText(request.resource.data.name, 60);
    }

    function isValidTask(data) {
      return isText(data.title, 500)
        && (data.dueAt == null || (data.dueAt is int && data.dueAt >= 0 && data.dueAt < 253402300800000))
        && data.hasDueTime is bool
        && data.priority in ['low', 'normal', 'high']
        && data.status in ['open', 'in_progress', 'done']
        && (data.assigneeId == null || data.assigneeId in data.readerIds);
    }

    // A task takes its owner and readers from its list, so the server creates and moves it.
    match /tasks/{taskId} {
      allow read: if canRead();
      allow update: if isOwnersUpdate(['title', 'dueAt', 'hasDueTime', 'priority', 'status', 'assigneeId'])
        && isValidTask(request.resource.data);
      allow update: if isOwnersTombstone();
    }

    // --- Notes ---

    // A conflict copy's id starts with the owner's id, so that no other member can occupy it.
    match /notes/{noteId} {
      allow read: if canRead();
      allow create, update: if isPrivateWrite(['cipherBody', 'wrappedKeys', 'isPinned', 'trashedAt'])
        && (noteId.split('_').size() == 1 || noteId.split('_')[0] == request.auth.uid)
        && isEncryptedItem(request.resource.data, 720000)
        && request.resource.data.isPinned is bool
        && (request.resource.data.trashedAt == null || request.resource.data.trashedAt is number);
      allow update: if isOwnersTombstone();
    }

    // --- Files ---

    // Sharing, moving and deleting are operations, because each changes who reads other documents too.
    match /files/{fileId} {
      function isId(value) {
        return value is string && value.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,199}');
      }

      function isNewFile(data) {
        return isOwnersCreate(['kind', 'parentId', 'sizeBytes', 'blobId', 'trashedAt', 'sharedWith', 'authorId',
            'needsReencryption', 'cipherBody', 'wrappedKeys'], [request.auth.uid])
          && (data.kind == 'folder' && data.blobId == null || data.kind == 'file' && isId(data.blobId))
          && (data.parentId == null || isId(data.parentId))
          && data.sizeBytes is int && data.sizeBytes >= 0 && data.sizeBytes <= 2147483648
          && data.sharedWith == []
          && data.authorId == request.auth.uid
          && data.needsReencryption == false;
      }

      function isValidFile(data) {
        return isEncryptedItem(data, 100000)
          && (data.trashedAt == null || data.trashedAt is number);
      }

      allow read: if canRead();
      allow create: if isNewFile(request.resource.data) && isValidFile(request.resource.data);
      allow update: if isOwnersUpdate(['trashedAt', 'authorId', 'cipherBody', 'wrappedKeys'])
        && request.resource.data.authorId in [request.auth.uid, resource.data.authorId]
        && isValidFile(request.resource.data);
    }

    // --- Blobs ---

    // `blobs` has no rule, so only the server reads and writes it.

    match /storageUsage/{workspaceId} {
      allow read: if canReadAsWorkspaceMember();
    }
  }
}
