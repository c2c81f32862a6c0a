use std::{net::SocketAddr, num::NonZeroUsize};

use clap::{Args, Parser};
use ipnet::IpNet;
use lettre::{Address, message::Mailbox};
use url::Url;

const MIN_JWT_SECRET_BYTES: usize = 32;

/// The settings of `serve`. There is no `Debug`, so that secrets cannot be logged.
#[derive(Clone, Parser)]
pub struct Config {
    /// PostgreSQL connection URL.
    #[arg(long, env, hide_env_values = true)]
    pub database_url: String,

    /// Upper bound on the connections that serve requests, divided among the workers.
    #[arg(long, env, default_value = "32")]
    pub database_pool_size: NonZeroUsize,

    /// Key that signs access tokens; at least 32 bytes.
    #[arg(long, env, hide_env_values = true)]
    pub jwt_secret: String,

    /// Location of uploads: file:///directory or s3://bucket/prefix.
    #[arg(long, env)]
    pub storage_url: Url,

    /// Mail server, such as smtps://user:password@host.
    #[arg(long, env, hide_env_values = true)]
    pub smtp_url: String,

    /// Sender of mail, such as "Kote Nou <no-reply@example.org>".
    #[arg(long, env)]
    pub mail_from: Mailbox,

    /// Name of the organization that the legal pages name.
    #[arg(long, env, default_value = "Kote Nou")]
    pub operator_name: String,

    /// Contact address on the legal pages; defaults to the address of MAIL_FROM.
    #[arg(long, env)]
    pub operator_email: Option<Address>,

    /// Socket address to listen on.
    #[arg(long, env, default_value = "127.0.0.1:8080")]
    pub bind_address: SocketAddr,

    /// The server's address as users reach it, used in mail.
    #[arg(long, env, default_value = "http://127.0.0.1:8080")]
    pub public_url: Url,

    /// Number of HTTP worker threads; defaults to the number of cores.
    #[arg(long, env, default_value_t = get_core_count(), hide_default_value = true)]
    pub worker_count: NonZeroUsize,

    /// Comma-separated addresses or networks whose X-Forwarded-For header is trusted.
    #[arg(long, env, value_delimiter = ',', value_parser = parse_network)]
    pub trusted_proxies: Vec<IpNet>,

    /// Factor applied to every rate limit.
    #[arg(long, env, default_value_t = 1.0)]
    pub rate_limit_multiplier: f64,

    #[command(flatten)]
    pub apple: Option<AppleConfig>,

    /// Origin of Apple's key, token and revocation endpoints.
    #[arg(long, env, default_value = "https://appleid.apple.com")]
    pub apple_base_url: Url,
}

/// Sign in with Apple. Either all of these are set, or none.
#[derive(Clone, Args)]
#[group(requires_all = ["apple_client_id", "apple_team_id", "apple_key_id", "apple_private_key"])]
pub struct AppleConfig {
    /// The app's bundle identifier.
    #[arg(long, env, required = false)]
    pub apple_client_id: String,

    /// Apple developer team identifier.
    #[arg(long, env, required = false)]
    pub apple_team_id: String,

    /// Identifier of the Sign in with Apple key.
    #[arg(long, env, required = false)]
    pub apple_key_id: String,

    /// Content of the key's .p8 file.
    #[arg(long, env, required = false, hide_env_values = true)]
    pub apple_private_key: String,
}

impl Config {
    /// Checks the rules that clap cannot check without printing the rejected secret.
    pub fn validate(&self) -> anyhow::Result<()> {
        anyhow::ensure!(
            self.jwt_secret.len() >= MIN_JWT_SECRET_BYTES,
            "JWT_SECRET must have at least {MIN_JWT_SECRET_BYTES} bytes, got {}",
            self.jwt_secret.len()
        );
        anyhow::ensure!(
            self.rate_limit_multiplier > 0.0,
            "RATE_LIMIT_MULTIPLIER must be greater than 0, got {}",
            self.rate_limit_multiplier
        );
        Ok(())
    }
}

fn get_core_count() -> NonZeroUsize {
    std::thread::available_parallelism().unwrap_or(NonZeroUsize::MIN)
}

fn parse_network(text: &str) -> Result<IpNet, String> {
    let text = text.trim();
    text.parse::<IpNet>()
        .or_else(|_| text.parse::<std::net::IpAddr>().map(IpNet::from))
        .map_err(|_| format!("expected an IP address or a CIDR network, got {text:?}"))
}
