mod deletion;
mod email_confirmation;
mod export;
mod legal_pages;
mod profile;
