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
