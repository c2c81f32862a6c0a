DROP FUNCTION update_search_counts, parse_tsquery, to_earth_point CASCADE;
DROP TABLE listing_facets, search_vocabulary;
ALTER TABLE listings
    DROP COLUMN listed,
    DROP COLUMN city_id,
    DROP COLUMN search_version,
    DROP COLUMN search_terms,
    RESET (toast_tuple_target);
DROP EXTENSION fuzzystrmatch, cube;
