rules_version = '2';

// A client writes only documents that it owns. Cloud Functions write everything else.
// A collection without a match block (counters, rateLimits, receipts) is closed to clients.
service cloud.firestore {
  match /databases/{database}/documents {

    // --- The caller

    function getMemberData(memberId) {
      return get(/databases/$(database)/documents/members/$(memberId)).data;
    }

    function getCaller() {
      return getMemberData(request.auth.token.memberId);
    }

    // A revoked ID token stays valid for up to an hour, so the claims must match the live member.
    function isMemberOf(facilityId) {
      return request.auth != null
        && request.auth.token.get('facilityId', null) == facilityId
        && getCaller().authUserId == request.auth.uid
        && getCaller().facilityId == facilityId
        && getCaller().status == 'active'
        && getCaller().role == request.auth.token.role;
    }

    function hasRole(data, roles) {
      return isMemberOf(data.facilityId) && request.auth.token.role in roles;
    }

    function isAdmin(data) {
      return hasRole(data, ['admin']);
    }

    function isCareTeam(data) {
      return hasRole(data, ['admin', 'doctor', 'nurse', 'care']);
    }

    function isStaff(data) {
      return hasRole(data, ['admin', 'doctor', 'nurse', 'care', 'general']);
    }

    function isFamilyOf(data, residentId) {
      return hasRole(data, ['family']) && residentId in getCaller().residentIds;
    }

    // --- Values

    // Counts code points, as the forms do. size() would count an emoji twice.
    // RE2 limits maxLength to 1000.
    function isTextUpTo(value, maxLength) {
      return value.matches('(?s).{1,' + string(maxLength) + '}');
    }

    // --- Facility and members

    match /facilities/{facilityId} {
      allow get: if isMemberOf(facilityId);
    }

    match /members/{memberId} {
      // An account reads its own document without claims, to learn that they have changed.
      allow read: if request.auth != null && resource.data.authUserId == request.auth.uid;
      allow read: if isAdmin(resource.data);
    }

    match /memberCards/{memberId} {
      allow read: if isStaff(resource.data);
      allow read: if hasRole(resource.data, ['family'])
        && resource.data.role in ['admin', 'doctor', 'nurse', 'care', 'general'];
      allow get: if hasRole(resource.data, ['family'])
        && getMemberData(memberId).residentIds.hasAny(getCaller().residentIds);
    }

    match /auditEvents/{eventId} {
      allow read: if isAdmin(resource.data);
    }

    // --- Residents

    match /residents/{residentId} {
      allow read: if isCareTeam(resource.data);
    }

    match /residentCards/{residentId} {
      allow read: if isStaff(resource.data);
    }

    match /familySummaries/{residentId} {
      allow get: if isFamilyOf(resource.data, residentId);
      // The care team reads the latest vitals here.
      allow read: if isCareTeam(resource.data);
    }

    match /vitalReadings/{readingId} {
      allow read: if isCareTeam(resource.data);
    }

    match /news2Scores/{scoreId} {
      allow read: if isCareTeam(resource.data);
    }

    match /news2Trends/{residentId} {
      allow read: if isCareTeam(resource.data);
    }

    match /notes/{noteId} {
      allow read: if isCareTeam(resource.data);
    }

    match /alerts/{alertId} {
      allow read: if isCareTeam(resource.data);
    }

    // --- Photos and results

    function isActiveResident(data) {
      let resident = get(/databases/$(database)/documents/residents/$(data.residentId)).data;
      return resident.facilityId == data.facilityId && resident.status == 'active';
    }

    // The key ends in the document's id, so no two documents can name the same file.
    function buildFileKey(data, kind, fileId, extension) {
      return [data.facilityId, 'residents', data.residentId, kind, fileId + '.' + extension].join('/');
    }

    function isOwnUpload(data, ownFields) {
      let fields = ownFields.concat(['facilityId', 'residentId', 'fileKey', 'uploadedBy', 'createdAt']);
      return data.keys().hasOnly(fields)
        && data.uploadedBy == request.auth.token.memberId
        && data.createdAt == request.time
        && data.fileKey.matches('.*/[0-9a-f]{32}[.][a-z]+')
        && isActiveResident(data);
    }

    match /photos/{photoId} {
      function isValidPhoto(data) {
        return isOwnUpload(data, ['caption'])
          && (data.caption == null || isTextUpTo(data.caption, 300))
          && data.fileKey in [
            buildFileKey(data, 'photo', photoId, 'jpg'),
            buildFileKey(data, 'photo', photoId, 'png')
          ];
      }

      allow read: if isCareTeam(resource.data) || isFamilyOf(resource.data, resource.data.residentId);
      allow create: if isCareTeam(request.resource.data) && isValidPhoto(request.resource.data);
      allow delete: if isCareTeam(resource.data)
        && resource.data.uploadedBy == request.auth.token.memberId
        && isActiveResident(resource.data);
    }

    match /resultFiles/{resultId} {
      function isValidResult(data) {
        let extensions = {'application/pdf': 'pdf', 'image/jpeg': 'jpg', 'image/png': 'png'};
        return isOwnUpload(data, ['kind', 'title', 'resultDate', 'mime', 'sharedWithFamily'])
          && data.kind in ['lab', 'imaging']
          && isTextUpTo(data.title, 120)
          && data.resultDate.matches('(19|20|21)[0-9]{2}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])')
          && data.sharedWithFamily == false
          && data.fileKey == buildFileKey(data, 'result', resultId, extensions[data.mime]);
      }

      allow read: if hasRole(resource.data, ['admin', 'doctor', 'nurse']);
      allow read: if isFamilyOf(resource.data, resource.data.residentId)
        && resource.data.sharedWithFamily == true;
      allow create: if hasRole(request.resource.data, ['nurse']) && isValidResult(request.resource.data);
    }

    // --- Messages

    function isListedIn(conversation) {
      return isMemberOf(conversation.facilityId)
        && request.auth.token.memberId in conversation.memberIds;
    }

    function isInConversation(conversation) {
      return isListedIn(conversation)
        && (isStaff(conversation) || isFamilyOf(conversation, conversation.residentId));
    }

    match /conversations/{conversationId} {
      allow get: if isInConversation(resource.data);
      // A query cannot prove the link. The server removes it and the member in one commit.
      allow list: if isListedIn(resource.data);

      match /messages/{messageId} {
        function getConversation() {
          return get(/databases/$(database)/documents/conversations/$(conversationId)).data;
        }

        function isValidText(data) {
          return data.text is string
            ? data.text.size() > 0 && data.text.size() <= 4000
            : data.text == null && data.kind != 'text';
        }

        function isValidKey(data, kind, key, extensions) {
          return data.kind == kind
            ? key.matches(data.facilityId + '/conversations/' + conversationId + '/' + kind
                + '/[0-9a-f]{32}[.](' + extensions + ')')
            : key == null;
        }

        function isValidDuration(data) {
          return data.kind == 'voice'
            ? data.durationMs is int && data.durationMs > 0 && data.durationMs <= 120000
            : data.durationMs == null;
        }

        function isValidMessage(data) {
          return data.keys().hasOnly(['clientId', 'facilityId', 'conversationId', 'senderId',
              'senderName', 'senderRole', 'kind', 'text', 'photoKey', 'voiceKey', 'durationMs',
              'createdAt'])
            && data.clientId == messageId
            && messageId.size() <= 64
            && data.facilityId == getConversation().facilityId
            && data.conversationId == conversationId
            && data.senderId == request.auth.token.memberId
            && data.senderName == getCaller().displayName
            && data.senderRole == getCaller().role
            && data.createdAt == request.time
            && data.kind in ['text', 'photo', 'voice']
            && isValidText(data)
            && isValidKey(data, 'photo', data.photoKey, 'jpg|png')
            && isValidKey(data, 'voice', data.voiceKey, 'm4a|webm')
            && isValidDuration(data);
        }

        allow read: if isInConversation(getConversation());
        allow create: if isInConversation(getConversation())
          && isValidMessage(request.resource.data);
      }
    }

    match /conversationReads/{memberId} {
      function isReader() {
        return isMemberOf(request.auth.token.facilityId) && request.auth.token.memberId == memberId;
      }

      function isValidReads(data, previousReadUpTo) {
        return data.keys().hasOnly(['facilityId', 'readUpTo', 'lastConversationId'])
          && data.facilityId == request.auth.token.facilityId
          && data.lastConversationId.size() <= 64
          && data.readUpTo.size() <= 10000
          && data.readUpTo.diff(previousReadUpTo).affectedKeys().hasOnly([data.lastConversationId])
          && data.readUpTo[data.lastConversationId] is timestamp;
      }

      allow get: if isReader() && (resource == null || isMemberOf(resource.data.facilityId));
      allow create: if isReader() && isValidReads(request.resource.data, {});
      allow update: if isReader() && isValidReads(request.resource.data, resource.data.readUpTo);
    }

    // --- Medication

    match /prescriptions/{prescriptionId} {
      allow read: if isCareTeam(resource.data);
    }

    match /prescriptionVersions/{versionId} {
      allow read: if isCareTeam(resource.data);
    }

    match /doseEvents/{doseId} {
      allow read: if isCareTeam(resource.data);
    }

    match /doseEntries/{entryId} {
      allow read: if isCareTeam(resource.data);
    }

    match /stockEntries/{entryId} {
      allow read: if isCareTeam(resource.data);
    }

    match /stockBalances/{prescriptionId} {
      allow read: if isCareTeam(resource.data);
    }

    match /doseSummaries/{residentId} {
      allow read: if isCareTeam(resource.data);
    }

    match /prnEntries/{entryId} {
      allow read: if isCareTeam(resource.data);
    }

    match /absences/{absenceId} {
      allow read: if isCareTeam(resource.data);
    }

    // --- Billing

    match /invoices/{invoiceId} {
      allow read: if isAdmin(resource.data);
      allow read: if isFamilyOf(resource.data, resource.data.residentId)
        && resource.data.status != 'draft';
    }

    // These two are checked by id, because they do not exist until their first write.
    match /billingSettings/{facilityId} {
      allow get: if isAdmin({'facilityId': facilityId});
    }

    match /billingSummaries/{facilityId} {
      allow get: if isAdmin({'facilityId': facilityId});
    }

    // --- Announcements

    function canReadAnnouncement(data) {
      return isAdmin(data)
        || (isStaff(data) && data.audience in ['all', 'staff'])
        || (hasRole(data, ['family']) && data.audience in ['all', 'family']);
    }

    function isOwnedByCaller(data) {
      return isMemberOf(data.facilityId) && data.memberId == request.auth.token.memberId;
    }

    match /announcements/{announcementId} {
      allow read: if canReadAnnouncement(resource.data);
      // A notification can outlive its announcement.
      allow get: if resource == null && isMemberOf(request.auth.token.facilityId);
    }

    match /announcementReads/{receiptId} {
      function isValidReceipt(data) {
        return data.keys().hasOnly(['facilityId', 'announcementId', 'memberId', 'readAt'])
          && receiptId == data.announcementId + '_' + data.memberId
          && data.readAt is timestamp
          && canReadAnnouncement(
            get(/databases/$(database)/documents/announcements/$(data.announcementId)).data);
      }

      allow read: if isOwnedByCaller(resource.data) || isAdmin(resource.data);
      allow create: if isOwnedByCaller(request.resource.data)
        && isValidReceipt(request.resource.data);
    }

    match /announcementReaderships/{announcementId} {
      allow read: if isAdmin(resource.data);
      allow get: if resource == null && isAdmin(request.auth.token);
    }

    // --- Shift handover

    match /handoverReceipts/{receiptId} {
      function isValidReceipt(data) {
        return data.keys().hasOnly(
            ['facilityId', 'memberId', 'memberName', 'periodHours', 'unit', 'readAt', 'createdAt'])
          && data.memberName == getCaller().displayName
          && data.periodHours in [8, 12, 24]
          && (data.unit == '' || isTextUpTo(data.unit, 40))
          && data.readAt is timestamp
          && data.createdAt == request.time;
      }

      allow read: if isCareTeam(resource.data);
      allow create: if hasRole(request.resource.data, ['nurse', 'care'])
        && isOwnedByCaller(request.resource.data)
        && isValidReceipt(request.resource.data);
    }

    // --- Notifications

    match /preferences/{memberId} {
      function isValidPreferences(data) {
        return data.keys().hasOnly([
            'facilityId', 'memberId',
            'alerts', 'doseReminders', 'messages', 'photos', 'invoices', 'announcements'
          ])
          && data.memberId == memberId
          && data.get('alerts', true) is bool
          && data.get('doseReminders', true) is bool
          && data.get('messages', true) is bool
          && data.get('photos', true) is bool
          && data.get('invoices', true) is bool
          && data.get('announcements', true) is bool;
      }

      allow read: if isOwnedByCaller(resource.data);
      allow create, update: if isOwnedByCaller(request.resource.data)
        && isValidPreferences(request.resource.data);
    }

    match /deviceTokens/{deviceId} {
      function isValidDevice(data) {
        return data.keys().hasOnly(['facilityId', 'memberId', 'token', 'language'])
          && data.token is string
          && data.token.size() > 0
          && data.token.size() <= 1000
          && deviceId == data.memberId + '_' + data.token
          && data.language in ['en', 'fr', 'ar'];
      }

      allow create, update: if isOwnedByCaller(request.resource.data)
        && isValidDevice(request.resource.data);
      allow delete: if isOwnedByCaller(resource.data);
    }
  }
}
