//! Compresses text responses in one call. Actix's streaming `Compress` allocates an encoder and
//! switches threads for each response.

use std::cell::RefCell;

use actix_web::{
    Error, HttpMessage, HttpRequest,
    body::{BodySize, BoxBody, MessageBody, to_bytes},
    dev::{ServiceRequest, ServiceResponse},
    error::BlockingError,
    http::header::{self, AcceptEncoding, ContentEncoding, Encoding, HeaderValue},
    middleware::Next,
    web::{self, Bytes},
};
use libdeflater::{CompressionLvl, Compressor};

/// A smaller body fits in one packet either way.
const MIN_BODY_BYTES: u64 = 1024;
/// From this size the transfer dominates, so a body is compressed harder, off the worker thread.
const LARGE_BODY_BYTES: usize = 64 * 1024;
const FAST_LEVEL: i32 = 1;

thread_local! {
    static FAST_COMPRESSOR: RefCell<Compressor> = RefCell::new(Compressor::new(
        CompressionLvl::new(FAST_LEVEL).expect("FAST_LEVEL is in 0..=12"),
    ));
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

async fn compress_content(content: Bytes) -> Result<Vec<u8>, BlockingError> {
    if content.len() < LARGE_BODY_BYTES {
        return Ok(FAST_COMPRESSOR.with_borrow_mut(|compressor| encode_gzip(compressor, &content)));
    }
    web::block(move || encode_gzip(&mut Compressor::default(), &content)).await
}

fn encode_gzip(compressor: &mut Compressor, content: &[u8]) -> Vec<u8> {
    let mut output = vec![0; compressor.gzip_compress_bound(content.len())];
    let byte_count = compressor
        .gzip_compress(content, &mut output)
        .expect("output has the worst-case size");
    output.truncate(byte_count);
    output
}
