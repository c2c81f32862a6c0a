use std::ops::Index;

/// A value for each listing id, in a vector. Ids come from a sequence, so few slots are unused.
pub(super) struct IdMap<T>(Vec<T>);

impl<T: Copy> IdMap<T> {
    pub fn set_value(&mut self, id: u32, value: T) {
        let slot = id as usize;
        self.0.resize(self.0.len().max(slot + 1), value);
        self.0[slot] = value;
    }
}

impl<T> Default for IdMap<T> {
    fn default() -> Self {
        Self(Vec::new())
    }
}

/// Valid only for an id that was set, as every id in the index's bitmaps is.
impl<T> Index<u32> for IdMap<T> {
    type Output = T;

    fn index(&self, id: u32) -> &T {
        &self.0[id as usize]
    }
}
