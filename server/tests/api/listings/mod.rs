mod creation;
mod editing;
mod favorites;
mod lock_order;
mod verification;
mod visibility;
