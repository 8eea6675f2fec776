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
