mod browse;
mod facets;
mod freshness;
mod ordering;
mod pins;
mod text;
mod visibility;

use crate::support::*;

const KITCHEN: &str = "Ti Chodyè Kitchen";
const STUDIO: &str = "Marie's Studio";
const MARKET: &str = "100% Natirèl & Co 🌴";
const CABINET: &str = "Cabinet Désir";
const HOTEL: &str = "Auberge du Roi";
const NO_NAMES: [&str; 0] = [];

/// A server with one owner and one other member.
struct TestDirectory {
    app: TestApp,
    owner: TestUser,
    member: TestUser,
}

impl TestDirectory {
    async fn start_empty() -> Self {
        let app = TestApp::start().await;
        let (owner, member) = (app.create_user().await, app.create_user().await);
        Self { app, owner, member }
    }

    /// Starts with five active listings, whose ids are 1 to 5.
    async fn start() -> Self {
        let directory = Self::start_empty().await;
        for (name, category, address, description) in [
            (
                KITCHEN,
                "restaurant",
                "Brooklyn, NY 11226",
                "Griot and rice, with spare parts.",
            ),
            (STUDIO, "salon", "Flatbush", "Next to the kitchen."),
            (MARKET, "shop", "Little Haiti", ""),
            (
                CABINET,
                "professional_service",
                "Pétion-Ville",
                "Avocats et notaires.",
            ),
            (HOTEL, "other", "Cap-Haïtien", ""),
        ] {
            let fields = json!({
                "name": name,
                "category": category,
                "address": address,
                "description": description,
            });
            directory.owner.create_listing(fields).await;
        }
        let approval =
            "UPDATE listings SET status = 'active'; UPDATE listing_details SET approved = true";
        directory.app.execute_sql(approval).await;
        // The first search loads the index, which each later change must then update.
        directory.search_listings("griot").await.expect_success();
        directory
    }

    async fn add_listing(&self, fields: Value) -> i64 {
        self.app.create_active_listing(&self.owner, fields).await
    }

    /// Inserts copies of a listing's row, which is faster than as many requests.
    async fn copy_listing(&self, listing_id: i64, copy_count: usize) {
        let columns = "owner_id, name, category, affiliation, city, region, country, time_zone, \
                       lat, lng, status, city_id, search_version";
        let statement = format!(
            "WITH copies AS (
                INSERT INTO listings ({columns})
                SELECT {columns} FROM listings, generate_series(1, {copy_count})
                WHERE id = {listing_id} RETURNING id
            )
            INSERT INTO search_documents
            SELECT id, lexemes FROM copies, search_documents WHERE listing_id = {listing_id}"
        );
        self.app.execute_sql(&statement).await;
    }

    async fn set_home_city(&self, city: &str) {
        let home = self.member.geocode_address(city).await;
        self.member
            .update_settings(json!({ "homeLocalityId": home["localityId"] }))
            .await;
    }

    async fn list_names(&self, query_string: &str) -> Vec<Value> {
        let items = self
            .member
            .get_all_items(&format!("/listings?{query_string}"))
            .await;
        items.iter().map(|item| item["name"].clone()).collect()
    }

    async fn search_listings(&self, text: &str) -> ApiResponse {
        let query: String = url::form_urlencoded::byte_serialize(text.as_bytes()).collect();
        self.member.get(&format!("/listings?q={query}")).await
    }

    async fn assert_searches_find(&self, texts: &[&str], expected_names: &[&str]) {
        for text in texts {
            assert_eq!(
                self.search_listings(text).await.collect_field("name"),
                expected_names,
                "q={text}"
            );
        }
    }
}
