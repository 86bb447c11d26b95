/**
 * MIGRATIONS[n] takes the database from version n to version n + 1.
 * A released migration never changes: append a new one.
 */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE recipes (
    id TEXT PRIMARY KEY,
    title TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 200),
    servings REAL CHECK (servings BETWEEN 0.25 AND 999),
    steps TEXT NOT NULL CHECK (json_type(steps) = 'array'),
    notes TEXT NOT NULL,
    source_url TEXT,
    source_url_key TEXT,
    source_kind TEXT NOT NULL CHECK (source_kind IN ('manual', 'paste', 'url', 'photo')),
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL
  ) STRICT;
  CREATE INDEX recipes_by_source_url_key ON recipes (source_url_key);

  -- Nothing looks a line up by id, and an index on these random values would dominate bulk writes.
  CREATE TABLE ingredient_lines (
    id TEXT NOT NULL,
    recipe_id TEXT NOT NULL REFERENCES recipes (id) ON DELETE CASCADE,
    position INTEGER NOT NULL,
    raw_text TEXT NOT NULL,
    quantity REAL,
    quantity_max REAL,
    unit TEXT,
    item TEXT NOT NULL,
    parsed INTEGER NOT NULL CHECK (parsed IN (0, 1)),
    PRIMARY KEY (recipe_id, position)
  ) STRICT;

  CREATE TABLE photos (
    id TEXT PRIMARY KEY,
    recipe_id TEXT NOT NULL REFERENCES recipes (id) ON DELETE CASCADE,
    file_uri TEXT NOT NULL UNIQUE,
    position INTEGER NOT NULL,
    is_source INTEGER NOT NULL CHECK (is_source IN (0, 1)),
    width INTEGER NOT NULL CHECK (width > 0),
    height INTEGER NOT NULL CHECK (height > 0)
  ) STRICT;
  CREATE INDEX photos_by_recipe ON photos (recipe_id, position);

  CREATE TABLE tags (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 40),
    name_key TEXT NOT NULL UNIQUE,
    search_text TEXT NOT NULL
  ) STRICT;

  -- The rowid gives the order of a recipe's tags.
  CREATE TABLE recipe_tags (
    recipe_id TEXT NOT NULL REFERENCES recipes (id) ON DELETE CASCADE,
    tag_id TEXT NOT NULL REFERENCES tags (id) ON DELETE CASCADE,
    PRIMARY KEY (recipe_id, tag_id)
  ) STRICT;
  CREATE INDEX recipe_tags_by_tag ON recipe_tags (tag_id, recipe_id);

  -- Derived from the tables above, so that a search scans and sorts one narrow table.
  CREATE TABLE recipe_search (
    recipe_id TEXT PRIMARY KEY REFERENCES recipes (id) ON DELETE CASCADE,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    title_text TEXT NOT NULL,
    tag_text TEXT NOT NULL DEFAULT '',
    ingredient_text TEXT NOT NULL
  ) STRICT;
  CREATE INDEX recipe_search_by_created_at ON recipe_search (created_at);
  CREATE INDEX recipe_search_by_updated_at ON recipe_search (updated_at);
  CREATE INDEX recipe_search_by_title ON recipe_search (title_text);

  CREATE TABLE cookbooks (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 80),
    name_key TEXT NOT NULL UNIQUE,
    cover_photo_uri TEXT,
    created_at TEXT NOT NULL
  ) STRICT;
  CREATE INDEX cookbooks_by_cover ON cookbooks (cover_photo_uri);

  CREATE TRIGGER clear_cover_of_deleted_photo AFTER DELETE ON photos BEGIN
    UPDATE cookbooks SET cover_photo_uri = NULL WHERE cover_photo_uri = OLD.file_uri;
  END;

  CREATE TABLE cookbook_entries (
    cookbook_id TEXT NOT NULL REFERENCES cookbooks (id) ON DELETE CASCADE,
    recipe_id TEXT NOT NULL REFERENCES recipes (id) ON DELETE CASCADE,
    position INTEGER NOT NULL,
    PRIMARY KEY (cookbook_id, recipe_id)
  ) STRICT;
  CREATE INDEX cookbook_entries_by_cookbook ON cookbook_entries (cookbook_id, position);
  CREATE INDEX cookbook_entries_by_recipe ON cookbook_entries (recipe_id);

  CREATE TABLE meal_plan_entries (
    id TEXT PRIMARY KEY,
    date TEXT NOT NULL CHECK (date IS date(date, '+0 days')),
    recipe_id TEXT NOT NULL REFERENCES recipes (id) ON DELETE CASCADE,
    position INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX meal_plan_entries_by_date ON meal_plan_entries (date, position);
  CREATE INDEX meal_plan_entries_by_recipe ON meal_plan_entries (recipe_id);

  CREATE TABLE entitlement (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    unlocked INTEGER NOT NULL CHECK (unlocked IN (0, 1)),
    product_id TEXT NOT NULL,
    purchase_token TEXT,
    verified_at TEXT,
    has_pending_purchase INTEGER NOT NULL CHECK (has_pending_purchase IN (0, 1))
  ) STRICT;

  CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    unit_system TEXT NOT NULL DEFAULT 'original' CHECK (unit_system IN ('original', 'us', 'metric')),
    week_starts_on TEXT NOT NULL DEFAULT 'monday' CHECK (week_starts_on = 'monday'),
    appearance TEXT NOT NULL DEFAULT 'system' CHECK (appearance IN ('system', 'light', 'dark')),
    library_sort_order TEXT NOT NULL DEFAULT 'createdAt'
      CHECK (library_sort_order IN ('createdAt', 'updatedAt', 'title')),
    library_layout TEXT NOT NULL DEFAULT 'list' CHECK (library_layout IN ('list', 'grid')),
    last_backup_at TEXT
  ) STRICT;
  INSERT INTO settings (id) VALUES (1);

  CREATE TABLE draft (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    content TEXT NOT NULL CHECK (json_valid(content))
  ) STRICT;
  `,
];
