use crate::{community::support::read_id, support::*};

const QUEUE_PATH: &str = "/moderation/verification-requests";

struct PendingRequest {
    listing: ListingFixture,
    moderator: TestUser,
    id: String,
}

impl PendingRequest {
    async fn create() -> Self {
        let listing = ListingFixture::create().await;
        let document = listing.owner.upload_image("proof_document").await;
        let path = format!("{}/verification-requests", listing.path);
        let response = listing
            .owner
            .post(&path, json!({ "documentId": document["id"] }))
            .await;
        Self {
            id: read_id(response),
            moderator: listing.app.create_moderator().await,
            listing,
        }
    }

    async fn post_decision(&self, decision: &str) -> ApiResponse {
        let path = format!("{QUEUE_PATH}/{}/{decision}", self.id);
        self.moderator
            .post(&path, json!({ "reason": "The name differs." }))
            .await
    }

    async fn is_listing_verified(&self) -> bool {
        self.moderator
            .get(&self.listing.path)
            .await
            .expect_success()["verified"]
            == true
    }

    async fn wait_for_owner_mail(&self, subject: &str) -> String {
        let ListingFixture { app, owner, .. } = &self.listing;
        app.smtp_server
            .wait_for_mail(&owner.email, subject)
            .await
            .text
    }
}

#[actix_web::test]
async fn queue_links_a_document_that_a_member_cannot_read() {
    let request = PendingRequest::create().await;

    let urls = request
        .moderator
        .get(QUEUE_PATH)
        .await
        .collect_field("docUrl");

    let url = urls[0].as_str().unwrap();
    assert_eq!(request.moderator.get(url).await.status, 200);
    assert_eq!(request.listing.member.get(url).await.status, 404);
}

#[actix_web::test]
async fn approval_verifies_the_listing_and_tells_the_owner() {
    let request = PendingRequest::create().await;

    request.post_decision("approve").await;

    let mail_text = request
        .wait_for_owner_mail("Your business is verified")
        .await;
    assert!(mail_text.contains("Ti Chodyè Kitchen"));
    assert!(request.is_listing_verified().await);
}

#[actix_web::test]
async fn rejection_leaves_the_listing_unverified_and_tells_the_owner_why() {
    let request = PendingRequest::create().await;

    request.post_decision("reject").await;

    let mail_text = request
        .wait_for_owner_mail("We could not verify your business")
        .await;
    assert!(mail_text.contains("The name differs."));
    assert!(!request.is_listing_verified().await);
}

#[actix_web::test]
async fn decision_deletes_the_document() {
    let request = PendingRequest::create().await;

    request.post_decision("approve").await;
    request.listing.app.run_jobs("delete_unused_upload").await;

    assert_eq!(request.listing.app.count_stored_files(), 0);
}

#[actix_web::test]
async fn request_cannot_be_approved_after_a_rename() {
    let request = PendingRequest::create().await;
    request
        .listing
        .edit_listing(json!({ "name": "Another Business" }))
        .await;

    request
        .post_decision("approve")
        .await
        .assert_error(404, "not_found");
}

#[actix_web::test]
async fn concurrent_approval_and_rejection_get_one_outcome() {
    let request = PendingRequest::create().await;

    let responses = tokio::join!(
        request.post_decision("approve"),
        request.post_decision("reject")
    );

    assert_eq!(sort_statuses(responses), [200, 409]);
    assert_eq!(request.moderator.list_action_kinds().await.len(), 1);
}
