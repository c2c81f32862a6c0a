use std::{cmp::Reverse, collections::BTreeSet};

use reqwest::Method;

use crate::{chat::support::*, community::support::format_id};

/// These remove only the viewer's own rows, and succeed whether or not a row exists.
const REMOVAL_OPERATIONS: &[&str] = &["delete_review", "remove_favorite", "unfollow_user"];
const PROFILE_AND_LISTING_OPERATIONS: &[&str] = &[
    "add_favorite",
    "follow_user",
    "get_listing",
    "get_review_summary",
    "get_user_profile",
    "list_followers",
    "list_following",
    "list_reviews",
    "save_review",
];
const THREAD_OPERATIONS: &[&str] = &["create_comment", "get_thread", "list_comments"];
const GROUP_OPERATIONS: &[&str] = &[
    "get_conversation",
    "invite_participants",
    "list_messages",
    "list_participants",
];
const MESSAGE_OPERATIONS: &[&str] = &["get_message_image"];

/// One resource of each kind that belongs to `owner`, and a participant of the owner's group.
struct ResourceFixture {
    app: TestApp,
    owner: TestParticipant,
    participant: TestUser,
    listing_id: i64,
    /// A third user's review of the listing, which only the owner may answer.
    review_id: String,
    thread_id: String,
    comment_id: String,
    image_message: Value,
}

impl ResourceFixture {
    async fn create() -> Self {
        // The participant joined last, and so does not succeed the owner as admin.
        let (app, mut owner, third_user, participant) = start_group_chat().await;
        let listing_id = app.create_active_listing(&owner, json!({})).await;
        let review = json!({ "stars": 4, "text": "Manje a te bon anpil." });
        let review_path = format!("/listings/{listing_id}/review");
        Self {
            review_id: get_id(third_user.put(&review_path, review).await),
            thread_id: owner.create_thread().await,
            comment_id: owner
                .create_comment(&third_user.create_thread().await)
                .await,
            image_message: owner.send_image().await,
            participant: participant.user,
            listing_id,
            owner,
            app,
        }
    }

    fn format_path(&self, path_template: &str) -> String {
        let image_id = format_id(&self.image_message["images"][0]["id"]);
        let id = match path_template.split('/').nth(1).unwrap() {
            "comments" => self.comment_id.clone(),
            "conversations" => self.owner.conversation_id.clone(),
            "favorites" | "listings" => self.listing_id.to_string(),
            "follows" | "users" => self.owner.id.clone(),
            "messages" => format_id(&self.image_message["id"]),
            "reviews" => self.review_id.clone(),
            "threads" => self.thread_id.clone(),
            "uploads" => image_id.clone(),
            _ => panic!("ResourceFixture has no resource for {path_template}"),
        };
        path_template
            .replace("{id}", &id)
            .replace("{listingId}", &id)
            .replace("{userId}", &self.owner.id)
            .replace("{imageId}", &image_id)
            .replace("{variant}", "full")
    }

    /// Calls every operation on the owner's resources, and returns their ids and statuses.
    async fn call_operations(&self, viewer: &TestUser) -> Vec<(String, u16)> {
        // Valid for each operation, so that only authorization can refuse it.
        let body = json!({
            "name": "Nouvo non",
            "text": "Mwen te renmen sa anpil.",
            "stars": 5,
            "userIds": [],
            "documentId": viewer.upload_image("proof_document").await["id"],
        });
        let mut statuses = Vec::new();
        for operation in list_resource_operations() {
            let path = self.format_path(&operation.path_template);
            let response = viewer
                .send_json(operation.method, &path, body.clone())
                .await;
            statuses.push((operation.id, response.status));
        }
        statuses
    }

    async fn assert_allowed_operations(&self, viewer: &TestUser, expected_groups: &[&[&str]]) {
        let statuses = self.call_operations(viewer).await;

        let allowed_ids: BTreeSet<&str> = statuses
            .iter()
            .filter(|(_, status)| ![403, 404].contains(status))
            .map(|(id, _)| id.as_str())
            .collect();
        let expected_ids = [&expected_groups.concat(), REMOVAL_OPERATIONS].concat();
        assert_eq!(allowed_ids, BTreeSet::from_iter(expected_ids));
    }
}

/// The members' operations that name a resource, with deletions last and children before parents.
fn list_resource_operations() -> Vec<Operation> {
    let mut operations = list_operations();
    operations.retain(
        |Operation {
             is_public,
             path_template: path,
             ..
         }| {
            // Anyone can be blocked.
            let is_exempt = path.starts_with("/moderation/") || path.starts_with("/blocks/");
            path.contains('{') && !is_public && !is_exempt
        },
    );
    operations.sort_by_key(|operation| {
        (
            operation.method == Method::DELETE,
            Reverse(operation.path_template.clone()),
        )
    });
    operations
}

#[actix_web::test]
async fn owner_finds_every_resource() {
    let fixture = ResourceFixture::create().await;

    let mut statuses = fixture.call_operations(&fixture.owner).await;

    statuses.retain(|(_, status)| *status >= 300);
    let expected_refusals = [
        ("save_review".into(), 403),
        ("follow_user".into(), 422),
        ("unfollow_user".into(), 422),
    ];
    assert_eq!(statuses, expected_refusals);
}

#[actix_web::test]
async fn unrelated_member_reaches_only_what_is_published() {
    let fixture = ResourceFixture::create().await;

    let viewer = fixture.app.create_user().await;

    let expected_groups = [PROFILE_AND_LISTING_OPERATIONS, THREAD_OPERATIONS];
    fixture
        .assert_allowed_operations(&viewer, &expected_groups)
        .await;
}

#[actix_web::test]
async fn moderator_reaches_only_what_is_published() {
    let fixture = ResourceFixture::create().await;

    let viewer = fixture.app.create_moderator().await;

    let expected_groups = [PROFILE_AND_LISTING_OPERATIONS, THREAD_OPERATIONS];
    fixture
        .assert_allowed_operations(&viewer, &expected_groups)
        .await;
}

#[actix_web::test]
async fn former_participant_reaches_only_what_is_published() {
    let fixture = ResourceFixture::create().await;
    let viewer = &fixture.participant;

    fixture.owner.remove_user(&viewer.id).await.expect_success();

    let expected_groups = [PROFILE_AND_LISTING_OPERATIONS, THREAD_OPERATIONS];
    fixture
        .assert_allowed_operations(viewer, &expected_groups)
        .await;
}

#[actix_web::test]
async fn blocked_user_reaches_only_the_shared_group() {
    let fixture = ResourceFixture::create().await;
    let viewer = &fixture.participant;

    fixture.owner.block_user(viewer).await.expect_success();

    fixture
        .assert_allowed_operations(viewer, &[GROUP_OPERATIONS])
        .await;
}

#[actix_web::test]
async fn blocker_reaches_only_the_shared_group() {
    let fixture = ResourceFixture::create().await;
    let viewer = &fixture.participant;

    viewer.block_user(&fixture.owner).await.expect_success();

    fixture
        .assert_allowed_operations(viewer, &[GROUP_OPERATIONS])
        .await;
}

#[actix_web::test]
async fn suspension_leaves_only_posts_and_messages_reachable() {
    let fixture = ResourceFixture::create().await;

    set_suspended(&fixture.app, &fixture.owner).await;

    let expected_groups = [THREAD_OPERATIONS, GROUP_OPERATIONS, MESSAGE_OPERATIONS];
    fixture
        .assert_allowed_operations(&fixture.participant, &expected_groups)
        .await;
}

#[actix_web::test]
async fn deletion_leaves_only_posts_and_messages_reachable() {
    let fixture = ResourceFixture::create().await;

    fixture.owner.delete("/me").await.expect_success();

    let expected_groups = [THREAD_OPERATIONS, GROUP_OPERATIONS, MESSAGE_OPERATIONS];
    fixture
        .assert_allowed_operations(&fixture.participant, &expected_groups)
        .await;
}
