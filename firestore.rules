rules_version = '2';

// Anything not allowed below is denied. The field checks mirror src/domain/schemas.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(userId) {
      return request.auth.uid == userId;
    }

    // An ID token outlives its account by up to an hour.
    function isWriter(userId) {
      return isUser(userId) && !exists(/databases/$(database)/documents/deletedAccounts/$(userId));
    }

    // An upload reads each document before it creates it.
    function isAbsent() {
      return request.auth != null && resource == null;
    }

    function getObligation(obligationId) {
      return get(/databases/$(database)/documents/obligations/$(obligationId)).data;
    }

    function getObligationAfter(obligationId) {
      return getAfter(/databases/$(database)/documents/obligations/$(obligationId)).data;
    }

    function isMember(obligation) {
      return request.auth.uid in obligation.memberIds;
    }

    function isPayer(obligation) {
      return request.auth.uid in obligation.payerIds && !obligation.deleted;
    }

    function canReadHistory(row) {
      return isUser(row.obligationOwnerId) || isMember(getObligation(row.obligationId));
    }

    function isInteger(value, minimum, maximum) {
      return value is int && value >= minimum && value <= maximum;
    }

    // The schemas count code points, whereas `size()` counts an emoji as two.
    function isText(value, minimum, maximum) {
      return isInteger(value.replace('(?s).', '_').size(), minimum, maximum);
    }

    function isId(value) {
      return value.matches('[A-Za-z0-9_-]{1,200}');
    }

    function isAmount(value) {
      return isInteger(value, 1, 99999999999);
    }

    function isUnsigned(value) {
      return isInteger(value, 0, 9007199254740991);
    }

    function isDate(value) {
      return value.matches('(199[0-9]|20[0-9]{2}|2100)-((0[1-9]|1[0-2])-(0[1-9]|1[0-9]|2[0-8])|(0[13-9]|1[0-2])-(29|30)|(0[13578]|1[02])-31)|(199[26]|20([02468][048]|[13579][26]))-02-29');
    }

    function isTimeOfDay(value) {
      return value.matches('([01][0-9]|2[0-3]):[0-5][0-9]');
    }

    function isSynced(data, id) {
      return data.id == id
        && isId(id)
        // A CSV import derives its ids from the importer's uid.
        && (!id.matches('import-.*') || id.matches('import-' + request.auth.uid + '-.*'))
        && data.syncedAt == request.time;
    }

    // `record` is a new row or receipt that refers to row `rowId`. A payer manages only their own rows.
    function canManageRow(rowId, record) {
      let row = getAfter(/databases/$(database)/documents/payments/$(rowId)).data;
      return row.obligationId == record.obligationId && (isUser(record.obligationOwnerId) || isUser(row.recordedBy));
    }

    // Strips what restores, corrections and differences add to an id. Derived ids are predictable, so
    // each is reserved for its source's obligation; see src/domain/payments/row-ids.ts.
    function getSourceId(id) {
      return id.replace('^(restore-(void|[0-9]+)-)+|(_c[0-9]+|_x)+$', '');
    }

    function isLatestRevision(data) {
      return isUnsigned(data.updatedAt)
        && isId(data.revisionId)
        && (resource == null || data.updatedAt >= resource.data.get('updatedAt', 0));
    }

    // Only a restore made after the deletion clears `deleted`.
    function isDeletableRecord(data, id) {
      return isSynced(data, id)
        && isLatestRevision(data)
        && isUnsigned(data.createdAt)
        && isUnsigned(data.get('restoredAt', 0))
        && data.deleted is bool
        && (resource == null || !resource.data.deleted || data.deleted || data.restoredAt > resource.data.updatedAt);
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource == null ? {} : resource.data).affectedKeys().hasOnly(fields);
    }

    // `data.data` is at most 700 KiB in base64.
    function isChunk(data, index, chunkCount) {
      return data.keys().hasOnly(['data'])
        && data.data is string
        && data.data.size() <= 955736
        && index.matches('0|[1-9][0-9]{0,3}')
        && int(index) < chunkCount;
    }

    match /users/{userId} {
      // A Premium choice made earlier stays valid, so a lapse does not block other preferences.
      function isAllowedChoice(data, field, freeValues, premiumValues) {
        return data[field] in freeValues
          || (data[field] in premiumValues && (resource.data.get('isPremium', false) || data[field] == resource.data[field]));
      }

      function isQuietHours(value) {
        return value.keys().hasOnly(['start', 'end']) && isTimeOfDay(value.start) && isTimeOfDay(value.end);
      }

      function isProfile(data) {
        return changesOnly(['id', 'updatedAt', 'revisionId', 'syncedAt', 'displayName', 'theme', 'accent', 'birdOutfit',
            'hapticsOn', 'language', 'reminderTime', 'reminderLeadDays', 'quietHours', 'hideAlertAmounts'])
          && isSynced(data, userId)
          && isLatestRevision(data)
          && isText(data.displayName, 0, 60)
          && data.theme in ['system', 'light', 'dark']
          && isAllowedChoice(data, 'accent', ['blue', 'green', 'teal', 'purple', 'terracotta'], ['rose', 'bronze', 'graphite'])
          && isAllowedChoice(data, 'birdOutfit', ['none'], ['salakot', 'sampaguita', 'sunglasses'])
          && data.hapticsOn is bool
          && data.language in ['system', 'en', 'fil']
          && isTimeOfDay(data.reminderTime)
          && isInteger(data.reminderLeadDays, 0, 7)
          && (!('quietHours' in data) || isQuietHours(data.quietHours))
          && data.hideAlertAmounts is bool;
      }

      allow get: if isUser(userId);
      allow create, update: if isWriter(userId) && isProfile(request.resource.data);
    }

    match /obligations/{obligationId} {
      function isStatement(value) {
        return value.keys().hasOnly(['issuedOn', 'dueDate', 'minimumDue', 'netAmount'])
          && isDate(value.issuedOn)
          && isDate(value.dueDate)
          && isInteger(value.minimumDue, 0, 99999999999)
          && isInteger(value.get('netAmount', 0), -9007199254740991, 9007199254740991);
      }

      function hasValidDescription(data) {
        return isText(data.name, 1, 60)
          && data.category in ['personal_loan', 'loan', 'credit_card', 'utility', 'subscription', 'installment', 'other']
          && data.get('templateId', 'utang') in ['electricity', 'water', 'internet', 'rent', 'tuition', 'insurance', 'subscription',
            'credit_card', 'hulugan', 'government_loan', 'five_six', 'sangla', 'paluwagan', 'utang', 'pautang']
          && data.get('balanceType', 'payable') in ['payable', 'receivable']
          && isText(data.get('payee', '-'), 1, 60)
          && isText(data.get('notes', ''), 0, 2000)
          && data.get('archived', false) is bool
          && isId(data.get('successorId', '-'));
      }

      function hasValidTerms(data) {
        return data.type in ['one_time', 'recurring', 'installment', 'monthly_interest']
          && isAmount(data.startBalance)
          && isAmount(data.get('principal', 1))
          && isAmount(data.get('scheduledPaymentAmount', 1))
          && ('dueDate' in data ? isDate(data.dueDate) : data.type == 'one_time')
          && isDate(data.get('endDate', '2000-01-01'))
          && isInteger(data.get('dueDay', 1), 1, 31)
          && data.get('frequency', 'monthly') in ['daily', 'weekly', 'semi_monthly', 'monthly', 'quarterly', 'yearly']
          && isInteger(data.get('installmentCount', 1), 1, 1000)
          && isUnsigned(data.get('priorInstallmentCount', 0))
          && (data.type != 'installment' || data.installmentCount > data.get('priorInstallmentCount', 0))
          && ('interestRatePct' in data ? data.interestRatePct > 0 && data.interestRatePct <= 100 : data.type != 'monthly_interest')
          && data.get('interestBasis', 'flat') in ['flat', 'diminishing']
          && (!('termChanges' in data) || (data.termChanges is list && data.termChanges.size() <= 120))
          && (!('statement' in data) || isStatement(data.statement));
      }

      function isObligation(data) {
        return isWriter(data.ownerId)
          && changesOnly(['id', 'createdAt', 'updatedAt', 'revisionId', 'syncedAt', 'restoredAt', 'deleted', 'ownerId', 'name',
            'category', 'type', 'templateId', 'balanceType', 'payee', 'startBalance', 'principal', 'dueDate', 'dueDay',
            'frequency', 'endDate', 'termChanges', 'installmentCount', 'priorInstallmentCount', 'interestRatePct',
            'interestBasis', 'scheduledPaymentAmount', 'statement', 'notes', 'archived', 'successorId'])
          && isDeletableRecord(data, obligationId)
          && hasValidDescription(data)
          && hasValidTerms(data);
      }

      allow get: if isAbsent();
      allow read: if isUser(resource.data.ownerId) || isMember(resource.data);
      allow create: if isObligation(request.resource.data);
      allow update: if isUser(resource.data.ownerId) && isObligation(request.resource.data);
    }

    match /payments/{paymentId} {
      function isPeriodRowId(id, obligationIdPattern) {
        return id.matches('(skip|statement|close)_' + obligationIdPattern + '_[^_]+_[0-9]+');
      }

      // A source can be absent: a difference precedes its payment, and a backup omits voided rows.
      function canDeriveFrom(sourceId, data) {
        return isPeriodRowId(sourceId, '.+')
          ? isPeriodRowId(sourceId, data.obligationId)
          : sourceId == paymentId
            || canManageRow(sourceId, data)
            // Evaluated last, because it counts as a second read of the same document.
            || !exists(/databases/$(database)/documents/payments/$(sourceId));
      }

      function canUseRowId(data) {
        return paymentId.matches('.*_v')
          ? paymentId == data.voidedPaymentId + '_v' && canManageRow(data.voidedPaymentId, data)
          : canDeriveFrom(getSourceId(paymentId), data);
      }

      function isPayerKind(data, obligation) {
        return data.kind == 'void'
          ? canManageRow(data.voidedPaymentId, data)
          // The id of the row's void, 2 characters longer, must be valid too.
          : paymentId.size() <= 198 && (data.kind == 'payment' || obligation.type == 'recurring');
      }

      // `origin` would suppress the push that announces the payment.
      function isPayerRow(data, obligation) {
        return isPayerKind(data, obligation)
          && !('origin' in data)
          && !paymentId.matches('restore-.*')
          && data.get('reason', 'fee') in ['skip', 'bill_difference', 'fee'];
      }

      function canRecord(data) {
        let obligation = getObligationAfter(data.obligationId);
        return data.obligationOwnerId == obligation.ownerId
          && (isUser(obligation.ownerId) || (isPayer(obligation) && isPayerRow(data, obligation)))
          && canUseRowId(data);
      }

      function isPayment(data) {
        return data.keys().hasOnly(['id', 'createdAt', 'syncedAt', 'obligationId', 'obligationOwnerId', 'recordedBy', 'kind',
            'amount', 'paidOn', 'method', 'note', 'reason', 'voidedPaymentId', 'targetDueDate', 'origin'])
          && isSynced(data, paymentId)
          && isUnsigned(data.createdAt)
          && isId(data.obligationId)
          && data.kind in ['payment', 'waiver', 'charge', 'void']
          && isAmount(data.amount)
          && isDate(data.paidOn)
          && isText(data.get('method', '-'), 1, 60)
          && isText(data.get('note', ''), 0, 2000)
          && data.get('reason', 'fee') in ['statement', 'skip', 'close', 'bill_difference', 'fee']
          && (data.kind == 'void' ? isId(data.voidedPaymentId) : !('voidedPaymentId' in data))
          && isDate(data.get('targetDueDate', '2000-01-01'))
          && data.get('origin', 'import') in ['restore', 'import'];
      }

      allow get: if isAbsent() || isUser(resource.data.recordedBy);
      allow read: if canReadHistory(resource.data);
      allow create: if isWriter(request.resource.data.recordedBy) && isPayment(request.resource.data) && canRecord(request.resource.data);
    }

    match /receipts/{receiptId} {
      function canUpload(receipt) {
        let obligation = getObligationAfter(receipt.obligationId);
        return isWriter(receipt.uploadedBy)
          && receipt.obligationOwnerId == obligation.ownerId
          && (isUser(obligation.ownerId) || isPayer(obligation));
      }

      // The newest receipt of a row replaces its others.
      function canAttach(data) {
        return isUser(data.obligationOwnerId) || (canManageRow(data.paymentId, data) && !receiptId.matches('restore-.*'));
      }

      function canUseReceiptId(data) {
        let sourceId = getSourceId(receiptId);
        let sourcePath = /databases/$(database)/documents/receipts/$(sourceId);
        return sourceId == receiptId || get(sourcePath).data.obligationId == data.obligationId || !exists(sourcePath);
      }

      function isReceipt(data) {
        return data.keys().hasOnly(['id', 'createdAt', 'syncedAt', 'paymentId', 'obligationId', 'obligationOwnerId', 'uploadedBy',
            'sizeBytes', 'chunkCount', 'width', 'height'])
          && isSynced(data, receiptId)
          && isUnsigned(data.createdAt)
          && isId(data.obligationId)
          && isId(data.paymentId)
          && isInteger(data.sizeBytes, 1, 2000000)
          && isInteger(data.chunkCount, 1, 3)
          && isInteger(data.width, 1, 1600)
          && isInteger(data.height, 1, 1600);
      }

      function getReceipt() {
        return get(/databases/$(database)/documents/receipts/$(receiptId)).data;
      }

      allow get: if isAbsent() || isUser(resource.data.uploadedBy);
      allow read: if canReadHistory(resource.data);
      allow create: if isReceipt(request.resource.data)
        && canUpload(request.resource.data)
        && canAttach(request.resource.data)
        && canUseReceiptId(request.resource.data);

      match /chunks/{index} {
        allow read: if canReadHistory(getReceipt());
        allow create: if canUpload(getReceipt()) && isChunk(request.resource.data, index, getReceipt().chunkCount);
        // A retry after a lost acknowledgement writes the same bytes again.
        allow update: if canUpload(getReceipt()) && request.resource.data == resource.data;
      }
    }

    match /reminders/{reminderId} {
      function isReminder(data) {
        return isWriter(data.userId)
          && data.keys().hasOnly(['id', 'createdAt', 'updatedAt', 'revisionId', 'syncedAt', 'restoredAt', 'deleted', 'obligationId',
            'userId', 'firstAt', 'anchorDueDate', 'repeat', 'everyHours', 'leadDays', 'untilPaid', 'active'])
          && isDeletableRecord(data, reminderId)
          && isId(data.obligationId)
          && data.firstAt.matches('.{10}T.{5}')
          && isDate(data.firstAt[0:10])
          && isTimeOfDay(data.firstAt[11:16])
          && isDate(data.get('anchorDueDate', '2000-01-01'))
          && data.repeat in ['none', 'hourly_n', 'daily', 'weekly', 'monthly']
          && ('everyHours' in data ? isInteger(data.everyHours, 1, 24) : data.repeat != 'hourly_n')
          && isInteger(data.leadDays, 0, 7)
          && data.untilPaid is bool
          && data.active is bool;
      }

      // A member's default reminder derives its id from the share's, which the inviter knows too.
      function canUseReminderId() {
        return !reminderId.matches('share-.*')
          || isUser(get(/databases/$(database)/documents/shares/$(reminderId.replace('^share-', ''))).data.memberId);
      }

      allow get: if isAbsent();
      allow read: if isUser(resource.data.userId);
      allow create: if isReminder(request.resource.data) && canUseReminderId();
      allow update: if isUser(resource.data.userId) && isReminder(request.resource.data);
    }

    match /budgetEntries/{entryId} {
      function isBudgetEntry(data) {
        return isWriter(data.ownerId)
          && data.keys().hasOnly(['id', 'createdAt', 'updatedAt', 'revisionId', 'syncedAt', 'restoredAt', 'deleted', 'ownerId', 'kind',
            'name', 'amount', 'frequency', 'startDate', 'dueDay', 'endDate'])
          && isDeletableRecord(data, entryId)
          && data.kind in ['income', 'expense']
          && isText(data.name, 1, 60)
          && isAmount(data.amount)
          && data.frequency in ['once', 'weekly', 'semi_monthly', 'monthly']
          && isDate(data.startDate)
          && isInteger(data.get('dueDay', 1), 1, 31)
          && isDate(data.get('endDate', '2000-01-01'));
      }

      allow get: if isAbsent();
      allow read: if isUser(resource.data.ownerId);
      allow create: if isBudgetEntry(request.resource.data);
      allow update: if isUser(resource.data.ownerId) && isBudgetEntry(request.resource.data);
    }

    // A client only starts a manual backup. Cloud Functions complete it and enforce retention.
    match /backups/{backupId} {
      function isManualUpload(data) {
        return data.keys().hasOnly(['id', 'createdAt', 'syncedAt', 'userId', 'kind', 'status', 'format', 'version', 'sizeBytes',
            'chunkCount', 'checksum', 'obligationCount'])
          && isSynced(data, backupId)
          // A UUID cannot occupy the derived id of an automatic backup.
          && backupId.matches('[0-9a-f-]{36}')
          && isUnsigned(data.createdAt)
          && data.kind == 'manual'
          && data.status == 'uploading'
          && data.format == 'siloy-backup'
          && isInteger(data.version, 1, 1000)
          && isInteger(data.sizeBytes, 1, 75497472)
          && isInteger(data.chunkCount * 716800 - data.sizeBytes, 0, 716799)
          && data.checksum.matches('[0-9a-f]{64}')
          && isUnsigned(data.obligationCount);
      }

      function getBackup() {
        return get(/databases/$(database)/documents/backups/$(backupId)).data;
      }

      function acceptsChunk(backup, index) {
        return isWriter(backup.userId)
          && backup.kind == 'manual'
          && backup.status == 'uploading'
          && isChunk(request.resource.data, index, backup.chunkCount);
      }

      allow read: if isUser(resource.data.userId);
      allow create: if isWriter(request.resource.data.userId) && isManualUpload(request.resource.data);

      match /chunks/{index} {
        allow read: if isUser(getBackup().userId) && getBackup().status == 'complete';
        allow create: if acceptsChunk(getBackup(), index);
        allow update: if acceptsChunk(getBackup(), index) && request.resource.data == resource.data;
      }
    }

    match /devices/{deviceId} {
      function isDevice(data) {
        return isWriter(data.userId) && isId(deviceId) && data.keys().hasOnly(['userId', 'updatedAt']) && isUnsigned(data.updatedAt);
      }

      allow read, delete: if isUser(resource.data.userId);
      // Sign-out also unregisters a device whose registration has expired.
      allow delete: if isAbsent();
      allow create: if isDevice(request.resource.data);
      allow update: if isUser(resource.data.userId) && isDevice(request.resource.data);
    }

    match /pushMessages/{messageId} {
      allow read, delete: if isUser(resource.data.userId);
    }

    match /deletedAccounts/{userId} {
      allow get: if isUser(userId);
    }

    match /shares/{shareId} {
      allow read: if isUser(resource.data.ownerId) || isUser(resource.data.memberId);
    }

    match /referrals/{referralId} {
      allow read: if isUser(resource.data.referrerId);
    }

    match /commissions/{commissionId} {
      allow read: if isUser(resource.data.referrerId);
    }

    match /payouts/{payoutId} {
      allow read: if isUser(resource.data.userId);
    }
  }
}
