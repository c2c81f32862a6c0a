mod deletion;
mod email_confirmation;
mod legal_pages;
mod profile;
