use rand::seq::IndexedRandom;

/// Omits the characters that look alike: 0 O Q, 1 I L, 2 Z, 5 S, 8 B and U V.
const ALPHABET: &[u8] = b"34679ACDEFGHJKMNPRTWXY";
const CODE_LENGTH: usize = 8;

pub fn generate_invite_code() -> String {
    let mut generator = rand::rng();
    (0..CODE_LENGTH)
        .filter_map(|_| ALPHABET.choose(&mut generator))
        .map(|byte| char::from(*byte))
        .collect()
}

/// Converts a typed code to its stored form, ignoring case, spaces and hyphens.
pub fn normalize_invite_code(typed_code: &str) -> String {
    typed_code
        .replace(|character: char| !character.is_alphanumeric(), "")
        .to_uppercase()
}
