use super::*;

#[tokio::test]
async fn listings_stored_by_the_first_release_are_searchable() {
    let directory = TestDirectory::start().await;

    let instance = directory.app.upgrade_from_first_release().await;

    let client = instance.client.with_token(&directory.member.access_token);
    let response = client.get("/listings?q=griyo+nouyok").await;
    assert_eq!(response.collect_field("name"), [KITCHEN]);
}
