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
