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
