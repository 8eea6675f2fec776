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
