use std::{collections::HashMap, io, sync::Arc};

use parking_lot::Mutex;
use tokio::{
    io::{AsyncBufReadExt, AsyncWriteExt, BufReader},
    net::{TcpListener, TcpStream},
};

/// A local HTTP server. It accepts a request for an unknown path and never answers it.
#[derive(Clone)]
pub struct WebSite {
    pub port: u16,
    state: Arc<Mutex<SiteState>>,
}

#[derive(Default)]
struct SiteState {
    responses: HashMap<String, Vec<u8>>,
    connection_count: usize,
}

impl WebSite {
    pub async fn start() -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let site = Self {
            port: listener.local_addr().unwrap().port(),
            state: Arc::default(),
        };
        tokio::spawn(site.clone().accept_connections(listener));
        site
    }

    pub fn format_url(&self, host: &str, path: &str) -> String {
        format!("http://{host}:{}{path}", self.port)
    }

    pub fn add_file(&self, path: &str, content_type: &str, content: impl AsRef<[u8]>) {
        self.add_response(
            path,
            &format!("200 OK\r\nContent-Type: {content_type}"),
            content.as_ref(),
        );
    }

    pub fn add_redirect(&self, path: &str, location: &str) {
        self.add_response(path, &format!("302 Found\r\nLocation: {location}"), b"");
    }

    pub fn get_connection_count(&self) -> usize {
        self.state.lock().connection_count
    }

    fn add_response(&self, path: &str, status_and_header: &str, body: &[u8]) {
        let head = format!("HTTP/1.1 {status_and_header}\r\nConnection: close\r\n\r\n");
        let response = [head.as_bytes(), body].concat();
        self.state
            .lock()
            .responses
            .insert(path.to_owned(), response);
    }

    async fn accept_connections(self, listener: TcpListener) {
        while let Ok((stream, _)) = listener.accept().await {
            self.state.lock().connection_count += 1;
            tokio::spawn(self.clone().answer_request(stream));
        }
    }

    async fn answer_request(self, mut stream: TcpStream) -> io::Result<()> {
        let mut lines = BufReader::new(&mut stream).lines();
        let request_line = lines.next_line().await?.unwrap_or_default();
        while lines
            .next_line()
            .await?
            .is_some_and(|header| !header.is_empty())
        {}

        let path = request_line.split(' ').nth(1).unwrap_or_default();
        let response = self.state.lock().responses.get(path).cloned();
        match response {
            Some(response) => stream.write_all(&response).await,
            None => std::future::pending().await,
        }
    }
}
