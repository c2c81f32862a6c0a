use std::io::Cursor;

use image::{
    DynamicImage, ImageDecoder, ImageError, ImageReader, Limits, Rgba, RgbaImage, imageops,
};
use jpeg_encoder::{ColorType, Encoder};

use super::UploadPurpose;
use crate::infrastructure::error::{ApiError, ApiResult, ErrorCode};

const MAX_PIXEL_COUNT: u64 = 25_000_000;
/// `MAX_PIXEL_COUNT` in 8-bit RGBA, which an image with 16-bit channels reaches sooner.
const MAX_DECODED_BYTES: u64 = 4 * MAX_PIXEL_COUNT;
/// Decoding and resizing allocate several copies of a row.
const MAX_SIDE: u32 = 16_384;
/// For a decoder's own buffers, such as a decompressed color profile.
const MAX_DECODER_BYTES: u64 = 16 * 1024 * 1024;
const FULL_QUALITY: u8 = 80;
const THUMBNAIL_QUALITY: u8 = 62;
const MAX_THUMBNAIL_BYTES: usize = 39_000;

pub struct EncodedImage {
    pub full: Vec<u8>,
    pub thumbnail: Vec<u8>,
    pub width: u32,
    pub height: u32,
}

/// Converts an image to upright JPEG files without metadata.
pub fn reencode_image(content: &[u8], purpose: UploadPurpose) -> ApiResult<EncodedImage> {
    let (full_side, thumbnail_side) = match purpose {
        UploadPurpose::Avatar => (640, 240),
        UploadPurpose::LinkPreview => (720, 720),
        UploadPurpose::ListingPhoto | UploadPurpose::ChatImage => (1600, 720),
        UploadPurpose::ProofDocument => (2400, 720),
    };
    let image = remove_transparency(decode_image(content, full_side)?);
    Ok(EncodedImage {
        full: encode_jpeg(&image, FULL_QUALITY)?,
        width: image.width(),
        height: image.height(),
        thumbnail: encode_thumbnail(image, thumbnail_side)?,
    })
}

fn decode_image(content: &[u8], max_side: u32) -> ApiResult<DynamicImage> {
    let mut limits = Limits::default();
    limits.max_alloc = Some(MAX_DECODER_BYTES);
    let mut reader = ImageReader::new(Cursor::new(content))
        .with_guessed_format()
        .map_err(ApiError::internal)?;
    reader.limits(limits);
    let mut decoder = reader.into_decoder().map_err(convert_decode_error)?;
    require_allowed_size(&decoder)?;

    let orientation = decoder.orientation().map_err(convert_decode_error)?;
    let image = DynamicImage::from_decoder(decoder).map_err(convert_decode_error)?;
    let mut image = downscale_image(image, max_side);
    image.apply_orientation(orientation);
    Ok(image)
}

fn require_allowed_size(decoder: &impl ImageDecoder) -> ApiResult<()> {
    let (width, height) = decoder.dimensions();
    let byte_count = decoder.total_bytes();
    if u64::from(width) * u64::from(height) <= MAX_PIXEL_COUNT
        && width.max(height) <= MAX_SIDE
        && byte_count <= MAX_DECODED_BYTES
    {
        return Ok(());
    }
    let detail = format!(
        "image must have at most {MAX_PIXEL_COUNT} pixels, {MAX_SIDE} a side and \
         {MAX_DECODED_BYTES} decoded bytes, got {width}x{height} and {byte_count}"
    );
    Err(ApiError::new(ErrorCode::ImageTooLarge, detail))
}

fn convert_decode_error(error: ImageError) -> ApiError {
    let code = match error {
        ImageError::Limits(_) => ErrorCode::ImageTooLarge,
        _ => ErrorCode::UnsupportedFileType,
    };
    ApiError::new(code, format!("cannot decode image: {error}"))
}

fn downscale_image(image: DynamicImage, max_side: u32) -> DynamicImage {
    if image.width().max(image.height()) <= max_side {
        return image;
    }
    image.resize(max_side, max_side, imageops::FilterType::Triangle)
}

// JPEG has no alpha channel, and a logo's transparent pixels are often black.
fn remove_transparency(image: DynamicImage) -> DynamicImage {
    if !image.has_alpha() {
        return image.into_rgb8().into();
    }
    let mut background = RgbaImage::from_pixel(image.width(), image.height(), Rgba([255; 4]));
    imageops::overlay(&mut background, &image.into_rgba8(), 0, 0);
    DynamicImage::from(background).into_rgb8().into()
}

/// Reduces the size until the file fits `MAX_THUMBNAIL_BYTES`.
fn encode_thumbnail(mut image: DynamicImage, mut max_side: u32) -> ApiResult<Vec<u8>> {
    loop {
        image = downscale_image(image, max_side);
        let jpeg = encode_jpeg(&image, THUMBNAIL_QUALITY)?;
        if jpeg.len() <= MAX_THUMBNAIL_BYTES {
            return Ok(jpeg);
        }
        max_side = image.width().max(image.height()) * 4 / 5;
    }
}

fn encode_jpeg(rgb_image: &DynamicImage, quality: u8) -> ApiResult<Vec<u8>> {
    let (width, height) = (rgb_image.width() as u16, rgb_image.height() as u16);
    let mut jpeg = Vec::new();
    Encoder::new(&mut jpeg, quality)
        .encode(rgb_image.as_bytes(), width, height, ColorType::Rgb)
        .map_err(ApiError::internal)?;
    Ok(jpeg)
}
