use crate::support::*;

#[actix_web::test]
async fn search_for_a_meal_finds_restaurants() {
    let fixture = ListingFixture::create().await;

    for query in ["dinner", "déjeuner", "manje aswè"] {
        let response = fixture.member.get(&format!("/listings?q={query}")).await;

        assert_eq!(
            response.collect_field("id"),
            [fixture.listing_id],
            "{query}"
        );
    }
}
