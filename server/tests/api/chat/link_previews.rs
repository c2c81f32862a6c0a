//! Every URL leads to a local `WebSite`, so a broken guard would reach nothing else.

use std::net::{IpAddr, Ipv4Addr, SocketAddr};

use kotenou_server::{
    features::link_previews::{PageFetcher, create_link_preview},
    infrastructure::state::AppState,
};
use reqwest::dns::{Addrs, Name, Resolve, Resolving};

use super::support::*;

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
async fn start_site(image_host: &str) -> WebSite {
    let site = WebSite::start().await;
    let image_url = site.format_url(image_host, "/cover");
    let html =
        format!("<title>Catering menu</title><meta property='og:image' content='{image_url}'>");
    site.add_file("/menu", "text/html", html);
    site.add_file("/cover", "image/png", create_png(16, 12));
    site
}

/// Returns what `POST /link-preview` would with the fake resolver, or null for no preview.
async fn fetch_preview(app: &TestApp, user: &TestUser, url: &str) -> Value {
    let state = AppState::new(app.config.clone()).unwrap();
    let fetcher = PageFetcher::new(FakeResolver, |address| address == ALLOWED_ADDRESS).unwrap();
    json!(create_link_preview(&state, &fetcher, user.id.parse().unwrap(), url).await)
}

async fn fetch_preview_as_new_user(url: &str) -> Value {
    let app = TestApp::start().await;
    fetch_preview(&app, &app.create_user().await, url).await["preview"].take()
}

/// Sends a link with its preview, and returns the message.
async fn send_link(app: &TestApp, sender: &mut TestParticipant) -> Value {
    let url = start_site("public.example")
        .await
        .format_url("public.example", "/menu");
    let token = fetch_preview(app, sender, &url).await["token"].take();
    sender
        .send_message(json!({ "text": url, "linkPreviewToken": token }))
        .await;
    sender.get_last_message().await
}

#[tokio::test]
async fn reader_loads_the_preview_image_from_the_server() {
    let (app, mut rose, jude) = start_direct_chat().await;

    let preview = &send_link(&app, &mut rose).await["linkPreview"];

    assert_eq!(preview["title"], "Catering menu");
    let response = jude.get(preview["image"].as_str().unwrap()).await;
    assert_eq!(response.headers["content-type"], "image/jpeg");
}

#[tokio::test]
async fn edit_keeps_the_preview_only_while_the_link_remains() {
    let (app, mut rose, _jude) = start_direct_chat().await;
    let message = send_link(&app, &mut rose).await;

    let edited = rose
        .edit_message(&message, &format!("Gade {}", message["text"]))
        .await;
    assert_eq!(
        rose.get_last_message().await["linkPreview"],
        message["linkPreview"]
    );

    rose.edit_message(&edited, "No link").await;
    assert_eq!(rose.get_last_message().await["linkPreview"], Value::Null);
}

#[tokio::test]
async fn deleting_the_message_removes_the_preview_image() {
    let (app, mut rose, _jude) = start_direct_chat().await;
    let message = send_link(&app, &mut rose).await;

    rose.delete_message(&message).await;
    app.run_jobs("delete_unused_upload").await;

    assert_eq!(app.count_stored_files(), 0);
}

#[tokio::test]
async fn client_cannot_supply_a_preview() {
    let (_app, mut rose, jude) = start_direct_chat().await;
    let preview = json!({ "url": "https://shop.example", "title": "Your bank" });

    rose.send_message(
        json!({ "text": preview["url"], "linkPreview": preview, "linkPreviewToken": "a.b" }),
    )
    .await;

    assert_eq!(jude.get_last_message().await["linkPreview"], Value::Null);
}

#[tokio::test]
async fn route_makes_no_connection_to_any_form_of_the_loopback_address() {
    let (_app, rose, _jude) = start_with_two_users().await;
    let site = start_site("127.0.0.1").await;

    for host in [
        "127.0.0.1",
        "localhost",
        "2130706433",
        "0x7f.1",
        "[::ffff:127.0.0.1]",
    ] {
        let response = rose
            .post(
                "/link-preview",
                json!({ "url": site.format_url(host, "/menu") }),
            )
            .await;
        assert_eq!(
            response.expect_success(),
            json!({ "preview": null, "token": null })
        );
    }

    assert_eq!(site.get_connection_count(), 0);
}

#[tokio::test]
async fn name_with_any_refused_address_gets_no_connection() {
    let site = start_site("public.example").await;

    let preview = fetch_preview_as_new_user(&site.format_url("mixed.example", "/menu")).await;

    assert_eq!((preview, site.get_connection_count()), (Value::Null, 0));
}

#[tokio::test]
async fn url_with_another_scheme_or_credentials_gets_no_connection() {
    let (app, rose, _jude) = start_with_two_users().await;
    let site = start_site("public.example").await;

    for prefix in ["ftp://", "ws://", "http://user:password@"] {
        let url = format!("{prefix}public.example:{}/menu", site.port);
        assert_eq!(fetch_preview(&app, &rose, &url).await, Value::Null);
    }

    assert_eq!(site.get_connection_count(), 0);
}

#[tokio::test]
async fn redirect_to_an_allowed_address_is_followed() {
    let site = start_site("public.example").await;
    site.add_redirect("/short", "/menu");

    let preview = fetch_preview_as_new_user(&site.format_url("public.example", "/short")).await;

    assert_eq!(preview["title"], "Catering menu");
}

#[tokio::test]
async fn redirect_to_a_refused_address_gets_no_connection() {
    let (app, rose, _jude) = start_with_two_users().await;
    let (site, target_site) = (WebSite::start().await, start_site("public.example").await);

    for host in ["private.example", "[::ffff:127.0.0.1]"] {
        site.add_redirect("/short", &target_site.format_url(host, "/menu"));
        fetch_preview(&app, &rose, &site.format_url("public.example", "/short")).await;
    }

    assert_eq!(
        (
            site.get_connection_count(),
            target_site.get_connection_count()
        ),
        (2, 0)
    );
}

#[tokio::test]
async fn redirect_loop_stops_after_five_redirects() {
    let site = WebSite::start().await;
    site.add_redirect("/loop", "/loop");

    let preview = fetch_preview_as_new_user(&site.format_url("public.example", "/loop")).await;

    assert_eq!((preview, site.get_connection_count()), (Value::Null, 6));
}

#[tokio::test]
async fn image_on_a_refused_address_gets_no_connection() {
    let site = start_site("private.example").await;

    let preview = fetch_preview_as_new_user(&site.format_url("public.example", "/menu")).await;

    assert_eq!(
        (&preview["title"], site.get_connection_count()),
        (&json!("Catering menu"), 1)
    );
}

#[tokio::test]
async fn oversized_image_is_omitted() {
    let site = start_site("public.example").await;
    site.add_file(
        "/cover",
        "image/png",
        [create_png(16, 12), vec![0; 3 * 1024 * 1024]].concat(),
    );

    let preview = fetch_preview_as_new_user(&site.format_url("public.example", "/menu")).await;

    assert_eq!(
        (&preview["title"], &preview["image"]),
        (&json!("Catering menu"), &Value::Null)
    );
}

#[tokio::test]
async fn page_is_not_read_past_the_size_limit() {
    let site = WebSite::start().await;
    site.add_file(
        "/large",
        "text/html",
        " ".repeat(256 * 1024) + "<title>Late</title>",
    );

    let preview = fetch_preview_as_new_user(&site.format_url("public.example", "/large")).await;

    assert_eq!((preview, site.get_connection_count()), (Value::Null, 1));
}

#[tokio::test]
async fn unresponsive_site_times_out() {
    let site = WebSite::start().await;

    let preview = fetch_preview_as_new_user(&site.format_url("public.example", "/")).await;

    assert_eq!((preview, site.get_connection_count()), (Value::Null, 1));
}
