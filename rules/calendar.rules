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
