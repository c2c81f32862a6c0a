use crate::support::*;

#[actix_web::test]
async fn job_survives_a_restart() {
    let mut app = TestApp::start().await;
    app.create_user().await.upload_image("avatar").await;

    app.instance = ServerInstance::start(app.config.clone()).await;
    app.run_jobs("delete_unused_upload").await;

    assert_eq!(app.count_stored_files(), 0);
}

#[actix_web::test]
async fn two_instances_claim_each_job_once() {
    let app = TestApp::start().await;
    let _second_instance = app.start_second_instance().await;

    app.execute_sql(
        "CREATE TABLE claims (job_id bigint);
         CREATE RULE record_claim AS ON UPDATE TO jobs DO ALSO INSERT INTO claims SELECT NEW.id
         WHERE NEW.attempt_count > OLD.attempt_count AND NOT NEW.recurring;
         INSERT INTO jobs (kind, payload)
         SELECT 'delete_unused_upload', jsonb_build_object('upload_id', gen_random_uuid())
         FROM generate_series(1, 200)",
    )
    .await;
    app.run_jobs("delete_unused_upload").await;

    let counts = app
        .query_value("SELECT ARRAY[count(*), count(DISTINCT job_id)] FROM claims")
        .await;
    assert_eq!(counts, json!([200, 200]));
}

#[actix_web::test]
async fn success_resets_the_attempt_count_of_a_recurring_job() {
    let app = TestApp::start().await;

    app.run_jobs("purge_deleted_users").await;

    let query = "SELECT attempt_count FROM jobs WHERE kind = 'purge_deleted_users'";
    assert_eq!(app.query_value(query).await, 0);
}
