use std::net::{IpAddr, Ipv4Addr, SocketAddr};

use kotenou_server::{
    features::link_previews::{PageFetcher, create_link_preview},
    infrastructure::state::AppState,
};
use reqwest::dns::{Addrs, Name, Resolve, Resolving};

use super::WebSite;
use crate::support::*;

/// The one address that the tests' fetcher allows.
const ALLOWED_ADDRESS: IpAddr = IpAddr::V4(Ipv4Addr::LOCALHOST);
/// Reaches the same listener, so a connection to it would be counted.
const REFUSED_ADDRESS: IpAddr = IpAddr::V6(Ipv4Addr::LOCALHOST.to_ipv6_mapped());

struct FakeResolver;

impl Resolve for FakeResolver {
    fn resolve(&self, name: Name) -> Resolving {
        let addresses = match name.as_str() {
            "public.example" => vec![ALLOWED_ADDRESS],
            "mixed.example" => vec![ALLOWED_ADDRESS, REFUSED_ADDRESS],
            _ => vec![REFUSED_ADDRESS],
        };
        let addresses = addresses
            .into_iter()
            .map(|address| SocketAddr::new(address, 0));
        Box::pin(async { Ok(Box::new(addresses) as Addrs) })
    }
}

/// Starts a site whose page `/menu` has a title, and an image on `image_host`.
pub async fn start_site(image_host: &str) -> WebSite {
    let site = WebSite::start().await;
    let image_url = site.format_url(image_host, "/cover");
    let html =
        format!("<title>Catering menu</title><meta property='og:image' content='{image_url}'>");
    site.add_file("/menu", "text/html", html);
    site.add_file("/cover", "image/png", create_png(16, 12));
    site
}

/// Returns what `POST /link-preview` would with the fake resolver, or null for no preview.
pub async fn fetch_preview(app: &TestApp, user: &TestUser, url: &str) -> Value {
    let state = AppState::new(app.config.clone()).unwrap();
    let fetcher = PageFetcher::new(FakeResolver, |address| address == ALLOWED_ADDRESS).unwrap();
    json!(create_link_preview(&state, &fetcher, user.id.parse().unwrap(), url).await)
}
