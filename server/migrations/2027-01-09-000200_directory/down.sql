DROP TRIGGER copy_user_status_to_directory ON users;
DROP TABLE verification_requests, review_star_counts, reviews, favorites, listing_details, listings;
DROP FUNCTION update_listing_rating, update_active_listing_count, copy_user_status_to_directory,
    set_author_active, set_owner_active, is_user_active;
DROP TYPE verification_status, content_status, listing_status, listing_affiliation,
    listing_category;
