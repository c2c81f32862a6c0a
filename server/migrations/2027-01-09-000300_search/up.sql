CREATE EXTENSION IF NOT EXISTS cube;
CREATE EXTENSION IF NOT EXISTS fuzzystrmatch;

ALTER TABLE listings
    -- A predicate on this column binds no value, so generic plans can use the partial indexes.
    ADD COLUMN listed boolean NOT NULL
        GENERATED ALWAYS AS (status = 'active' AND owner_active) STORED,
    -- The server derives the next three columns. Version 0 marks a row that it has not indexed.
    ADD COLUMN city_id integer NOT NULL DEFAULT 0,
    ADD COLUMN search_version bigint NOT NULL DEFAULT 0,
    ADD COLUMN search_terms tsvector NOT NULL DEFAULT '',
    -- Scans read search_terms from every row, so it stays inline and uncompressed.
    SET (toast_tuple_target = 8160);

-- The trailing columns let one ordered index scan answer every combination of filters.
CREATE INDEX listings_browse_idx ON listings (sort_key) WHERE listed;
CREATE INDEX listings_browse_category_idx ON listings (category, sort_key) WHERE listed;
CREATE INDEX listings_browse_country_idx ON listings (country, sort_key, category) WHERE listed;
CREATE INDEX listings_browse_region_idx ON listings (region, sort_key, category, country)
    WHERE listed;
CREATE INDEX listings_browse_city_idx ON listings (city, sort_key, category, country, region)
    WHERE listed;

-- Without fastupdate, no search has to scan a pending list.
CREATE INDEX listings_search_terms_idx ON listings USING gin (search_terms)
    WITH (fastupdate = off) WHERE listed;

CREATE INDEX listings_pins_idx ON listings (lat, lng)
    INCLUDE (id, owner_id, category, country, region, city) WHERE listed;

-- A point on the Earth in meters, where straight-line order equals great-circle order. A height
-- derived from the id gives listings at one position distinct distances, which keyset paging
-- requires. As a fourth coordinate, it would make the index group listings by id instead of area.
CREATE FUNCTION to_earth_point(lat double precision, lng double precision, id integer)
RETURNS cube LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN cube(ARRAY[
    (6371009 + sqrt(id) / 10) * cosd(lat) * cosd(lng),
    (6371009 + sqrt(id) / 10) * cosd(lat) * sind(lng),
    (6371009 + sqrt(id) / 10) * sind(lat)
]);

-- The second column lets a nearest-first scan skip the areas that lack a word. Only a query that
-- names strip(search_terms) can use it, so every other match stays on the GIN index.
CREATE INDEX listings_distance_idx ON listings
    USING gist (to_earth_point(lat, lng, id), strip(search_terms) tsvector_ops (siglen = 512))
    WHERE listed;

-- Unlike to_tsquery, a cast keeps each lexeme exactly as written.
CREATE FUNCTION parse_tsquery(query text) RETURNS tsquery LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN query::tsquery;

-- The two tables below count listed rows. A key usually has one row, but concurrent writers add
-- rows instead of waiting for each other, so readers sum the counts.
CREATE TABLE search_vocabulary (
    id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
    term text COLLATE "C" NOT NULL,
    listing_count integer NOT NULL,
    -- The listings that have the term in their name.
    name_count integer NOT NULL
);
CREATE INDEX search_vocabulary_term_idx ON search_vocabulary (term)
    INCLUDE (listing_count, name_count);

CREATE TABLE listing_facets (
    id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
    city_id integer NOT NULL,
    category listing_category NOT NULL,
    country text NOT NULL,
    region text NOT NULL,
    city text NOT NULL,
    listing_count integer NOT NULL
);
CREATE INDEX listing_facets_city_id_idx ON listing_facets (city_id, category);

-- Merges a statement's changes into the rows that no other transaction holds. It never waits,
-- so the counts of common terms cannot cause a deadlock.
CREATE FUNCTION update_search_counts() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    added CONSTANT text := 'SELECT *, 1 AS delta FROM new_rows WHERE listed';
    removed CONSTANT text := 'SELECT *, -1 AS delta FROM old_rows WHERE listed';
BEGIN
    EXECUTE format($query$
        WITH changes AS NOT MATERIALIZED (%s),
        facet_changes AS (
            SELECT city_id, category, country, region, city, sum(delta) AS listing_count
            FROM changes
            GROUP BY city_id, category, country, region, city HAVING sum(delta) <> 0
        ),
        merged_facets AS (
            DELETE FROM listing_facets WHERE id = ANY (ARRAY(
                SELECT id FROM listing_facets JOIN facet_changes USING (city_id, category)
                FOR UPDATE OF listing_facets SKIP LOCKED
            ))
            RETURNING city_id, category, country, region, city, listing_count
        ),
        inserted_facets AS (
            INSERT INTO listing_facets (city_id, category, country, region, city, listing_count)
            SELECT city_id, category, country, region, city, sum(listing_count)
            FROM (TABLE facet_changes UNION ALL TABLE merged_facets) AS counts
            GROUP BY city_id, category, country, region, city HAVING sum(listing_count) <> 0
        ),
        -- A lexeme that starts with ^ is a word of the name.
        term_changes AS (
            SELECT
                ltrim(lexeme, '^') COLLATE "C" AS term,
                sum(delta) * (NOT starts_with(lexeme, '^'))::integer AS listing_count,
                sum(delta) * starts_with(lexeme, '^')::integer AS name_count
            FROM changes, unnest(tsvector_to_array(search_terms)) AS lexeme
            GROUP BY lexeme HAVING sum(delta) <> 0
        ),
        merged_terms AS (
            DELETE FROM search_vocabulary WHERE id = ANY (ARRAY(
                SELECT id FROM search_vocabulary
                WHERE term = ANY (ARRAY(SELECT term FROM term_changes))
                FOR UPDATE SKIP LOCKED
            ))
            RETURNING term, listing_count, name_count
        )
        INSERT INTO search_vocabulary (term, listing_count, name_count)
        SELECT term, sum(listing_count), sum(name_count)
        FROM (TABLE term_changes UNION ALL TABLE merged_terms) AS counts
        GROUP BY term HAVING sum(listing_count) <> 0 OR sum(name_count) <> 0
    $query$, CASE TG_OP
        WHEN 'INSERT' THEN added
        WHEN 'DELETE' THEN removed
        ELSE added || ' UNION ALL ' || removed
    END);
    RETURN NULL;
END $$;

CREATE TRIGGER update_search_counts_after_insert AFTER INSERT ON listings
    REFERENCING NEW TABLE AS new_rows
    FOR EACH STATEMENT EXECUTE FUNCTION update_search_counts();
CREATE TRIGGER update_search_counts_after_update AFTER UPDATE ON listings
    REFERENCING OLD TABLE AS old_rows NEW TABLE AS new_rows
    FOR EACH STATEMENT EXECUTE FUNCTION update_search_counts();
CREATE TRIGGER update_search_counts_after_delete AFTER DELETE ON listings
    REFERENCING OLD TABLE AS old_rows
    FOR EACH STATEMENT EXECUTE FUNCTION update_search_counts();
