DROP FUNCTION record_listing_change CASCADE;
ALTER TABLE listings
    ADD COLUMN search_terms tsvector NOT NULL DEFAULT '',
    SET (toast_tuple_target = 8160);

CREATE INDEX listings_search_terms_idx ON listings USING gin (search_terms)
    WITH (fastupdate = off) WHERE listed;

CREATE INDEX listings_pins_idx ON listings (lat, lng)
    INCLUDE (id, owner_id, category, country, region, city) WHERE listed;

CREATE FUNCTION to_earth_point(lat double precision, lng double precision, id integer)
RETURNS cube LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN cube(ARRAY[
    (6371009 + sqrt(id) / 10) * cosd(lat) * cosd(lng),
    (6371009 + sqrt(id) / 10) * cosd(lat) * sind(lng),
    (6371009 + sqrt(id) / 10) * sind(lat)
]);

CREATE INDEX listings_distance_idx ON listings
    USING gist (to_earth_point(lat, lng, id), strip(search_terms) tsvector_ops (siglen = 512))
    WHERE listed;

CREATE FUNCTION parse_tsquery(query text) RETURNS tsquery LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN query::tsquery;

CREATE TABLE search_vocabulary (
    id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
    term text COLLATE "C" NOT NULL,
    listing_count integer NOT NULL,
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

UPDATE listings SET search_terms = array_to_tsvector(lexemes)
FROM search_documents WHERE listing_id = id;
DROP TABLE listing_changes, search_documents;
