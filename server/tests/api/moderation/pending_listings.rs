use crate::support::*;

struct PendingListing {
    app: TestApp,
    owner: TestUser,
    moderator: TestUser,
    id: i64,
}

impl PendingListing {
    async fn create() -> Self {
        let app = TestApp::start().await;
        let (owner, moderator) = (app.create_user().await, app.create_moderator().await);
        let id = owner.create_listing(json!({ "addressHidden": true })).await;
        Self {
            app,
            owner,
            moderator,
            id,
        }
    }

    async fn post_decision(&self, decision: &str, reason: &str) -> ApiResponse {
        let path = format!("/moderation/listings/{}/{decision}", self.id);
        self.moderator
            .post(&path, json!({ "version": 1, "reason": reason }))
            .await
    }

    async fn rename_listing(&self) -> ApiResponse {
        self.owner
            .patch(
                &format!("/listings/{}", self.id),
                json!({ "name": "Renamed" }),
            )
            .await
    }
}

#[actix_web::test]
async fn queue_lists_pending_listings_oldest_first() {
    let PendingListing {
        app,
        owner,
        moderator,
        id,
    } = PendingListing::create().await;
    app.create_active_listing(&owner, json!({})).await;
    let newer_id = owner.create_listing(json!({})).await;

    let ids = moderator.list_ids("/moderation/listings").await;

    assert_eq!(ids, [id.to_string(), newer_id.to_string()]);
}

#[actix_web::test]
async fn queue_omits_the_listing_of_a_deleted_account() {
    let listing = PendingListing::create().await;

    listing.owner.delete("/me").await;

    assert!(
        listing
            .moderator
            .list_ids("/moderation/listings")
            .await
            .is_empty()
    );
}

#[actix_web::test]
async fn preview_of_a_pending_listing_includes_its_hidden_address() {
    let listing = PendingListing::create().await;

    let response = listing
        .moderator
        .get(&format!("/moderation/listings/{}", listing.id))
        .await;

    assert_eq!(
        response.body["address"],
        "1820 Nostrand Ave, Brooklyn, NY 11226"
    );
}

#[actix_web::test]
async fn approval_publishes_the_listing_with_the_owner_flag() {
    let listing = PendingListing::create().await;

    listing.post_decision("approve", "").await;

    let response = listing.moderator.get_listing(listing.id).await;
    assert_eq!(response.expect_success()["owner"]["isOwner"], true);
}

#[actix_web::test]
async fn approval_mails_the_owner() {
    let listing = PendingListing::create().await;

    listing.post_decision("approve", "").await;

    let subject = "Your business is in the directory";
    let mail = listing
        .app
        .smtp_server
        .wait_for_mail(&listing.owner.email, subject)
        .await;
    assert!(mail.text.contains("Ti Chodyè Kitchen"));
}

#[actix_web::test]
async fn rejection_reason_reaches_the_owner_in_the_listing_and_by_mail() {
    let listing = PendingListing::create().await;
    let reason = "Add a <b>phone</b> number.";

    listing.post_decision("reject", reason).await;

    let subject = "Your listing needs changes";
    let mail = listing
        .app
        .smtp_server
        .wait_for_mail(&listing.owner.email, subject)
        .await;
    assert!(mail.text.contains(reason) && !mail.html.contains("<b>phone"));
    assert_eq!(
        listing.owner.get_listing(listing.id).await.body["rejectionReason"],
        reason
    );
}

#[actix_web::test]
async fn rejection_requires_a_reason() {
    let listing = PendingListing::create().await;

    listing
        .post_decision("reject", " ")
        .await
        .assert_invalid_field("reason");
}

#[actix_web::test]
async fn approval_of_an_outdated_version_is_refused() {
    let listing = PendingListing::create().await;
    listing.rename_listing().await;

    listing
        .post_decision("approve", "")
        .await
        .assert_error(409, "listing_changed");
}

#[actix_web::test]
async fn rename_during_approval_leaves_the_listing_pending() {
    let listing = PendingListing::create().await;

    tokio::join!(
        listing.rename_listing(),
        listing.post_decision("approve", "")
    );

    assert_eq!(
        listing.owner.get_listing(listing.id).await.body["status"],
        "pending"
    );
}

#[actix_web::test]
async fn concurrent_approval_and_rejection_get_one_outcome() {
    let listing = PendingListing::create().await;

    let responses = tokio::join!(
        listing.post_decision("approve", ""),
        listing.post_decision("reject", "No.")
    );

    assert_eq!(sort_statuses(responses), [200, 409]);
    assert_eq!(listing.moderator.list_action_kinds().await.len(), 1);
}
