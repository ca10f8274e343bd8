rules_version = '2';

// Deny by default: a collection that is not named here is the server's alone.
// Rules neither filter rows nor hide fields, so a query must ask for what its rule demands.
service cloud.firestore {
  match /databases/{database}/documents {
    // Password and anonymous sessions prove no e-mail address, so they count as signed out.
    function isSignedIn() {
      return request.auth != null
        && !(request.auth.token.get(['firebase', 'sign_in_provider'], '') in ['password', 'anonymous']);
    }

    function isMe(uid) {
      return isSignedIn() && request.auth.uid == uid;
    }

    // A composite id starts with its owner's uid, so an owner can learn that the document is missing.
    function isMyDocument(id, ownerField) {
      return isMissing()
        ? isSignedIn() && id[0:request.auth.uid.size() + 1] == request.auth.uid + '_'
        : isMe(resource.data[ownerField]);
    }

    function myProfile() {
      return /databases/$(database)/documents/users/$(request.auth.uid);
    }

    // From the profile, not the token, so that taking the role away works at once.
    function isOperator() {
      return isSignedIn() && get(myProfile()).data.role == 'admin';
    }

    function isMissing() {
      return resource == null;
    }

    // MAX_QUERY_LIMIT in the domain.
    function isOnePage() {
      return request.query.limit <= 200;
    }

    function changed() {
      return request.resource.data.diff(resource.data).affectedKeys();
    }

    // The app counts characters as people do. Rules cannot, so they leave room for emoji.
    function isText(value, min, max) {
      return value is string && value.size() >= min && value.size() <= max * 12;
    }

    function isMyPhoto(key) {
      return key is string
        && key.matches('[\\w-]+/[\\w-][\\w.-]{0,99}')
        && isMe(key.split('/')[0]);
    }

    // Members

    match /users/{uid} {
      allow get;
      allow list: if isOnePage();
      allow update: if isMe(uid)
        && changed().hasOnly(['bio', 'avatarKey'])
        && isText(request.resource.data.bio, 0, 160)
        && (request.resource.data.avatarKey == null || isMyPhoto(request.resource.data.avatarKey));
    }

    match /accounts/{uid} {
      allow get: if isMe(uid);
      allow update: if isMe(uid)
        && changed().hasOnly(['locale', 'silencedTopics'])
        && request.resource.data.locale in ['ko', 'en']
        && request.resource.data.silencedTopics is list
        && request.resource.data.silencedTopics.size() <= 4
        && request.resource.data.silencedTopics.hasOnly(['orders', 'following', 'events', 'account']);
    }

    match /addresses/{id} {
      function isMyAddress(address) {
        return address.keys()
            .hasOnly(['id', 'userId', 'recipient', 'phone', 'postcode', 'line1', 'line2', 'isDefault'])
          && address.get('id', id) == id
          && isMe(address.userId)
          && isText(address.recipient, 1, 30)
          && address.phone.matches('0[0-9]{1,3}-?[0-9]{3,4}-?[0-9]{4}')
          && address.postcode.matches('[0-9]{5}')
          && isText(address.line1, 1, 100)
          && (address.get('line2', null) == null || isText(address.line2, 0, 100))
          && address.isDefault is bool;
      }

      allow get: if isSignedIn() && isMissing();
      allow read, delete: if isMe(resource.data.userId);
      allow create: if isMyAddress(request.resource.data) && exists(myProfile());
      allow update: if isMe(resource.data.userId) && isMyAddress(request.resource.data);
    }

    match /notifications/{id} {
      allow read: if isMe(resource.data.userId);
      allow update: if isMe(resource.data.userId)
        && changed().hasOnly(['read'])
        && request.resource.data.read is bool;
    }

    // Items, wardrobes and markets

    match /items/{id} {
      allow get: if isMissing() || resource.data.listed == true;
      allow list: if resource.data.listed == true && isOnePage();
      allow read: if isMe(resource.data.sellerId) || isOperator();
    }

    match /likes/{id} {
      allow get: if isMyDocument(id, 'userId');
      allow list: if isMe(resource.data.userId);
    }

    match /likeLists/{uid} {
      allow get: if isMe(uid);
    }

    match /follows/{id} {
      allow get: if isMyDocument(id, 'followerId');
      allow list: if isMe(resource.data.followerId);
    }

    match /followerHistory/{uid} {
      allow get: if isMe(uid);
    }

    match /markets/{id} {
      function isPublic() {
        return resource.data.featured == true || resource.data.state in ['announced', 'called_off'];
      }

      allow get: if isMissing() || isPublic();
      allow list: if isPublic() && isOnePage();
      allow read: if isMe(resource.data.sellerId);
    }

    match /marketReminders/{id} {
      allow get: if isMyDocument(id, 'userId');
    }

    match /holdWatches/{id} {
      allow get: if isMyDocument(id, 'userId');
    }

    // Orders and money

    match /orders/{id} {
      // An order holds the buyer's address from the moment that Pay is tapped.
      allow read: if isMe(resource.data.buyerId)
        || (isMe(resource.data.sellerId) && resource.data.wasPaid == true)
        || isOperator();
      allow list: if isMe(resource.data.waitsOn);
    }

    match /holds/{uid} {
      allow get: if isMe(uid);
    }

    match /payments/{id} {
      allow read: if isMe(resource.data.buyerId) || isOperator();
    }

    match /disputes/{id} {
      allow read: if isMe(resource.data.buyerId) || isMe(resource.data.sellerId) || isOperator();
    }

    match /payouts/{id} {
      allow read: if isMe(resource.data.sellerId) || isOperator();
    }

    match /bankAccounts/{uid} {
      allow get: if isMe(uid);
      allow list: if isMe(resource.data.userId);
    }

    // Promotions and draws

    match /promotions/{id} {
      allow get: if resource.data.active == true;
      allow list: if resource.data.active == true && isOnePage();
      allow read: if isOperator();
    }

    match /promotionUses/{id} {
      allow get;
    }

    match /coupons/{id} {
      allow get: if isMyDocument(id, 'userId');
      allow list: if isMe(resource.data.userId);
    }

    match /draws/{id} {
      allow get;
      allow list: if isOnePage();
    }

    match /drawEntries/{id} {
      allow get: if isMyDocument(id, 'userId');
      allow list: if isMe(resource.data.userId);
      allow read: if isOperator();
    }

    // Trust

    match /reviews/{id} {
      allow get: if isMissing() || resource.data.listed == true;
      allow list: if resource.data.listed == true && isOnePage();
      allow read: if isMe(resource.data.buyerId) || isMe(resource.data.sellerId) || isOperator();
    }

    match /influencerApplications/{id} {
      allow read: if isMe(resource.data.userId) || isOperator();
    }

    match /reports/{id} {
      allow get: if isMyDocument(id, 'reporterId');
      allow read: if isOperator();
    }

    match /suspensions/{uid} {
      allow get: if isMe(uid);
      allow read: if isOperator();
    }

    // The operator's desk

    match /{desk}/{id} {
      allow read: if desk in ['calendars', 'jobs', 'ledger', 'operatorLog', 'reconciliations', 'reportCases']
        && isOperator();
    }
  }
}
