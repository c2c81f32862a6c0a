//! Sorted tab-separated tables. Rows are parsed on demand, so loading only locates the lines.

use std::str::{FromStr, Split};

/// The fields of one row, read from left to right.
pub(super) struct Row(Split<'static, char>);

impl Row {
    /// Returns the next field. Trailing empty fields are omitted from the file and read as `""`.
    pub fn read_text(&mut self) -> &'static str {
        self.0.next().unwrap_or_default()
    }

    /// Parses the next field; an empty field is `None`.
    pub fn read_number<T: FromStr>(&mut self) -> Option<T> {
        self.read_text().parse().ok()
    }

    pub fn read_remaining(self) -> impl Iterator<Item = &'static str> {
        self.0
    }
}

/// Rows sorted by their first field, the key. Several rows may share a key.
pub(super) struct Table {
    lines: Vec<&'static str>,
}

impl Table {
    /// Removes the table called `name` from the start of `content`. A table is a header line,
    /// `name<TAB>byte_count`, followed by `byte_count` bytes of rows.
    pub fn split_off(content: &mut &'static str, name: &str) -> Option<Self> {
        let (header, remainder) = content.split_once('\n')?;
        let byte_count = header.strip_prefix(name)?.trim_start().parse().ok()?;
        let (body, remainder) = remainder.split_at_checked(byte_count)?;
        *content = remainder;
        // The buffers that a growing vector leaves behind would stay resident.
        let mut lines = Vec::with_capacity(body.matches('\n').count());
        lines.extend(body.split_terminator('\n'));
        Some(Self { lines })
    }

    /// Returns the rows whose key starts with `prefix`, positioned at the key.
    pub fn find_by_prefix(&self, prefix: &str) -> impl Iterator<Item = Row> + use<'_> {
        let start = self.lines.partition_point(|line| *line < prefix);
        let candidates = &self.lines[start..];
        let row_count = candidates
            .iter()
            .take_while(|line| line.starts_with(prefix))
            .count();
        candidates[..row_count]
            .iter()
            .map(|line| Row(line.split('\t')))
    }

    /// Returns the rows whose key is `key`, positioned after the key.
    pub fn find_all(&self, key: &str) -> impl Iterator<Item = Row> + use<'_> {
        self.find_by_prefix(&[key, "\t"].concat()).map(|mut row| {
            row.read_text();
            row
        })
    }

    pub fn find_first(&self, key: &str) -> Option<Row> {
        self.find_all(key).next()
    }
}
