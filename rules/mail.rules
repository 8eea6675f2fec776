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

      allow update: if isOwnersUpdate(getDraftFields().concat(['read', 'starred']))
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
