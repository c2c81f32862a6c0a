//! JSON that version 1.0.0 stored, which every later version must still read whole.

use kotenou_server::features::{
    apple::{ExchangeAppleCode, RevokeAppleToken},
    mail::SendMail,
    reports::ContentSnapshot,
    uploads::DeleteUnusedUpload,
};
use serde::{Serialize, de::DeserializeOwned};
use serde_json::{Value, json};

const ID: &str = "00000000-0000-4000-8000-000000001804";

#[track_caller]
fn assert_round_trip<T: Serialize + DeserializeOwned>(stored_json: Value) {
    let value: T = serde_json::from_value(stored_json.clone()).unwrap();
    assert_eq!(json!(value), stored_json);
}

#[test]
fn report_snapshot_is_read_whole() {
    assert_round_trip::<ContentSnapshot>(json!({
        "title": "Wilner Pierre",
        "text": "Alo @Jude",
        "stars": 1,
        "parentTitle": "Ti Chodyè Kitchen",
        "imageIds": [ID],
        "messages": [
            { "id": ID, "text": "Bonjou", "imageIds": [ID], "createdAt": "2027-01-09T08:00:00Z" },
        ],
    }));
}

#[test]
fn job_payloads_are_read_whole() {
    let mail = json!({ "type": "listing_rejected", "listing_name": "Lakou", "reason": "Non." });

    assert_round_trip::<SendMail>(json!({ "user_id": ID, "mail": mail }));
    assert_round_trip::<DeleteUnusedUpload>(json!({ "upload_id": ID }));
    assert_round_trip::<ExchangeAppleCode>(json!({ "user_id": ID, "authorization_code": "code" }));
    assert_round_trip::<RevokeAppleToken>(json!({ "refresh_token": "token" }));
}
