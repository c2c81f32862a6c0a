//! Mail to users, and the single-use codes that some of it carries.

mod codes;
mod delivery;

pub use codes::{CodePurpose, DeleteExpiredCodes, consume_code, verify_code};
pub use delivery::{Mail, SendMail, enqueue_mail};
