    // `mailImportJobs` holds passwords and keys. It has no rule, so only the server reads and writes it.

    match /mailImports/{importId} {
      allow read: if canRead();
    }
