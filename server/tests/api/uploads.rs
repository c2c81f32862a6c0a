use std::os::unix::fs::PermissionsExt;

use jpeg_encoder::{ColorType, Encoder};
use kotenou_server::infrastructure::storage::Storage;

use crate::support::*;

const GPS_MARKER: &[u8] = b"GPS 18.5392N 72.3350W";

/// A 32x16 JPEG whose EXIF orientation is 6 (rotate clockwise), followed by `GPS_MARKER`.
fn create_rotated_jpeg() -> Vec<u8> {
    let orientation: &[u8] =
        b"Exif\0\0MM\0*\0\0\0\x08\0\x01\x01\x12\0\x03\0\0\0\x01\0\x06\0\0\0\0\0\0";
    let mut jpeg = Vec::new();
    let mut encoder = Encoder::new(&mut jpeg, 90);
    encoder
        .add_app_segment(1, [orientation, GPS_MARKER].concat())
        .unwrap();
    encoder
        .encode(&[128; 32 * 16], 32, 16, ColorType::Luma)
        .unwrap();
    jpeg
}

fn create_noise_jpeg(width: u16, height: u16) -> Vec<u8> {
    let pixels: Vec<u8> = rand::random_iter()
        .take(usize::from(width) * usize::from(height))
        .collect();
    let mut jpeg = Vec::new();
    Encoder::new(&mut jpeg, 90)
        .encode(&pixels, width, height, ColorType::Luma)
        .unwrap();
    jpeg
}

async fn download_file(client: &ApiClient, upload: &Value) -> ApiResponse {
    client.get(upload["url"].as_str().unwrap()).await
}

#[actix_web::test]
async fn photo_is_stored_upright() {
    let app = TestApp::start().await;
    let user = app.create_user().await;

    let upload = user
        .upload_file("listing_photo", create_rotated_jpeg())
        .await
        .expect_success();

    let image = image::load_from_memory(&download_file(&app, &upload).await.bytes).unwrap();
    assert_eq!((image.width(), image.height()), (16, 32));
}

#[actix_web::test]
async fn photo_is_stored_without_metadata() {
    let app = TestApp::start().await;
    let user = app.create_user().await;

    let upload = user
        .upload_file("avatar", create_rotated_jpeg())
        .await
        .expect_success();

    let response = download_file(&app, &upload).await;
    let content = String::from_utf8_lossy(&response.bytes);
    assert_eq!(response.headers["content-type"], "image/jpeg");
    assert!(!content.contains("Exif") && !content.contains("GPS"));
}

#[actix_web::test]
async fn thumbnail_of_a_detailed_photo_is_under_40_kilobytes() {
    let app = TestApp::start().await;
    let user = app.create_user().await;

    let upload = user
        .upload_file("listing_photo", create_noise_jpeg(600, 400))
        .await
        .expect_success();

    let response = app.get(upload["thumbnailUrl"].as_str().unwrap()).await;
    assert!((10_000..40_000).contains(&response.bytes.len()));
}

#[actix_web::test]
async fn small_file_with_a_huge_pixel_count_is_refused() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let mut jpeg = create_rotated_jpeg();
    let frame_index = jpeg
        .windows(2)
        .position(|marker| marker == [0xFF, 0xC0])
        .unwrap();
    // The frame header holds the height and the width; this declares 8192x8192.
    jpeg[frame_index + 5..frame_index + 9].copy_from_slice(&[0x20, 0, 0x20, 0]);

    user.upload_file("listing_photo", jpeg)
        .await
        .assert_error(413, "image_too_large");
}

#[actix_web::test]
async fn file_of_10_mebibytes_is_refused() {
    let app = TestApp::start().await;
    let user = app.create_user().await;

    let response = user
        .upload_file("chat_image", vec![0; 10 * 1024 * 1024])
        .await;

    response.assert_error(413, "file_too_large");
}

#[actix_web::test]
async fn file_type_comes_from_the_content() {
    let app = TestApp::start().await;
    let user = app.create_user().await;

    for content in ["<svg onload='alert(1)'/>", "%PDF-1.7", ""] {
        user.upload_file("avatar", content.into())
            .await
            .assert_error(415, "unsupported_file_type");
    }
}

#[actix_web::test]
async fn client_cannot_upload_a_link_preview() {
    let app = TestApp::start().await;
    let user = app.create_user().await;

    user.upload_file("link_preview", create_png(4, 4))
        .await
        .assert_error(400, "invalid_request");
}

#[actix_web::test]
async fn proof_document_is_served_to_its_uploader_and_moderators_only() {
    let app = TestApp::start().await;
    let owner = app.create_user().await;

    let upload = owner
        .upload_file("proof_document", "%PDF-1.7".into())
        .await
        .expect_success();

    assert_eq!(download_file(&owner, &upload).await.bytes, "%PDF-1.7");
    assert_eq!(
        download_file(&*app.create_moderator().await, &upload)
            .await
            .status,
        200
    );
    download_file(&*app.create_user().await, &upload)
        .await
        .assert_error(404, "not_found");
}

#[actix_web::test]
async fn private_upload_is_absent_from_the_public_route() {
    let app = TestApp::start().await;
    let user = app.create_user().await;

    for purpose in ["chat_image", "proof_document"] {
        let upload = user.upload_image(purpose).await;
        let public_path = format!("/files/{}/full", upload["id"].as_str().unwrap());

        app.get(&public_path).await.assert_error(404, "not_found");
    }
}

#[actix_web::test]
async fn upload_of_another_user_cannot_be_attached() {
    let app = TestApp::start().await;
    let upload = app.create_user().await.upload_image("avatar").await;

    let response = app
        .create_user()
        .await
        .patch("/me", json!({ "photoId": upload["id"] }))
        .await;

    response.assert_error(422, "upload_not_found");
}

#[actix_web::test]
async fn unattached_upload_expires() {
    let app = TestApp::start().await;
    app.create_user().await.upload_image("avatar").await;
    assert_eq!(app.count_stored_files(), 2);

    app.run_jobs("delete_unused_upload").await;

    assert_eq!(app.count_stored_files(), 0);
}

#[actix_web::test]
async fn attached_upload_does_not_expire() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let upload = user.upload_image("avatar").await;
    user.update_settings(json!({ "photoId": upload["id"] }))
        .await;

    app.run_jobs("delete_unused_upload").await;

    assert_eq!(download_file(&app, &upload).await.status, 200);
}

#[actix_web::test]
async fn photo_of_a_suspended_user_is_not_served() {
    let app = TestApp::start().await;
    let upload = app.create_user().await.upload_image("avatar").await;

    app.execute_sql("UPDATE users SET suspended_at = now()")
        .await;

    download_file(&app, &upload)
        .await
        .assert_error(404, "not_found");
}

#[test]
fn new_storage_directory_is_private_to_the_server() {
    let parent_directory = tempfile::tempdir().unwrap();
    let directory = parent_directory.path().join("uploads");

    Storage::open(&url::Url::from_file_path(&directory).unwrap()).unwrap();

    assert_eq!(
        directory.metadata().unwrap().permissions().mode() & 0o777,
        0o700
    );
}

#[actix_web::test]
async fn image_with_a_side_over_16384_pixels_is_refused() {
    let app = TestApp::start().await;
    let user = app.create_user().await;

    let response = user.upload_file("avatar", create_png(16_385, 1)).await;

    response.assert_error(413, "image_too_large");
}

#[actix_web::test]
async fn image_that_decodes_to_over_100_megabytes_is_refused() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let mut png = create_png(1, 1);
    // The header chunk now declares 4096x4096 pixels of 16-bit RGBA. Its checksum follows it.
    png[16..26].copy_from_slice(&[0, 0, 0x10, 0, 0, 0, 0x10, 0, 16, 6]);
    let mut checksum = flate2::Crc::new();
    checksum.update(&png[12..29]);
    png[29..33].copy_from_slice(&checksum.sum().to_be_bytes());

    let response = user.upload_file("avatar", png).await;

    response.assert_error(413, "image_too_large");
}
