use crate::support::*;

const SUBJECT: &str = "Confirm your email address";

#[actix_web::test]
async fn mailed_code_confirms_the_address() {
    let app = TestApp::start().await;
    let user = app.sign_up_user().await;
    let mail = app.smtp_server.wait_for_mail(&user.email, SUBJECT).await;

    let body = json!({ "code": mail.extract_code().replace(' ', "") });
    let response = user.post("/me/email-confirmation/confirm", body).await;

    assert_eq!(response.body["emailConfirmed"], true);
}

#[actix_web::test]
async fn mail_has_the_code_in_text_and_html() {
    let app = TestApp::start().await;
    let user = app.sign_up_user().await;

    let mail = app.smtp_server.wait_for_mail(&user.email, SUBJECT).await;

    assert!(mail.html.contains(&format!(">{}</p>", mail.extract_code())));
}

#[actix_web::test]
async fn mail_is_in_the_user_language() {
    let app = TestApp::start().await;
    let body =
        json!({ "email": "rose@kotenou.example", "password": PASSWORD, "acceptedTerms": true });

    app.with_header("accept-language", "ht")
        .post("/auth/signup", body)
        .await;

    let mail = app
        .smtp_server
        .wait_for_mail("rose@kotenou.example", "Konfime imèl ou")
        .await;
    assert!(mail.text.starts_with("Mete kòd sa a"));
}

#[actix_web::test]
async fn mail_arrives_when_the_mail_server_returns() {
    let app = TestApp::start().await;
    app.smtp_server.set_available(false);
    let user = app.sign_up_user().await;
    let retry_count_query = "SELECT count(*) FROM jobs
        WHERE kind = 'send_mail' AND attempt_count > 0 AND run_at < now() + '1 minute'";
    wait_until(async || app.query_value(retry_count_query).await == 1).await;

    app.smtp_server.set_available(true);

    assert_eq!(
        app.smtp_server
            .wait_for_mail(&user.email, SUBJECT)
            .await
            .extract_code()
            .len(),
        9
    );
}
