//! A mention is stored as a user id and the position of its "@". The name is inserted on every
//! read, so it follows a rename, and no copy of it outlives the account.

use std::cmp::Reverse;

use serde::{Deserialize, Serialize};
use uuid::Uuid;

use super::models::Mention;
use crate::features::access::UserSummary;

/// Bounds the size of a rendered message, which carries a user summary per mention.
const MAX_MENTION_COUNT: usize = 100;

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize)]
pub struct StoredMention {
    pub user_id: Uuid,
    /// The index of the "@" in the stored text.
    pub byte_index: usize,
}

/// Removes the name from each "@Name" of a candidate. The longest matching name wins, and
/// candidates who share a name are used in turn.
pub fn extract_mentions(
    text: &str,
    mut candidates: Vec<UserSummary>,
) -> (String, Vec<StoredMention>) {
    let (mut stored_text, mut mentions) = (String::with_capacity(text.len()), Vec::new());
    let mut remainder = text;
    while mentions.len() < MAX_MENTION_COUNT
        && let Some((prefix, suffix)) = remainder.split_once('@')
    {
        stored_text.push_str(prefix);
        remainder = suffix;
        if let Some(index) = find_candidate_index(suffix, &candidates) {
            let user = candidates.remove(index);
            mentions.push(StoredMention {
                user_id: user.id,
                byte_index: stored_text.len(),
            });
            remainder = &suffix[user.display_name.len()..];
            candidates.push(user);
        }
        stored_text.push('@');
    }
    stored_text.push_str(remainder);
    (stored_text, mentions)
}

fn find_candidate_index(text: &str, candidates: &[UserSummary]) -> Option<usize> {
    let is_match = |name: &str| {
        let suffix = text.strip_prefix(name).filter(|_| !name.is_empty());
        suffix.is_some_and(|suffix| !suffix.starts_with(char::is_alphanumeric))
    };
    (0..candidates.len())
        .filter(|&index| is_match(&candidates[index].display_name))
        .min_by_key(|&index| Reverse(candidates[index].display_name.len()))
}

/// Inserts the names that `find_user` returns. `stored_text` may be a prefix of the message.
pub fn render_mentions(
    stored_text: &str,
    stored_mentions: &[StoredMention],
    find_user: impl Fn(Uuid) -> Option<UserSummary>,
) -> (String, Vec<Mention>) {
    let (mut text, mut mentions) = (String::with_capacity(stored_text.len()), Vec::new());
    let (mut byte_index, mut end) = (0, 0);
    for stored_mention in stored_mentions {
        let Some(segment) = stored_text.get(byte_index..=stored_mention.byte_index) else {
            break;
        };
        let user = find_user(stored_mention.user_id);
        let name = user.as_ref().map_or("", |user| &user.display_name);
        text.extend([segment, name]);
        let start = end + segment.encode_utf16().count() - 1;
        end = start + 1 + name.encode_utf16().count();
        mentions.push(Mention { start, end, user });
        byte_index += segment.len();
    }
    text.push_str(&stored_text[byte_index..]);
    (text, mentions)
}

#[cfg(test)]
mod tests {
    use proptest::{prelude::*, test_runner::RngSeed};

    use super::*;

    fn create_users(names: &[&str]) -> Vec<UserSummary> {
        let create_user = |(index, name): (u128, &&str)| UserSummary {
            id: Uuid::from_u128(index),
            display_name: (*name).to_owned(),
            photo_url: None,
            is_owner: false,
            is_deleted: false,
        };
        (0..).zip(names).map(create_user).collect()
    }

    fn find_mentioned_indexes(text: &str, names: &[&str]) -> Vec<u128> {
        let (_, mentions) = extract_mentions(text, create_users(names));
        mentions
            .iter()
            .map(|mention| mention.user_id.as_u128())
            .collect()
    }

    fn store_and_render(text: &str) -> (String, Vec<Mention>) {
        let users = create_users(&["Nadège", "Ti 🎺"]);
        let (stored_text, mentions) = extract_mentions(text, users.clone());
        render_mentions(&stored_text, &mentions, |id| {
            Some(users[id.as_u128() as usize].clone())
        })
    }

    #[test]
    fn longest_name_wins() {
        assert_eq!(
            find_mentioned_indexes("@Jean Paul", &["Jean", "Jean Paul"]),
            [1]
        );
    }

    #[test]
    fn prefix_of_a_longer_word_is_not_a_mention() {
        assert!(find_mentioned_indexes("@Jeanne", &["Jean"]).is_empty());
    }

    #[test]
    fn users_with_the_same_name_are_mentioned_in_turn() {
        assert_eq!(
            find_mentioned_indexes("@Jean @Jean", &["Jean", "Jean"]),
            [0, 1]
        );
    }

    #[test]
    fn mention_past_the_end_of_a_prefix_is_omitted() {
        let (stored_text, mentions) = extract_mentions("Mèsi @Jean", create_users(&["Jean"]));

        let (text, mentions) = render_mentions(&stored_text[..5], &mentions, |_| None);

        assert_eq!((text.as_str(), mentions.len()), ("Mèsi", 0));
    }

    proptest! {
        #![proptest_config(ProptestConfig { rng_seed: RngSeed::Fixed(1804), ..Default::default() })]

        #[test]
        fn text_round_trips(typed_text in "(@Nadège|@Ti 🎺|@| |\\PC){0,20}") {
            prop_assert_eq!(store_and_render(&typed_text).0, typed_text);
        }

        #[test]
        fn range_selects_the_name_in_utf_16(typed_text in "(@Ti 🎺|@| |\\PC){0,20}@Nadège") {
            let (text, mentions) = store_and_render(&typed_text);

            let code_units: Vec<u16> = text.encode_utf16().collect();
            let Mention { start, end, .. } = mentions[mentions.len() - 1];
            prop_assert_eq!(String::from_utf16_lossy(&code_units[start..end]), "@Nadège");
        }
    }
}
