//! An HTTP client that connects to allowed addresses only.

use std::net::{IpAddr, SocketAddr};

use anyhow::{Context, ensure};
use reqwest::{
    dns::{Addrs, Name, Resolve, Resolving},
    header::CONTENT_TYPE,
    redirect::Policy,
};
use url::{Host, Url};

const MAX_REDIRECT_COUNT: usize = 5;
const USER_AGENT: &str = "KoteNouBot/1.0 (link preview)";

type AddressFilter = fn(IpAddr) -> bool;

pub struct PageFetcher {
    client: reqwest::Client,
    is_allowed: AddressFilter,
}

pub struct FetchedBody {
    /// The URL after redirects.
    pub url: Url,
    pub content: Vec<u8>,
    pub is_truncated: bool,
}

impl PageFetcher {
    pub fn new(
        resolver: impl Resolve + 'static,
        is_allowed: AddressFilter,
    ) -> reqwest::Result<Self> {
        let redirect_policy = Policy::custom(move |attempt| {
            if attempt.previous().len() > MAX_REDIRECT_COUNT {
                attempt.error("too many redirects")
            } else if is_url_allowed(attempt.url(), is_allowed) {
                attempt.follow()
            } else {
                attempt.error("redirect target is not allowed")
            }
        });
        let client = reqwest::Client::builder()
            // A proxy would resolve names itself, without the filter.
            .no_proxy()
            .dns_resolver(FilteringResolver {
                resolver,
                is_allowed,
            })
            .redirect(redirect_policy)
            .referer(false)
            .pool_max_idle_per_host(0)
            .user_agent(USER_AGENT)
            .build()?;
        Ok(Self { client, is_allowed })
    }

    /// Reads at most `max_bytes` of a response whose Content-Type contains `expected_type`.
    pub(super) async fn fetch_body(
        &self,
        url: Url,
        expected_type: &str,
        max_bytes: usize,
    ) -> anyhow::Result<FetchedBody> {
        ensure!(is_url_allowed(&url, self.is_allowed), "url is not allowed");
        let mut response = self.client.get(url).send().await?.error_for_status()?;
        let content_type = response.headers().get(CONTENT_TYPE);
        let content_type = content_type.context("Content-Type is missing")?.to_str()?;
        ensure!(
            content_type.to_ascii_lowercase().contains(expected_type),
            "Content-Type must contain {expected_type}"
        );

        let mut content = Vec::new();
        while content.len() <= max_bytes
            && let Some(chunk) = response.chunk().await?
        {
            content.extend_from_slice(&chunk);
        }
        let is_truncated = content.len() > max_bytes;
        content.truncate(max_bytes);
        Ok(FetchedBody {
            url: response.url().clone(),
            content,
            is_truncated,
        })
    }
}

/// Checks a literal address. `FilteringResolver` checks a name when the client connects, so
/// the addresses that were checked are the ones that are used.
fn is_url_allowed(url: &Url, is_allowed: AddressFilter) -> bool {
    let is_host_allowed = match url.host() {
        Some(Host::Domain(_)) => true,
        Some(Host::Ipv4(address)) => is_allowed(address.into()),
        Some(Host::Ipv6(address)) => is_allowed(address.into()),
        None => false,
    };
    let has_credentials = !url.username().is_empty() || url.password().is_some();
    matches!(url.scheme(), "http" | "https") && is_host_allowed && !has_credentials
}

struct FilteringResolver<R> {
    resolver: R,
    is_allowed: AddressFilter,
}

impl<R: Resolve> Resolve for FilteringResolver<R> {
    fn resolve(&self, name: Name) -> Resolving {
        let (lookup, is_allowed) = (self.resolver.resolve(name), self.is_allowed);
        Box::pin(async move {
            let addresses: Vec<SocketAddr> = lookup.await?.collect();
            if !addresses.iter().all(|address| is_allowed(address.ip())) {
                return Err("name resolves to an address that is not allowed".into());
            }
            Ok(Box::new(addresses.into_iter()) as Addrs)
        })
    }
}

pub struct SystemResolver;

impl Resolve for SystemResolver {
    fn resolve(&self, name: Name) -> Resolving {
        Box::pin(async move {
            let addresses = tokio::net::lookup_host((name.as_str().to_owned(), 0)).await?;
            Ok(Box::new(addresses) as Addrs)
        })
    }
}
