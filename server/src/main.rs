use std::{io::IsTerminal, process::ExitCode};

use clap::{Args, Parser};
use kotenou_server::{
    features::{
        access::UserRole,
        account::{self, CurrentUser},
        account_deletion, data_export,
    },
    infrastructure::{
        config::Config,
        database::{self, DatabaseConnection},
    },
    openapi, start_server,
};
use tokio::signal::unix::{SignalKind, signal};
use tracing_subscriber::EnvFilter;

#[global_allocator]
static ALLOCATOR: mimalloc::MiMalloc = mimalloc::MiMalloc;

/// The Kote Nou server.
#[derive(Parser)]
#[command(version)]
enum Command {
    /// Apply pending migrations, then serve the API.
    Serve(Box<Config>),
    /// Apply pending migrations.
    Migrate(DatabaseArgs),
    /// Make a user a moderator.
    GrantModerator(UserArgs),
    /// Make a moderator an ordinary member.
    RevokeModerator(UserArgs),
    /// Delete an account at its user's request. It is erased after 30 days.
    DeleteAccount(UserArgs),
    /// Write a copy of a user's own data to standard output, as JSON.
    ExportUser(UserArgs),
    /// Write the OpenAPI document to standard output.
    PrintOpenapi,
}

#[derive(Args)]
struct DatabaseArgs {
    /// PostgreSQL connection URL.
    #[arg(long, env, hide_env_values = true)]
    database_url: String,
}

#[derive(Args)]
struct UserArgs {
    /// The user's email address.
    email: String,
    #[command(flatten)]
    database: DatabaseArgs,
}

#[actix_web::main]
async fn main() -> ExitCode {
    tracing_subscriber::fmt()
        .with_env_filter(EnvFilter::try_from_default_env().unwrap_or_else(|_| "info".into()))
        .with_writer(std::io::stderr)
        .with_ansi(std::io::stderr().is_terminal())
        .init();
    match run_command(Command::parse()).await {
        Ok(()) => ExitCode::SUCCESS,
        Err(error) => {
            eprintln!("error: {error:#}");
            ExitCode::FAILURE
        }
    }
}

async fn run_command(command: Command) -> anyhow::Result<()> {
    match command {
        Command::Serve(config) => serve_until_signal(*config).await,
        Command::Migrate(args) => database::run_migrations(&args.database_url).await,
        Command::GrantModerator(args) => assign_role(args, UserRole::Moderator).await,
        Command::RevokeModerator(args) => assign_role(args, UserRole::Member).await,
        Command::DeleteAccount(args) => delete_account(args).await,
        Command::ExportUser(args) => export_user(args).await,
        Command::PrintOpenapi => {
            println!("{}", openapi::build_document().to_pretty_json()?);
            Ok(())
        }
    }
}

async fn serve_until_signal(config: Config) -> anyhow::Result<()> {
    let mut terminate_signal = signal(SignalKind::terminate())?;
    let server = start_server(config).await?;
    tracing::info!(address = %server.address, "listening");
    tokio::select! {
        _ = tokio::signal::ctrl_c() => {}
        _ = terminate_signal.recv() => {}
    }
    server.shut_down().await;
    Ok(())
}

async fn assign_role(args: UserArgs, role: UserRole) -> anyhow::Result<()> {
    let (mut connection, user) = find_user(&args).await?;
    account::set_user_role(&mut connection, user.id, role).await?;
    println!("{} now has the role {role:?}", args.email);
    Ok(())
}

async fn delete_account(args: UserArgs) -> anyhow::Result<()> {
    let (mut connection, user) = find_user(&args).await?;
    // This process has no event bus. Open sockets close at their next session check.
    account_deletion::delete_account(&mut connection, user.id).await?;
    println!("{} is deleted", args.email);
    Ok(())
}

async fn export_user(args: UserArgs) -> anyhow::Result<()> {
    let (mut connection, user) = find_user(&args).await?;
    let export = data_export::load_user_export(&mut connection, user.id).await?;
    println!("{}", serde_json::to_string_pretty(&export)?);
    Ok(())
}

async fn find_user(args: &UserArgs) -> anyhow::Result<(DatabaseConnection, CurrentUser)> {
    let mut connection = database::open_connection(&args.database.database_url).await?;
    let user = account::find_user_by_email(&mut connection, &args.email).await?;
    if !user.email_confirmed {
        eprintln!("warning: the email is unconfirmed, so someone else may hold this account");
    }
    Ok((connection, user))
}
