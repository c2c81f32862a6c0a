//! Every URL leads to a local `WebSite`, so a broken guard would reach nothing else.

use super::support::*;

async fn fetch_preview_as_new_user(url: &str) -> Value {
    let app = TestApp::start().await;
    fetch_preview(&app, &app.create_user().await, url).await["preview"].take()
}

#[actix_web::test]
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

#[actix_web::test]
async fn name_with_any_refused_address_gets_no_connection() {
    let site = start_site("public.example").await;

    let preview = fetch_preview_as_new_user(&site.format_url("mixed.example", "/menu")).await;

    assert_eq!((preview, site.get_connection_count()), (Value::Null, 0));
}

#[actix_web::test]
async fn url_with_another_scheme_or_credentials_gets_no_connection() {
    let (app, rose, _jude) = start_with_two_users().await;
    let site = start_site("public.example").await;

    for prefix in ["ftp://", "ws://", "http://user:password@"] {
        let url = format!("{prefix}public.example:{}/menu", site.port);
        assert_eq!(fetch_preview(&app, &rose, &url).await, Value::Null);
    }

    assert_eq!(site.get_connection_count(), 0);
}

#[actix_web::test]
async fn redirect_to_an_allowed_address_is_followed() {
    let site = start_site("public.example").await;
    site.add_redirect("/short", "/menu");

    let preview = fetch_preview_as_new_user(&site.format_url("public.example", "/short")).await;

    assert_eq!(preview["title"], "Catering menu");
}

#[actix_web::test]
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

#[actix_web::test]
async fn redirect_loop_stops_after_five_redirects() {
    let site = WebSite::start().await;
    site.add_redirect("/loop", "/loop");

    let preview = fetch_preview_as_new_user(&site.format_url("public.example", "/loop")).await;

    assert_eq!((preview, site.get_connection_count()), (Value::Null, 6));
}

#[actix_web::test]
async fn image_on_a_refused_address_gets_no_connection() {
    let site = start_site("private.example").await;

    let preview = fetch_preview_as_new_user(&site.format_url("public.example", "/menu")).await;

    assert_eq!(
        (&preview["title"], site.get_connection_count()),
        (&json!("Catering menu"), 1)
    );
}

#[actix_web::test]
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

#[actix_web::test]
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

#[actix_web::test]
async fn unresponsive_site_times_out() {
    let site = WebSite::start().await;

    let preview = fetch_preview_as_new_user(&site.format_url("public.example", "/")).await;

    assert_eq!((preview, site.get_connection_count()), (Value::Null, 1));
}

#[actix_web::test]
async fn requests_over_the_rate_limit_are_refused() {
    let app = TestApp::start_with_config(|config| config.rate_limit_multiplier = 0.001).await;
    let user = app.create_user().await;
    let body = json!({ "url": "not a link" });
    user.post("/link-preview", body.clone())
        .await
        .expect_success();

    user.post("/link-preview", body)
        .await
        .assert_error(429, "rate_limited");
}
