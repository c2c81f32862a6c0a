//! The extractors that authenticate a request by its bearer token.

use actix_web::{FromRequest, HttpRequest, dev::Payload, http::header::AUTHORIZATION};
use futures_util::future::LocalBoxFuture;

use super::{Viewer, ViewerLoader, record_activity};
use crate::infrastructure::{
    error::{ApiError, ApiResult, ErrorCode},
    state::AppState,
};

/// The extractor for the few routes that a suspended user may call.
pub struct AnyStatusViewer(pub Viewer);

/// The extractor for moderator routes.
pub struct Moderator(pub Viewer);

/// Returns the user of `access_token`, who is active or suspended.
pub async fn authenticate_token(request: &HttpRequest, access_token: &str) -> ApiResult<Viewer> {
    let state = AppState::from_request(request);
    let loader: &ViewerLoader = request
        .app_data()
        .expect("the application registers its ViewerLoader");
    let session_id = state.token_keys.verify_access_token(access_token)?;
    loader.load_viewer(session_id).await
}

async fn authenticate_request(request: HttpRequest) -> ApiResult<Viewer> {
    let (_, access_token) = request
        .headers()
        .get(AUTHORIZATION)
        .and_then(|value| value.to_str().ok()?.split_once(' '))
        .filter(|(scheme, _)| scheme.eq_ignore_ascii_case("bearer"))
        .ok_or_else(|| ApiError::new(ErrorCode::Unauthenticated, "bearer token is missing"))?;
    let viewer = authenticate_token(&request, access_token).await?;
    if viewer.has_unrecorded_activity() {
        let database = &AppState::from_request(&request).database;
        record_activity(&mut *database.get_connection().await?, &viewer).await?;
    }
    Ok(viewer)
}

impl FromRequest for AnyStatusViewer {
    type Error = ApiError;
    type Future = LocalBoxFuture<'static, ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        let viewer = authenticate_request(request.clone());
        Box::pin(async { viewer.await.map(Self) })
    }
}

impl FromRequest for Viewer {
    type Error = ApiError;
    type Future = LocalBoxFuture<'static, ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        let viewer = authenticate_request(request.clone());
        Box::pin(async { viewer.await?.require_active() })
    }
}

impl FromRequest for Moderator {
    type Error = ApiError;
    type Future = LocalBoxFuture<'static, ApiResult<Self>>;

    fn from_request(request: &HttpRequest, payload: &mut Payload) -> Self::Future {
        let viewer = Viewer::from_request(request, payload);
        Box::pin(async {
            let viewer = viewer.await?;
            if !viewer.is_moderator() {
                return Err(ApiError::new(
                    ErrorCode::ModeratorRequired,
                    "role must be moderator",
                ));
            }
            Ok(Self(viewer))
        })
    }
}
