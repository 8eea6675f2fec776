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
