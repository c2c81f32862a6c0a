use std::{net::SocketAddr, time::Duration};

use futures_util::{SinkExt, StreamExt};
use tokio::{net::TcpStream, time::timeout};
use tokio_tungstenite::{
    MaybeTlsStream, WebSocketStream, connect_async_with_config,
    tungstenite::{self, ClientRequestBuilder, Message, protocol::frame::coding::CloseCode},
};

use crate::support::*;

/// Shorter than the interval of the server's pings, which would restart it.
const FRAME_TIMEOUT: Duration = Duration::from_secs(25);

pub struct TestSocket {
    stream: WebSocketStream<MaybeTlsStream<TcpStream>>,
    /// Frames that arrived while the test was waiting for another type.
    buffered_frames: Vec<Value>,
    pub ready_frame: Value,
}

impl TestSocket {
    pub async fn connect(user: &TestUser) -> Self {
        Self::try_connect(user.address, "", &user.access_token)
            .await
            .unwrap()
    }

    /// Waits for the `ready` frame, or fails with the status of a refused handshake.
    pub async fn try_connect(address: SocketAddr, query: &str, token: &str) -> Result<Self, u16> {
        let request =
            ClientRequestBuilder::new(format!("ws://{address}/ws{query}").parse().unwrap())
                .with_sub_protocol("bearer")
                .with_sub_protocol(token);
        let stream = match connect_async_with_config(request, None, true).await {
            Err(tungstenite::Error::Http(response)) => return Err(response.status().as_u16()),
            result => result.unwrap().0,
        };
        let mut socket = Self {
            stream,
            buffered_frames: Vec::new(),
            ready_frame: Value::Null,
        };
        socket.ready_frame = socket.wait_for_frame("ready").await;
        Ok(socket)
    }

    pub async fn send_raw_message(&mut self, message: Message) {
        self.stream.send(message).await.unwrap();
    }

    pub async fn send_frame(&mut self, frame: &Value) {
        self.send_raw_message(Message::text(frame.to_string()))
            .await;
    }

    /// Sends a frame and returns its `ack` or `error`.
    pub async fn send_request(&mut self, frame: &Value) -> Value {
        self.send_frame(frame).await;
        self.wait_for_answer().await
    }

    pub async fn wait_for_answer(&mut self) -> Value {
        self.wait_for_any_frame(&["ack", "error"]).await
    }

    pub async fn wait_for_frame(&mut self, frame_type: &str) -> Value {
        self.wait_for_any_frame(&[frame_type]).await
    }

    /// Returns the frames of `frame_type` that the server has queued for this socket so far.
    pub async fn collect_frames(&mut self, frame_type: &str) -> Vec<Value> {
        self.send_frame(&json!({ "type": "ping" })).await;
        self.wait_for_frame("pong").await;
        self.buffered_frames
            .extract_if(.., |frame| frame["type"] == frame_type)
            .collect()
    }

    pub async fn wait_for_close_code(&mut self) -> u16 {
        loop {
            if let Message::Close(frame) = self.receive_message().await {
                return frame.map_or(CloseCode::Abnormal, |frame| frame.code).into();
            }
        }
    }

    async fn wait_for_any_frame(&mut self, frame_types: &[&str]) -> Value {
        let is_expected = |frame: &Value| frame_types.contains(&frame["type"].as_str().unwrap());
        loop {
            if let Some(index) = self.buffered_frames.iter().position(is_expected) {
                return self.buffered_frames.remove(index);
            }
            match self.receive_message().await {
                Message::Text(json) => self
                    .buffered_frames
                    .push(serde_json::from_str(&json).unwrap()),
                Message::Close(frame) => panic!("expected {frame_types:?}, got close {frame:?}"),
                _ => {}
            }
        }
    }

    async fn receive_message(&mut self) -> Message {
        match timeout(FRAME_TIMEOUT, self.stream.next()).await {
            Ok(Some(Ok(message))) => message,
            Ok(_) => Message::Close(None),
            Err(_) => panic!("timed out after the frames {:?}", self.buffered_frames),
        }
    }
}

/// Asserts that `answer` is an `error` frame that the client must not retry.
#[track_caller]
pub fn assert_refused(answer: &Value, expected_code: &str) {
    let actual = (answer["code"].as_str(), answer["retryable"].as_bool());
    assert_eq!(actual, (Some(expected_code), Some(false)), "{answer}");
}
