//! Compresses text responses in one call. Actix's streaming `Compress` allocates an encoder and
//! switches threads for each response.

use std::{cell::RefCell, num::NonZeroUsize};

use actix_web::{
    Error, HttpMessage, HttpRequest,
    body::{BodySize, BoxBody, MessageBody, to_bytes},
    dev::{ServiceRequest, ServiceResponse},
    error::BlockingError,
    http::header::{self, AcceptEncoding, ContentEncoding, Encoding, HeaderValue},
    middleware::Next,
    web::{self, Bytes},
};
use aws_lc_rs::digest::{SHA256, digest};
use libdeflater::{CompressionLvl, Compressor};
use lru::LruCache;

/// A smaller body fits in one packet either way.
const MIN_BODY_BYTES: u64 = 1024;
/// From this size the transfer dominates, so a body is compressed harder, off the worker thread.
const LARGE_BODY_BYTES: usize = 64 * 1024;
const FAST_LEVEL: i32 = 1;
const CACHED_BODY_COUNT: NonZeroUsize = NonZeroUsize::new(256).expect("256 is not zero");

thread_local! {
    static FAST_COMPRESSOR: RefCell<Compressor> = RefCell::new(Compressor::new(
        CompressionLvl::new(FAST_LEVEL).expect("FAST_LEVEL is in 0..=12"),
    ));
    /// Recent compressed bodies, by the SHA-256 of their content. Most viewers get identical
    /// directory pages, and hashing one is several times faster than compressing it.
    static RECENT_BODIES: RefCell<LruCache<Vec<u8>, Bytes>> =
        RefCell::new(LruCache::new(CACHED_BODY_COUNT));
}

pub async fn compress_response(
    request: ServiceRequest,
    next: Next<BoxBody>,
) -> Result<ServiceResponse, Error> {
    let mut response = next.call(request).await?;
    if !is_compressible(&response) {
        return Ok(response);
    }
    let vary = HeaderValue::from(header::ACCEPT_ENCODING);
    response.headers_mut().append(header::VARY, vary);
    if !accepts_gzip(response.request()) {
        return Ok(response);
    }

    let (request, response) = response.into_parts();
    let (mut head, body) = response.into_parts();
    let content = compress_content(to_bytes(body).await?).await?;
    let encoding = ContentEncoding::Gzip.to_header_value();
    head.headers_mut()
        .insert(header::CONTENT_ENCODING, encoding);
    Ok(ServiceResponse::new(
        request,
        head.set_body(content.boxed()),
    ))
}

fn is_compressible(response: &ServiceResponse) -> bool {
    let content_type = response.headers().get(header::CONTENT_TYPE);
    let content_type = content_type.map(HeaderValue::as_bytes).unwrap_or_default();
    let is_text =
        content_type.starts_with(b"application/json") || content_type.starts_with(b"text/");
    is_text
        && matches!(
            response.response().body().size(),
            BodySize::Sized(MIN_BODY_BYTES..)
        )
}

fn accepts_gzip(request: &HttpRequest) -> bool {
    let supported = [Encoding::gzip(), Encoding::identity()];
    let accepted = request.get_header::<AcceptEncoding>();
    accepted.and_then(|accepted| accepted.negotiate(supported.iter())) == Some(Encoding::gzip())
}

async fn compress_content(content: Bytes) -> Result<Bytes, BlockingError> {
    if content.len() >= LARGE_BODY_BYTES {
        return web::block(move || encode_gzip(&mut Compressor::default(), &content)).await;
    }
    let key = digest(&SHA256, &content).as_ref().to_vec();
    let encode_content =
        || FAST_COMPRESSOR.with_borrow_mut(|compressor| encode_gzip(compressor, &content));
    Ok(RECENT_BODIES.with_borrow_mut(|bodies| bodies.get_or_insert(key, encode_content).clone()))
}

fn encode_gzip(compressor: &mut Compressor, content: &[u8]) -> Bytes {
    let mut output = vec![0; compressor.gzip_compress_bound(content.len())];
    let byte_count = compressor
        .gzip_compress(content, &mut output)
        .expect("output has the worst-case size");
    Bytes::copy_from_slice(&output[..byte_count])
}
