    // Sharing, moving and deleting are operations, because each changes who reads other documents too.
    match /files/{fileId} {
      function isId(value) {
        return value is string && value.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,199}');
      }

      function isNewFile(data) {
        return isOwnersCreate(['kind', 'parentId', 'sizeBytes', 'blobId', 'trashedAt', 'sharedWith', 'authorId',
            'needsReencryption', 'cipherBody', 'wrappedKeys'], [request.auth.uid])
          && (data.kind == 'folder' && data.blobId == null || data.kind == 'file' && isId(data.blobId))
          && (data.parentId == null || isId(data.parentId))
          && data.sizeBytes is int && data.sizeBytes >= 0 && data.sizeBytes <= 2147483648
          && data.sharedWith == []
          && data.authorId == request.auth.uid
          && data.needsReencryption == false;
      }

      function isValidFile(data) {
        return isEncryptedItem(data, 100000)
          && (data.trashedAt == null || data.trashedAt is number);
      }

      allow read: if canRead();
      allow create: if isNewFile(request.resource.data) && isValidFile(request.resource.data);
      allow update: if isOwnersUpdate(['trashedAt', 'authorId', 'cipherBody', 'wrappedKeys'])
        && request.resource.data.authorId in [request.auth.uid, resource.data.authorId]
        && isValidFile(request.resource.data);
    }
