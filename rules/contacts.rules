    function isValidContact(data) {
      return isText(data.name, 200)
        && isText(data.get('nameKey', ''), 200)
        && isText(data.company, 200)
        && isText(data.notes, 10000)
        && isList(data.emails, 50) && isText(data.emails.join(''), 50 * 254)
        && isList(data.phones, 50) && isText(data.phones.join(''), 50 * 100);
    }

    match /contacts/{contactId} {
      allow read: if canRead();
      allow create, update: if isPrivateWrite(['name', 'nameKey', 'emails', 'phones', 'company', 'notes'])
        && isValidContact(request.resource.data);
      allow update: if isOwnersTombstone();
    }
