mod command_line;
mod compression;
mod contract;
mod jobs;
mod migrations;
mod requests;
