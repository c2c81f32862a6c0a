use std::{sync::Arc, time::Duration};

use actix_web::{
    HttpRequest, HttpResponse, get,
    http::header::SEC_WEBSOCKET_PROTOCOL,
    web::{Data, Payload, Query},
};
use actix_ws::{AggregatedMessageStream, CloseCode, Session};
use serde::Deserialize;
use tokio::time::timeout;
use utoipa::IntoParams;

use super::{ChatServer, inbound::read_frames, outbound::write_frames, session::SocketSession};
use crate::{
    features::{
        access::{Viewer, authenticate_token},
        chat::registry::{Outbound, SocketHandle},
    },
    infrastructure::{
        error::{ApiError, ApiResult, ErrorCode},
        language::Language,
        state::{AppState, State},
    },
};

const BEARER_PROTOCOL: &str = "bearer";
const MAX_FRAME_BYTES: usize = 32 * 1024;
const CLOSE_TIMEOUT: Duration = Duration::from_secs(5);

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct SocketQuery {
    /// The language of `error` frames; defaults to that of Accept-Language.
    language: Option<Language>,
}

/// Opens the chat WebSocket, which carries `ClientFrame` and `ServerFrame` as JSON text.
///
/// The access token is passed as the subprotocol pair `bearer`, `<token>`.
#[utoipa::path(params(SocketQuery), responses((status = 101)))]
#[get("/ws")]
pub async fn open_socket(
    state: State,
    server: Data<ChatServer>,
    request: HttpRequest,
    query: Query<SocketQuery>,
    payload: Payload,
) -> ApiResult<HttpResponse> {
    let viewer = authenticate_handshake(&request).await?;
    server.count_frame(viewer.user_id)?;
    let (response, sink, stream) =
        actix_ws::handle_with_protocols(&request, payload, &[BEARER_PROTOCOL])
            .map_err(|error| ApiError::from(&error))?;
    let mut stream = stream
        .max_frame_size(MAX_FRAME_BYTES)
        .aggregate_continuations()
        .max_continuation_size(MAX_FRAME_BYTES);

    let language = query
        .language
        .unwrap_or_else(|| Language::from_headers(&request));
    let socket = Arc::new(SocketHandle::new(
        viewer.user_id,
        viewer.session_id,
        language,
    ));
    actix_web::rt::spawn(
        async move { serve_socket(&state, &server, &socket, sink, &mut stream).await },
    );
    Ok(response)
}

async fn authenticate_handshake(request: &HttpRequest) -> ApiResult<Viewer> {
    let access_token = request
        .headers()
        .get_all(SEC_WEBSOCKET_PROTOCOL)
        .filter_map(|value| value.to_str().ok())
        .flat_map(|value| value.split(',').map(str::trim))
        .skip_while(|protocol| *protocol != BEARER_PROTOCOL)
        .nth(1)
        .ok_or_else(|| {
            ApiError::new(
                ErrorCode::Unauthenticated,
                "subprotocols must be bearer, <token>",
            )
        })?;
    authenticate_token(request, access_token)
        .await?
        .require_active()
}

// An idle socket keeps this future in memory, so the futures of its occasional work are boxed.
async fn serve_socket(
    state: &AppState,
    server: &ChatServer,
    socket: &Arc<SocketHandle>,
    mut sink: Session,
    stream: &mut AggregatedMessageStream,
) {
    // `Ready` checks the session again after the registration, so no revocation is missed.
    socket.enqueue(Outbound::Ready);
    server.registry.add_socket(socket.clone());
    if state.shutdown.is_cancelled() {
        socket.close(CloseCode::Restart);
    }

    let mut session = SocketSession::new(state, socket);
    let close_code = tokio::select! {
        biased;
        code = socket.wait_for_close() => code,
        Err(code) = write_frames(socket, &mut session, &mut sink) => code,
        code = read_frames(state, server, socket, stream) => code,
    };

    server.registry.remove_socket(socket);
    // A client that has gone or stalled cannot receive the close frame.
    let _ = timeout(CLOSE_TIMEOUT, sink.close(Some(close_code.into()))).await;
    Box::pin(session.end()).await;
}
