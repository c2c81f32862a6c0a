use anyhow::Context;
use bytes::Bytes;
use tokio::sync::{Semaphore, SemaphorePermit};

use crate::infrastructure::error::{ApiError, ApiResult, ErrorCode};

/// One permit per byte of upload that the process may hold in memory.
pub static MEMORY_BUDGET: Semaphore = Semaphore::const_new(256 * 1024 * 1024);

/// Received bytes, which count against a memory budget until they are dropped.
pub struct UploadBuffer {
    content: Vec<u8>,
    max_bytes: usize,
    budget: &'static Semaphore,
    permit: SemaphorePermit<'static>,
}

impl UploadBuffer {
    pub fn new(budget: &'static Semaphore, max_bytes: usize) -> ApiResult<Self> {
        Ok(Self {
            content: Vec::new(),
            max_bytes,
            budget,
            permit: reserve_bytes(budget, 0)?,
        })
    }

    pub fn append_chunk(&mut self, chunk: &[u8]) -> ApiResult<()> {
        if self.content.len() + chunk.len() > self.max_bytes {
            let detail = format!("field must have at most {} bytes", self.max_bytes);
            return Err(ApiError::new(ErrorCode::FileTooLarge, detail));
        }
        self.permit
            .merge(reserve_bytes(self.budget, chunk.len() as u32)?);
        self.content.extend_from_slice(chunk);
        Ok(())
    }

    pub fn into_bytes(self) -> Bytes {
        Bytes::from_owner(self)
    }
}

impl AsRef<[u8]> for UploadBuffer {
    fn as_ref(&self) -> &[u8] {
        &self.content
    }
}

fn reserve_bytes(budget: &Semaphore, byte_count: u32) -> ApiResult<SemaphorePermit<'_>> {
    budget
        .try_acquire_many(byte_count)
        .context("the upload memory budget is exhausted")
        .map_err(ApiError::unavailable)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn bytes_count_against_the_budget_until_they_are_dropped() {
        static BUDGET: Semaphore = Semaphore::const_new(10);
        let mut first_buffer = UploadBuffer::new(&BUDGET, 10).unwrap();
        let mut second_buffer = UploadBuffer::new(&BUDGET, 10).unwrap();
        first_buffer.append_chunk(&[0; 6]).unwrap();
        let content = first_buffer.into_bytes();

        let error = second_buffer.append_chunk(&[0; 6]).unwrap_err();
        drop(content);

        assert_eq!(error.code, ErrorCode::Unavailable);
        assert!(second_buffer.append_chunk(&[0; 6]).is_ok());
    }
}
