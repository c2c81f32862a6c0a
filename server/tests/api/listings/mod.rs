mod creation;
mod editing;
mod favorites;
mod verification;
mod visibility;
