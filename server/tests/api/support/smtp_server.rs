use std::{
    net::SocketAddr,
    sync::{
        Arc,
        atomic::{AtomicBool, Ordering},
    },
};

use mail_parser::MessageParser;
use parking_lot::Mutex;
use tokio::{
    io::{AsyncBufReadExt, AsyncWriteExt, BufReader},
    net::{TcpListener, TcpStream},
};

use super::wait_for_value;

#[derive(Debug)]
pub struct ReceivedMail {
    pub recipient: String,
    pub subject: String,
    pub text: String,
    pub html: String,
}

/// A loopback SMTP server that keeps what it receives.
pub struct SmtpServer {
    pub address: SocketAddr,
    is_available: AtomicBool,
    inbox: Mutex<Vec<ReceivedMail>>,
}

impl ReceivedMail {
    pub fn extract_code(&self) -> &str {
        self.text
            .lines()
            .find(|line| line.starts_with(char::is_numeric))
            .unwrap()
    }
}

impl SmtpServer {
    pub async fn start() -> Arc<Self> {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let server = Arc::new(Self {
            address: listener.local_addr().unwrap(),
            is_available: AtomicBool::new(true),
            inbox: Mutex::default(),
        });
        let shared_server = server.clone();
        tokio::spawn(async move {
            while let Ok((stream, _)) = listener.accept().await {
                tokio::spawn(shared_server.clone().serve_connection(stream));
            }
        });
        server
    }

    /// An unavailable server closes every connection.
    pub fn set_available(&self, is_available: bool) {
        self.is_available.store(is_available, Ordering::SeqCst);
    }

    /// Removes and returns the oldest mail to `recipient` with `subject`.
    pub async fn wait_for_mail(&self, recipient: &str, subject: &str) -> ReceivedMail {
        wait_for_value(async || {
            let mut inbox = self.inbox.lock();
            let index = inbox
                .iter()
                .position(|mail| mail.recipient == recipient && mail.subject == subject)?;
            Some(inbox.remove(index))
        })
        .await
    }

    async fn serve_connection(self: Arc<Self>, stream: TcpStream) -> std::io::Result<()> {
        let (reader, mut writer) = stream.into_split();
        let mut lines = BufReader::new(reader).lines();
        writer.write_all(b"220 ready\r\n").await?;
        while let Some(command) = lines.next_line().await?
            && self.is_available.load(Ordering::SeqCst)
        {
            if command == "DATA" {
                writer.write_all(b"354 continue\r\n").await?;
                let mut source = String::new();
                while let Some(line) = lines.next_line().await?.filter(|line| line != ".") {
                    source += line.strip_prefix('.').unwrap_or(&line);
                    source += "\r\n";
                }
                self.inbox.lock().extend(parse_mail(&source));
            }
            writer.write_all(b"250 ok\r\n").await?;
        }
        Ok(())
    }
}

fn parse_mail(source: &str) -> Option<ReceivedMail> {
    let message = MessageParser::default().parse(source)?;
    Some(ReceivedMail {
        recipient: message.to()?.first()?.address()?.to_owned(),
        subject: message.subject()?.to_owned(),
        text: message.body_text(0)?.into_owned(),
        html: message.body_html(0)?.into_owned(),
    })
}
