mod apple;
mod apple_server;
mod passwords;
mod sessions;
mod sign_in;
mod sign_up;
