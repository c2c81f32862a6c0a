use std::{fs::DirBuilder, os::unix::fs::DirBuilderExt, sync::Arc, time::Duration};

use anyhow::{Context, anyhow, bail};
use bytes::Bytes;
use object_store::{
    ObjectStore, ObjectStoreExt, RetryConfig, aws::AmazonS3Builder, local::LocalFileSystem,
    prefix::PrefixStore,
};
use url::Url;

use super::error::{ApiError, ApiResult};

/// Chat images and proof documents must not be readable by the host's other users.
const DIRECTORY_MODE: u32 = 0o700;

/// The object store that holds uploads.
#[derive(Clone)]
pub struct Storage(Arc<dyn ObjectStore>);

impl Storage {
    pub fn open(storage_url: &Url) -> anyhow::Result<Self> {
        match storage_url.scheme() {
            "file" => Ok(Self(Arc::new(open_directory(storage_url)?))),
            "s3" => Ok(Self(Arc::new(open_bucket(storage_url)?))),
            scheme => bail!("STORAGE_URL must start with file:// or s3://, got {scheme}://"),
        }
    }

    pub async fn write_object(&self, key: &str, content: Bytes) -> ApiResult<()> {
        let result = self.0.put(&key.into(), content.into()).await;
        result.map(drop).map_err(ApiError::unavailable)
    }

    pub async fn read_object(&self, key: &str) -> ApiResult<Bytes> {
        match self.0.get(&key.into()).await {
            Ok(object) => object.bytes().await.map_err(ApiError::unavailable),
            Err(object_store::Error::NotFound { .. }) => Err(ApiError::not_found("file")),
            Err(error) => Err(ApiError::unavailable(error)),
        }
    }

    /// Succeeds when the object does not exist.
    pub async fn delete_object(&self, key: &str) -> ApiResult<()> {
        match self.0.delete(&key.into()).await {
            Ok(()) | Err(object_store::Error::NotFound { .. }) => Ok(()),
            Err(error) => Err(ApiError::unavailable(error)),
        }
    }
}

fn open_directory(storage_url: &Url) -> anyhow::Result<LocalFileSystem> {
    let directory = storage_url
        .to_file_path()
        .map_err(|()| anyhow!("STORAGE_URL must have an absolute path, got {storage_url}"))?;
    DirBuilder::new()
        .recursive(true)
        .mode(DIRECTORY_MODE)
        .create(&directory)
        .with_context(|| format!("cannot create the directory of STORAGE_URL {storage_url}"))?;
    Ok(LocalFileSystem::new_with_prefix(directory)?.with_fsync(true))
}

/// Credentials, region and endpoint come from the standard `AWS_*` variables.
fn open_bucket(storage_url: &Url) -> anyhow::Result<impl ObjectStore + use<>> {
    // The default retries for three minutes, longer than a client waits.
    let retry_config = RetryConfig {
        max_retries: 2,
        retry_timeout: Duration::from_secs(10),
        ..RetryConfig::default()
    };
    let bucket = AmazonS3Builder::from_env()
        .with_url(storage_url.as_str())
        .with_retry(retry_config)
        .build()
        .context("STORAGE_URL or the AWS_* variables are invalid")?;
    Ok(PrefixStore::new(bucket, storage_url.path()))
}
