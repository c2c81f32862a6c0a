//! Stored files: receiving, re-encoding, serving, and deleting the unused ones.

mod buffer;
mod handlers;
mod images;
mod models;
mod references;
mod service;

pub use models::{FileVariant, Upload, UploadPurpose};
pub use references::{
    DeleteUnusedUpload, attach_uploads, release_uploads, release_user_uploads, replace_uploads,
    retain_uploads,
};
pub use service::{respond_with_private_image, store_upload};
use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(handlers::get_public_image)
        .service(handlers::create_upload)
        .service(handlers::get_own_upload);
}
