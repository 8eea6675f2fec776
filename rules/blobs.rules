    // `blobs` has no rule, so only the server reads and writes it.

    match /storageUsage/{workspaceId} {
      allow read: if canReadAsWorkspaceMember();
    }
