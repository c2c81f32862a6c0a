mod command_line;
mod contract;
mod jobs;
mod migrations;
mod requests;
